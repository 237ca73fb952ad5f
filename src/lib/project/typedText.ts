import type { TextLength } from './model';

export type TextProblem = 'empty' | 'tooLong';

/** The last is the blank Braille pattern, which is passed around as an "invisible name". */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** Code points, so that an emoji or a rare Chinese character counts once. */
function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** All that is asked of stored text, which must open however it was typed. */
export function lengthProblem(text: string, { min, max }: TextLength): TextProblem | null {
  const length = lengthOf(text.trim());
  if (length < min) return 'empty';
  return length > max ? 'tooLong' : null;
}

export function textProblem(typed: string, length: TextLength): TextProblem | null {
  return length.min > 0 && isBlank(typed) ? 'empty' : lengthProblem(typed, length);
}
