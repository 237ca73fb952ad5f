import { describe, expect, it } from 'vitest';
import { PORTS } from '@/lib/kit';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS, ONE_LINE_LINK } from '../../../bench/link/linkModel';
import { countTurningPoints } from '../../../bench/link/turningPoints';
import { projectFor, WORKLOADS } from '../../../bench/link/workloads';
import { playbackRig, timeline } from '../../../tests/support/playbackRig';
import { motor } from '../../../tests/support/projects';

/** Each servo swings this far to either side of 90, turning round in every frame. */
function waving(swings, frameMs, frameCount = 8) {
  const servos = swings.map((_, at) => motor(PORTS.servo[at]));
  const pose = (side) =>
    Object.fromEntries(servos.map(({ id }, at) => [id, 90 + side * swings[at]]));
  return timeline(
    servos,
    Array.from({ length: frameCount }, (_, at) => [frameMs, pose(at % 2 ? 1 : -1)]),
  );
}

async function play(played, options = {}) {
  const rig = await playbackRig({ link: LINKS.typical, stepMs: 50, ...options });
  await rig.playToEnd(played);
  const counts = played.motors
    .filter(({ type }) => type === 'servo')
    .map((servo) => countTurningPoints(played, servo, rig.board.arrivals));
  const missed = counts.map(({ all, reached }) => all - reached);
  return { ...rig, missed, noted: rig.states.some(({ missingTurns }) => missingTurns) };
}

describe('where the link can serve every motor once in each frame', () => {
  it.each([1, 4, 8])(
    '%i waving servos reach every turning point, with no remark',
    async (servos) => {
      const { missed, noted } = await play(waving(Array(servos).fill(60), 500));
      expect([missed, noted]).toEqual([Array(servos).fill(0), false]);
    },
  );

  it.each([LINKS.slow, ONE_LINE_LINK])('so do twelve motors on %j', async (link) => {
    const { missed, noted } = await play(timelineOf(projectFor(WORKLOADS.full, 77)), { link });
    expect([missed, noted]).toEqual([Array(8).fill(0), false]);
  });

  it('so does the turn at which Loop comes round', async () => {
    const rig = await playbackRig({ link: LINKS.typical, stepMs: 50 });
    rig.player.play(waving(Array(8).fill(60), 500, 2), { loop: true });
    await rig.clock.advance(5250);
    expect(rig.values('S8').filter((angle) => angle === 150)).toHaveLength(5);
  });
});

describe('where it cannot', () => {
  it('keeps the timing, and says that angles are missed', async () => {
    const played = waving(Array(8).fill(15), 100, 60);
    const { board, noted, states } = await play(played);
    expect(board.arrivals.at(-1).atMs - played.totalMs).toBeLessThan(400);
    expect([noted, states.at(-1).missingTurns]).toEqual([true, false]);
  });

  it('gives up the smallest swings first', async () => {
    const { missed } = await play(waving([6, 25, 6, 25, 6, 25, 6, 25], 150, 40));
    const [small, large] = [0, 1].map((side) => missed.filter((_, at) => at % 2 === side));
    expect(2 * Math.max(...large)).toBeLessThan(Math.min(...small));
  });

  it('spreads the loss among equal swings', async () => {
    const { missed } = await play(waving(Array(8).fill(25), 150, 40));
    expect(Math.min(...missed)).toBeGreaterThan(0);
    expect(Math.max(...missed) / Math.min(...missed)).toBeLessThan(1.5);
  });
});

it('a ramp never steps back on a controller that only just keeps up', async () => {
  const ramp = timeline([motor('S1', { homeAngle: 0 })], [[3000, { S1: 180 }]]);
  const { values } = await play(ramp, { link: LINKS.unacknowledged, lineMs: 100 });
  expect(values('S1')).toEqual(values('S1').toSorted((a, b) => a - b));
  expect(values('S1').at(-1)).toBe(180);
});

it('the remark goes during play once no more are missed', async () => {
  const { motors, frames } = waving(Array(8).fill(15), 100, 20);
  const rig = await playbackRig({ link: LINKS.typical });
  rig.player.play(
    timelineOf({ motors, frames: [...frames, { ...frames[0], durationMs: 10_000 }] }),
    {},
  );
  await rig.clock.advance(8000);
  expect(rig.states.map(({ missingTurns }) => missingTurns)).toEqual([false, true, false]);
  expect(rig.states.at(-1).motion).toBe('timeline');
});
