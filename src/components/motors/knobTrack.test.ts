import { expect, test } from 'vitest';
import { motor } from '../../../tests/support/projects';
import { knobPoint, valueAtPoint } from './knobTrack';

const track = { centre: { x: 0, y: 0 }, radius: 50 };
const servo = motor('S1', { minAngle: 20, maxAngle: 160 });
const wheel = motor('M1');

test('a knob at the place of a value has that value, within the limits', () => {
  const there = (each) => (value) =>
    Math.round(valueAtPoint(track, each, knobPoint(track, each, value), 90));
  expect([5, 20, 77, 175].map(there(servo))).toEqual([20, 20, 77, 160]);
  expect([-300, -2, 2, 58].map(there(wheel))).toEqual([-100, 0, 0, 60]);
});

test('a finger that passes under or over the pivot does not swing the arm across', () => {
  expect(valueAtPoint(track, servo, { x: 40, y: 30 }, 20)).toBe(20);
  expect(valueAtPoint(track, servo, { x: -40, y: 30 }, 160)).toBe(160);
  expect(valueAtPoint(track, servo, { x: 3, y: -2 }, 70)).toBe(70);
});
