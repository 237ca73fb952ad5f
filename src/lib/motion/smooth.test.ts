import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arbitraryProject } from '../../../tests/support/arbitraryProject';
import { motor, oneServo, project, withGroups } from '../../../tests/support/projects';
import { smoothFrame } from './smooth';
import { startOf, timelineOf, valueAt } from './timeline';

let ids = 0;
const smooth = (before, frameId = 'frame-1') => smoothFrame(before, frameId, () => `new-${ids++}`);
const sweep = (durationMs, angle, others = 0) =>
  project([motor('S1')], [[durationMs, { S1: angle }], ...Array(others).fill([100])]);
const pieces = ({ frames }) => frames.map((frame) => [frame.durationMs, frame.values.S1.target]);

test('a sweep starts and ends gently', () => {
  expect(pieces(smooth(sweep(1000, 180)).project)).toEqual([
    [200, 99],
    [200, 122],
    [200, 148],
    [200, 171],
    [200, 180],
  ]);
});

test('a short frame, or a nearly full timeline, gets fewer pieces', () => {
  expect(smooth(sweep(350, 120)).project.frames).toHaveLength(3);
  expect(smooth(sweep(1000, 180, 197)).project.frames).toHaveLength(200);
});

test.each([
  ['nothingTurns', sweep(1000, 90)],
  ['tooShort', sweep(250, 100)],
  ['noRoom', sweep(1000, 180, 198)],
  ['tooFast', sweep(300, 180)],
])('it says why it cannot: %s', (reason, before) => {
  expect(smooth(before)).toEqual({ refusal: { reason } });
});

describe('with another way into the frame', () => {
  const jumps = (by, fromIndex) => ({ refusal: { reason: 'jumps', wayIn: { by, fromIndex } } });
  const looping = (...frames) => ({ ...oneServo(...frames), loop: true });

  test('it does not let Loop swing back from 150° to 99°', () => {
    expect(smooth(looping([1000, 180], [1000, 150]))).toEqual(jumps('loop', 1));
  });

  test('it names Loop where only Loop makes the servo turn', () => {
    expect(smooth(looping([200, 90], [1000, 180]))).toEqual(jumps('loop', 1));
  });

  test('it names the repeat, unless that plays only once', () => {
    const wave = oneServo([1000, 90], [1000, 180], [1000, 150]);
    expect(smooth(withGroups(wave, [2, 3, 2]), 'frame-2')).toEqual(jumps('repeat', 2));
    expect(smooth(withGroups(wave, [2, 2, 2]), 'frame-2')).toEqual(jumps('repeat', 1));
    expect(smooth(withGroups(wave, [2, 3, 1]), 'frame-2').refusal).toBeNull();
  });

  test('it works when every way in starts from about the same pose, and stays in the group', () => {
    const { project: after } = smooth(withGroups(looping([1000, 180], [1000, 88]), [1, 2, 3]));
    expect(after.frames).toHaveLength(6);
    expect(after.groups[0].frameIds).toEqual(after.frames.map(({ id }) => id));
  });
});

test('it keeps the total time, the end pose and what DC motors do', () => {
  fc.assert(
    fc.property(arbitraryProject, fc.nat(), fc.boolean(), (before, n, looped) => {
      const index = n % before.frames.length;
      const { project: after, refusal } = smooth(before, before.frames[index].id);
      expect(refusal?.reason).not.toBe('jumps');
      fc.pre(after !== undefined);

      const [was, is] = [timelineOf(before), timelineOf(after)];
      expect(is.totalMs).toBe(was.totalMs);
      expect(is.frames.every(({ durationMs }) => durationMs >= 100 && durationMs % 50 === 0)).toBe(
        true,
      );
      for (const each of before.motors) {
        for (let ms = 0; ms <= was.totalMs; ms += 50) {
          const inside = ms > startOf(was, index) && ms < startOf(was, index + 1);
          if (each.type === 'servo' && inside) continue;
          expect(valueAt(is, each, ms, looped)).toBe(valueAt(was, each, ms, looped));
        }
      }
    }),
    { seed: 20270106, numRuns: 60 },
  );
});
