import { expect, test } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { motor, project, withGroups } from '../../../tests/support/projects';
import { workedFormula } from './workedFormula';

const arm = project(
  [motor('S1'), motor('S2'), motor('M1')],
  [
    [1000, { S1: 100, S2: 180 }],
    [350, { S1: 20, S2: 180 }],
    [1000, { S1: 20, S2: 180, M1: 50 }],
  ],
);

test.each([
  [500, 'S2: 90 + (180 − 90) × 0.5 ÷ 1 = 135°'],
  [50, 'S2: 90 + (180 − 90) × 0.05 ÷ 1 ≈ 95°'],
  [1070, 'S1: 100 + (20 − 100) × 0.07 ÷ 0.35 = 84°'],
  [2000, null],
])('at %i ms it reads %s', (timeMs, text) => {
  expect(workedFormula(timelineOf(arm), timeMs)).toBe(text);
});

test('a later pass starts from the end of its group', () => {
  const timeline = timelineOf(withGroups(arm, [1, 2, 2]));
  expect(workedFormula(timeline, 1850)).toBe('S1: 20 + (100 − 20) × 0.5 ÷ 1 = 60°');
});
