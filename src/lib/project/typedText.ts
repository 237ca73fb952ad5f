import type { TextLength } from './model';

export type TextProblem = 'empty' | 'tooLong';

/** Code points, so that an emoji or a rare Chinese character counts once. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** All that is asked of stored text, which must open however it was typed. */
export function lengthProblem(text: string, { min, max }: TextLength): TextProblem | null {
  const length = lengthOf(text.trim());
  if (length < min) return 'empty';
  return length > max ? 'tooLong' : null;
}

export function textProblem(typed: string, length: TextLength): TextProblem | null {
  return lengthProblem(typed, length);
}
