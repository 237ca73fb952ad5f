import type { TextLength } from './model';

export type TextProblem = 'empty' | 'tooLong';

/** Code points, so that an emoji or a rare Chinese character counts once. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

export function textProblem(typed: string, { min, max }: TextLength): TextProblem | null {
  const length = lengthOf(typed.trim());
  if (length < min) return 'empty';
  return length > max ? 'tooLong' : null;
}
