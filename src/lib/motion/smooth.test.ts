import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitraryProject } from '../../../tests/support/arbitraryProject';
import { motor, project } from '../../../tests/support/projects';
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
  [
    'loopJumps',
    project(
      [motor('S1')],
      [
        [1000, { S1: 180 }],
        [1000, { S1: 0 }],
      ],
      { loop: true },
    ),
  ],
])('it says why it cannot: %s', (refusal, before) => expect(smooth(before)).toEqual({ refusal }));

test('it keeps the total time, the end pose and what DC motors do', () => {
  fc.assert(
    fc.property(arbitraryProject, fc.nat(), fc.boolean(), (before, n, looped) => {
      const index = n % before.frames.length;
      const { project: after } = smooth(before, before.frames[index].id);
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
