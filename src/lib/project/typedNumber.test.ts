import { describe, expect, test } from 'vitest';
import { ANGLE, DURATION_MS, SPEED } from './model';
import { readNumber } from './typedNumber';

const duration = (typed) => readNumber(typed, 'milliseconds', DURATION_MS);
const angle = (typed) => readNumber(typed, 'degrees', ANGLE);
const speed = (typed) => readNumber(typed, 'percent', SPEED);

describe('reads what people type as it reads clean input', () => {
  test.each(['1100', ' 1100 ', '1 100', '+1100', '1,100', '１１００', '１，１００', '1100ms'])(
    'the duration %j',
    (typed) => expect(duration(typed)).toEqual({ value: 1100, problem: null }),
  );

  test.each(['1100 MS', '1100毫秒', '1.1 s', '1.1秒', '1。1秒', '1.10 seconds', '1100.0'])(
    'the duration %j, by its unit',
    (typed) => expect(duration(typed)).toEqual({ value: 1100, problem: null }),
  );

  test.each(['45°', '45º', '45˚', '45 deg', '45度', '045', '45.'])('the angle %j', (typed) =>
    expect(angle(typed)).toEqual({ value: 45, problem: null }),
  );

  test.each(['-60', '−60', '–60', '－６０％', '- 60 %'])('the speed %j', (typed) =>
    expect(speed(typed)).toEqual({ value: -60, problem: null }),
  );
});

test('a bare duration of 10 or less is seconds', () => {
  const values = ['0.5', '2', '10', '2 ms', '11'].map((typed) => duration(typed).value);
  expect(values).toEqual([500, 2000, 10_000, 100, 100]);
  expect(angle('2').value).toBe(2);
});

test('clamps into the range, and says so', () => {
  expect(duration('50')).toEqual({ value: 100, problem: 'clamped' });
  expect(duration('11 s')).toEqual({ value: 10_000, problem: 'clamped' });
  expect(angle('-5')).toEqual({ value: 0, problem: 'clamped' });
  expect(angle('9'.repeat(400))).toEqual({ value: 180, problem: 'clamped' });
});

test('snaps to the step, and says so', () => {
  expect(duration('1025')).toEqual({ value: 1050, problem: 'snapped' });
  expect(angle('44.4')).toEqual({ value: 44, problem: 'snapped' });
});

test('never gives minus zero', () => {
  expect(speed('-0').value).toBe(0);
  expect(speed('-0.2').value).toBe(0);
});

test.each(['', 'abc', '1,5', '0,500', '1e3', '0x10', '1.2.3', '--5', '5-', '90°', '2 min'])(
  'refuses to guess at the duration %j',
  (typed) => expect(duration(typed)).toEqual({ value: null, problem: 'unreadable' }),
);
