import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitraryGroupedProject } from '../../../tests/support/arbitraryProject';
import { groupsOf, motor, oneServo, project, withGroups } from '../../../tests/support/projects';
import { squareRover } from '../../../tests/support/squareRover';
import { addBackwards } from './backwards';
import { timelineOf, valueAt } from './timeline';

let ids = 0;
const backwards = (before, first = 0, last = before.frames.length - 1) =>
  addBackwards(before, { first, last }, () => `new-${ids++}`).project;

test('the poses come back in reverse, with the durations reversed and the speeds negated', () => {
  const arm = project(
    [motor('S1'), motor('M1')],
    [
      [100, { S1: 80, M1: 60 }],
      [200, { S1: 70, M1: 'hold' }],
      [300, { S1: 60, M1: 0 }],
      [400, { S1: 50, M1: -30 }],
      [900, { S1: 10, M1: 5 }],
    ],
  );
  const rows = backwards(arm, 1, 3).frames.map(({ durationMs, values }) => [
    durationMs,
    values.S1.target,
    values.M1.target,
  ]);
  expect(rows.slice(4)).toEqual([
    [400, 60, 30],
    [300, 70, 0],
    [200, 80, -60],
    [900, 10, 5],
  ]);
});

test('a group comes back as a group', () => {
  const there = withGroups(squareRover(), [1, 2, 4]);
  expect(groupsOf(backwards(there))).toEqual([
    [1, 2, 4],
    [3, 4, 4],
  ]);
});

test('a group that ends away from where it began gets its last pass written out', () => {
  const back = backwards(withGroups(oneServo([500, 150], [500, 30]), [1, 2, 4]));
  expect(groupsOf(back)).toEqual([
    [1, 2, 4],
    [3, 4, 3],
  ]);
  expect(back.frames.map(({ values }) => values.S1.target)).toEqual([150, 30, 150, 30, 150, 90]);
});

test('any timeline and its way back mirror each other in time', () => {
  fc.assert(
    fc.property(arbitraryGroupedProject, (before) => {
      const { totalMs } = timelineOf(before);
      const both = timelineOf(backwards(before));
      expect(both.totalMs).toBe(2 * totalMs);
      for (const each of before.motors) {
        const sign = each.type === 'dc' ? -1 : 1;
        for (let ms = 25; ms < totalMs; ms += 100) {
          expect(valueAt(both, each, 2 * totalMs - ms)).toBeCloseTo(sign * valueAt(both, each, ms));
        }
      }
    }),
    { seed: 20270107, numRuns: 60 },
  );
});
