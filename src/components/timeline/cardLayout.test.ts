import { expect, test } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { project } from '../../../tests/support/projects';
import { boundsOf, layOutCards, timeAtX, xAtTime } from './cardLayout';

const timeline = timelineOf(project([], [[100], [1000], [5000], [10_000]]));
const widthsIn = (layout) => timeline.frames.map((_, index) => boundsOf(layout, index).width);

test('cards grow with duration, between a minimum and a cap', () => {
  expect(widthsIn(layOutCards(timeline, 1, 1000))).toEqual([184, 234, 400, 400]);
});

test('no card is wider than the room for it', () => {
  expect(widthsIn(layOutCards(timeline, 1, 220))).toEqual([184, 220, 220, 220]);
});

test('time runs evenly within each card, and stops at the ends', () => {
  const layout = layOutCards(timeline, 1, 1000);
  expect(xAtTime(layout, timeline, 600)).toBe(184 + 117);
  expect(timeAtX(layout, timeline, 184 + 117)).toBe(600);
  expect([-50, 9999].map((x) => timeAtX(layout, timeline, x))).toEqual([0, 16_100]);
});
