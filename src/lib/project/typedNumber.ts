import { fitToRange, type Range } from '@/lib/range';

export type Unit = 'milliseconds' | 'degrees' | 'percent';

export type NumberProblem = 'clamped' | 'snapped' | 'unreadable';

export interface NumberReading {
  /** Null for text that is unreadable. */
  value: number | null;
  problem: NumberProblem | null;
}

/** The ways in which people write each unit, with what one of them is worth. */
const UNIT_SPELLINGS: Record<Unit, [spelling: RegExp, factor: number][]> = {
  milliseconds: [
    [/^(ms|msecs?|milliseconds?|毫秒)?$/, 1],
    [/^(s|secs?|seconds?|秒|秒鐘|秒钟)$/, 1000],
  ],
  // Normalising turns the look-alikes º and ˚ into "o" and U+030A.
  degrees: [[/^(°|o|\u030a|deg|degrees?|度)?$/, 1]],
  percent: [[/^(%|percent)?$/, 1]],
};

// A comma counts only between thousands: "1,5" could mean two things, so it is refused.
const NUMBER_THEN_UNIT = /^([+-]?(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+))(\D*)$/;

/** Reads what a student typed in a number field, and fits it to the field's range. */
export function readNumber(typed: string, unit: Unit, range: Range): NumberReading {
  const tidy = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200f]/g, '')
    .replace(/[−–—]/g, '-')
    .replace('。', '.');
  const [, digits, suffix = ''] = NUMBER_THEN_UNIT.exec(tidy) ?? [];
  const worth = UNIT_SPELLINGS[unit].find(([spelling]) => spelling.test(suffix))?.[1];
  if (digits === undefined || worth === undefined) return { value: null, problem: 'unreadable' };

  const amount = Number(digits.replaceAll(',', ''));
  // Cards give durations in seconds, so that is what a bare "2" means.
  const meansSeconds = unit === 'milliseconds' && !suffix && amount * 1000 <= range.max;
  const factor = meansSeconds ? 1000 : worth;
  // Rounded so that 1.1 s is 1100 ms, not 1100.0000000000002.
  const asked = Number((amount * factor).toFixed(6));
  const value = fitToRange(asked, range);
  if (asked < range.min || asked > range.max) return { value, problem: 'clamped' };
  return { value, problem: value === asked ? null : 'snapped' };
}
