import { expect, test } from 'vitest';
import { largeProject, motor, project, withGroups } from '../../../tests/support/projects';
import { movesAnything } from './movesAnything';
import { placeAt, placeOf, storedAt, timelineOf, valueAfter, valueAt } from './timeline';

const [servo, wheel] = [motor('S1'), motor('M1')];
const timeline = timelineOf(
  project(
    [servo, wheel],
    [
      [200, { S1: 50, M1: 'hold' }],
      [200, { S1: 130, M1: 60 }],
      [1000, { S1: 130, M1: -30 }],
    ],
  ),
);

test('a frame owns its end and not its start', () => {
  const indices = [0, 200, 201, 1400, 9999].map((ms) => placeAt(timeline, ms));
  expect(indices).toEqual([0, 0, 1, 2, 2]);
});

test('a servo blends from home, and on later passes from the last frame', () => {
  expect([0, 100, 200, 300].map((ms) => valueAt(timeline, servo, ms))).toEqual([90, 70, 50, 90]);
  expect(valueAt(timeline, servo, 100, true)).toBe(90);
});

test('hold in the first frame means still, and on later passes the last speed', () => {
  expect([100, 300].map((ms) => valueAt(timeline, wheel, ms))).toEqual([0, 60]);
  expect(valueAt(timeline, wheel, 100, true)).toBe(-30);
});

test('a timeline that stays at rest moves nothing', () => {
  expect(movesAnything(timeline)).toBe(true);
  expect(movesAnything(timelineOf(project([servo], [[100]])))).toBe(false);
});

test('every pass of a group has its places, and the total counts them all', () => {
  const grouped = timelineOf(withGroups(project([], Array(5).fill([100])), [4, 4, 2], [2, 3, 3]));
  const played = grouped.frames.map((_, place) => storedAt(grouped, place));
  expect(played.map(({ index }) => index)).toEqual([0, 1, 2, 1, 2, 1, 2, 3, 3, 4]);
  expect(played.map(({ pass }) => pass)).toEqual([1, 1, 1, 2, 2, 3, 3, 1, 2, 1]);
  expect(played.map(({ index, pass }) => placeOf(grouped, index, pass))).toEqual([
    ...played.keys(),
  ]);
  expect(grouped.totalMs).toBe(1000);
});

test('a project has one timeline, whatever Loop says', () => {
  const grouped = withGroups(largeProject(3), [1, 2, 4]);
  expect(timelineOf({ ...grouped, loop: true })).toBe(timelineOf(grouped));
  expect(timelineOf({ ...grouped, groups: [] }).frames).toHaveLength(3);
});

test('a speed held through 4,000 frames is found without reading them', () => {
  const held = project([wheel], [[100, { M1: 60 }], ...Array(199).fill([100, { M1: 'hold' }])]);
  let reads = 0;
  const frames = held.frames.map(({ values, ...frame }) => ({
    ...frame,
    get values() {
      reads++;
      return values;
    },
  }));
  const long = timelineOf(withGroups({ ...held, frames }, [2, 200, 20]));
  reads = 0;
  expect(valueAfter(long, wheel, long.frames.length - 1)).toBe(60);
  expect(reads).toBeLessThan(5);
});
