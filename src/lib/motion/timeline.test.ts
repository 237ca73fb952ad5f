import { expect, test } from 'vitest';
import { motor, project } from '../../../tests/support/projects';
import { movesAnything, summariseFrame } from './frameSummary';
import { placeAt, timelineOf, valueAt } from './timeline';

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

test('a summary puts changed motors first', () => {
  expect(summariseFrame(timeline, 2)).toEqual([
    { motor: wheel, value: -30, changed: true },
    { motor: servo, value: 130, changed: false },
  ]);
  expect(movesAnything(timeline)).toBe(true);
  expect(movesAnything(timelineOf(project([servo], [[100]])))).toBe(false);
});
