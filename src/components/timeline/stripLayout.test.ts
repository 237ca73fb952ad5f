import { describe, expect, test } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { project, withGroups } from '../../../tests/support/projects';
import {
  boundsOfRange,
  dropIndex,
  layOutCards,
  layOutToFit,
  timeAtX,
  xAtTime,
} from './stripLayout';

const uneven = layOutCards(timelineOf(project([], [[100], [1000], [5000], [10_000]])), 100);
/** 1 s, then two frames of 1 s four times, then 1 s. */
const repeating = timelineOf(withGroups(project([], Array(4).fill([1000])), [2, 3, 4]));

test('cards are true to time above the least width', () => {
  expect(uneven.edges).toEqual([0, 100, 200, 700, 1700]);
});

test('time runs evenly within each card, and stops at the ends', () => {
  expect(xAtTime(uneven, 600)).toBe(150);
  expect([-50, 150, 9999].map((x) => timeAtX(uneven, x, 0))).toEqual([0, 600, 16_100]);
});

test('a finger always gets a time that two decimals show exactly', () => {
  for (const layout of [uneven, layOutToFit(repeating, 333)]) {
    for (let x = 0; x < layout.width; x += 0.7) expect(timeAtX(layout, x, 0) % 10).toBe(0);
  }
  expect([31, 151].map((x) => timeAtX(uneven, x, 0))).toEqual([30, 600]);
});

describe('a group', () => {
  const cards = layOutCards(repeating, 100);

  test('has its cards once, and the playhead crosses them on every pass', () => {
    expect(cards.width).toBe(400);
    const places = [1500, 3500, 8500, 9500].map((ms) => xAtTime(cards, ms));
    expect(places).toEqual([150, 150, 250, 350]);
  });

  test('is scrubbed in the pass that the playhead is in, or else the first', () => {
    expect([0, 6500, 9500].map((nowMs) => timeAtX(cards, 150, nowMs))).toEqual([1500, 5500, 1500]);
    expect([301, 350].map((x) => timeAtX(cards, x, 1500))).toEqual([3000, 9500]);
  });

  test('has every pass in Fit', () => {
    const fit = layOutToFit(repeating, 1000);
    expect(boundsOfRange(fit, repeating.groups[0])).toEqual({ left: 100, width: 800 });
    expect([xAtTime(fit, 5500), timeAtX(fit, 550, 0)]).toEqual([550, 5500]);
  });
});

test.each([
  [0, 49, 0],
  [0, 51, 1],
  [0, 349, 1],
  [0, 351, 2],
  [0, -500, 0],
  [0, 9999, 3],
  [3, -249, 3],
  [3, -251, 2],
  [3, -9999, 0],
  [3, 300, 3],
])('card %i, moved by %i, lands at %i', (from, shift, to) => {
  expect(dropIndex(uneven, from, shift)).toBe(to);
});
