import { expect, test } from 'vitest';
import { motor, oneServo, withGroups } from '../../../tests/support/projects';
import { findTooFast } from './servoSpeed';
import { timelineOf } from './timeline';

const tooFast = (by, fromIndex, neededMs) => ({
  motor: motor('S1'),
  wayIn: { by, fromIndex },
  neededMs,
});

test('a frame is too fast above 360 degrees a second', () => {
  expect(findTooFast(timelineOf(oneServo([200, 180])), 0, false)).toEqual(
    tooFast('order', -1, 250),
  );
  expect(findTooFast(timelineOf(oneServo([250, 180])), 0, false)).toBeNull();
});

test('it names Loop when the frame looks still', () => {
  const timeline = timelineOf(oneServo([200, 90], [1000, 180]));
  expect(findTooFast(timeline, 0, false)).toBeNull();
  expect(findTooFast(timeline, 0, true)).toEqual(tooFast('loop', 1, 250));
});

test('it names the repeat, unless that plays only once', () => {
  const wave = oneServo([1000, 0], [200, 10], [1000, 180]);
  const played = (times) => timelineOf(withGroups(wave, [2, 3, times]));
  expect(findTooFast(played(2), 1, true)).toEqual(tooFast('repeat', 2, 500));
  expect(findTooFast(played(1), 1, true)).toBeNull();
});

test('of three ways in it names the longest, so that one longer duration mends them all', () => {
  const timeline = timelineOf(withGroups(oneServo([100, 0], [1000, 180], [1000, 120]), [1, 2, 5]));
  expect(findTooFast(timeline, 0, true)).toEqual(tooFast('repeat', 1, 500));
});
