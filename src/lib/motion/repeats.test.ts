import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitraryGroupedProject } from '../../../tests/support/arbitraryProject';
import { playbackRig } from '../../../tests/support/playbackRig';
import { project, withGroups } from '../../../tests/support/projects';
import { placesOf, playedMs } from './playedRange';
import { timelineOf } from './timeline';

/** What a student would have had to build by copying. */
function writtenOut(grouped) {
  const frames = grouped.frames.flatMap((frame) => {
    const group = grouped.groups.find(({ frameIds }) => frameIds.includes(frame.id));
    if (!group) return frame;
    const members = grouped.frames.filter(({ id }) => group.frameIds.includes(id));
    return frame === members[0] ? Array(group.times).fill(members).flat() : [];
  });
  return { ...grouped, groups: [], frames: frames.map((frame, at) => ({ ...frame, id: `${at}` })) };
}

async function arrivalsOf(played, stepMs, options) {
  const { player, clock, board } = await playbackRig({ stepMs });
  const timeline = timelineOf(played);
  player.play(timeline, options);
  await clock.advance(timeline.totalMs * 2 + 100);
  return board.arrivals;
}

test('a project with groups sends exactly what its frames written out would', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryGroupedProject,
      fc.constantFrom(50, 100),
      fc.boolean(),
      fc.oneof(fc.constant(0), fc.nat()),
      async (grouped, stepMs, loop, start) => {
        const plain = writtenOut(grouped);
        const options = { loop, fromFrame: start % plain.frames.length };
        const expected = await arrivalsOf(plain, stepMs, options);
        fc.pre(expected.length > 0);
        expect(await arrivalsOf(grouped, stepMs, options)).toEqual(expected);
      },
    ),
    { seed: 20270107, numRuns: 60 },
  );
}, 30_000);

test.each([
  ['around a group plays every pass', 1, 5, '12342345'],
  ['that is a group plays every pass', 2, 4, '234234'],
  ['inside a group plays once', 3, 4, '34'],
  ['that ends in a group stops in its first pass', 1, 3, '123'],
  ['that begins in a group starts in its last pass', 3, 5, '345'],
])('a range %s', (_, first, last, numbers) => {
  const timeline = timelineOf(withGroups(project([], Array(5).fill([100])), [2, 4, 2]));
  const range = { first: first - 1, last: last - 1 };
  const { fromFrame, lastFrame } = placesOf(timeline, range);
  const played = timeline.frames.slice(fromFrame, lastFrame + 1);
  expect(played.map(({ id }) => id.at(-1)).join('')).toBe(numbers);
  expect(playedMs(timeline, range)).toBe(numbers.length * 100);
});
