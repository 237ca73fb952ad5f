import { expect, test } from 'vitest';
import { NAME_LENGTH, NOTE_LENGTH } from './model';
import { textProblem } from './typedText';

test.each([
  ['a zero-width space', '\u200b'],
  ['joiners and spaces', ' \u200d \u2060'],
  ['Hangul fillers', '\u3164\uffa0\u115f'],
  ['blank Braille', '\u2800'],
  ['direction marks', '\u202e\u200f'],
  ['a soft hyphen and a variation selector', '\u00ad\ufe0f'],
  ['a control character and a tag', '\u0007\u{e0041}'],
])('a name of only %s is empty, which a note may be', (_, typed) => {
  expect(textProblem(typed, NAME_LENGTH)).toBe('empty');
  expect(textProblem(typed, NOTE_LENGTH)).toBeNull();
});

test.each(['👩‍🔧', '.', '\u200b手'])('%s is a name', (typed) => {
  expect(textProblem(typed, NAME_LENGTH)).toBeNull();
});
