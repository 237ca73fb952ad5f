import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distinctNames } from './distinctNames';
import { NAME_LENGTH } from './model';
import { lengthProblem } from './typedText';

test.each([
  [['Buggy'], 'Arm', 'Arm'],
  [['Arm'], 'Arm', 'Arm 2'],
  [['Arm'], ' Arm ', 'Arm 2'],
  [['Arm', 'Arm 2'], 'Arm', 'Arm 3'],
  [['Arm', 'Arm 2'], 'Arm 2', 'Arm 3'],
  [['Lesson 2'], 'Lesson 2', 'Lesson 2 2'],
  [['機械臂'], '機械臂', '機械臂 2'],
])('beside %j, "%s" becomes "%s"', (inUse, wanted, given) => {
  expect(distinctNames(inUse)(wanted)).toBe(given);
});

test('a long name keeps its start and its end', () => {
  const long = 'Sorting arm for the science fair, team B';
  expect(distinctNames([long])(long)).toBe('Sorting arm for the…ience fair, team B 2');
});

test('any number of copies of any names get legal names that all differ', () => {
  const name = fc.string({
    unit: fc.constantFrom('a', ' 2', '🤖'),
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const legal = name.filter((each) => !lengthProblem(each, NAME_LENGTH));
  fc.assert(
    fc.property(fc.array(legal), (names) => {
      const given = names.flatMap((each) => Array(12).fill(each)).map(distinctNames([]));
      expect(new Set(given).size).toBe(given.length);
      expect(given.filter((each) => lengthProblem(each, NAME_LENGTH))).toEqual([]);
    }),
    { seed: 1 },
  );
});
