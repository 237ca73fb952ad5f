import { describe, expect, it } from 'vitest';
import { PORTS } from '@/lib/kit';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS, ONE_LINE_LINK } from '../../../bench/link/linkModel';
import { seededRandom } from '../../../bench/link/random';
import { trackingError } from '../../../bench/link/trackingError';
import { projectFor, WORKLOADS } from '../../../bench/link/workloads';
import { losingReplies, playbackRig, timeline } from '../../../tests/support/playbackRig';
import { motor } from '../../../tests/support/projects';

const twelve = [...PORTS.servo, ...PORTS.dc].map((port) => motor(port));
const each = (ports, value) => Object.fromEntries(ports.map((port) => [port, value]));
const pose = (angle, speed, overrides) => ({
  ...each(PORTS.servo, angle),
  ...each(PORTS.dc, speed),
  ...overrides,
});
const full = timelineOf(projectFor(WORKLOADS.full, 1));
const kinds = (rig) =>
  rig
    .lines()
    .filter((line) => line !== 'STOP')
    .map((line) => line[0])
    .join('');

describe('on a link that cannot keep up', () => {
  it('drops repeats first, so a lone moving servo loses nothing', async () => {
    const rig = await playbackRig({ link: LINKS.typical });
    await rig.playToEnd(timeline(twelve, [[1000], [1000, { S8: 180 }]]));
    expect(rig.values('S8').filter((angle) => angle > 90)).toEqual([
      99, 108, 117, 126, 135, 144, 153, 162, 171, 180,
    ]);
    expect(rig.values('S7')).toEqual([90]);
  });

  it('has a DC zero arrive in the nearest write while servos fill the link', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 20 });
    rig.player.play(
      timeline(twelve, [
        [1000, pose(0, 60)],
        [1000, pose(180, 60, { M3: 0 })],
      ]),
      { loop: false },
    );
    await rig.clock.advance(1500);
    expect(
      Math.abs(rig.arrivalsFor('M3').find(({ value }) => value === 0).atMs - 1000),
    ).toBeLessThan(55);
  });

  it('keeps the DC changes of a frame together, and the zeros before the last samples', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 50 });
    await rig.playToEnd(
      timeline(twelve, [
        [1000, pose(0, 60)],
        [1000, pose(180, -100)],
      ]),
    );
    expect(kinds(rig)).toMatch(/^DDDDS+DDDDS+DDDDS{0,2}$/);
  });

  it.each([
    [{ link: ONE_LINE_LINK }, ['S1', 'S2'], 100],
    [{ link: LINKS.typical, lineMs: 300 }, [], 400],
    [{ link: LINKS.typical, lineMs: 300 }, [], 2400],
  ])('runs two wheels for the same time: %j, servos %j, %i ms', async (robot, servos, forMs) => {
    const rig = await playbackRig({ ...robot, stepMs: 50 });
    const motors = [...servos, 'M1', 'M2'].map((port) => motor(port));
    await rig.playToEnd(timeline(motors, [[forMs, pose(120, 60)]]));
    const [left, right] = ['M1', 'M2']
      .map(rig.arrivalsFor)
      .map((lines) => lines.find(({ value }) => value === 0).atMs - lines[0].atMs);
    expect(right).toBeCloseTo(left);
  });

  it('stops a wheel first, if its frame is over before the next could start', async () => {
    const rig = await playbackRig({ link: LINKS.typical, lineMs: 700 });
    await rig.playToEnd(timeline([motor('M1'), motor('M2')], [[200, pose(90, 60)]]));
    expect(rig.lines()).toEqual(['D,M1,60', 'D,M1,0', 'D,M2,0', 'STOP']);
  });

  it('serves every servo even when DC changes alone would fill the link', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 50 });
    const frames = Array.from({ length: 80 }, (_, at) => [100, pose(2 * at, at + 1)]);
    rig.player.play(timeline(twelve, frames), { loop: false });
    await rig.clock.advance(7000);
    for (const port of PORTS.servo) expect(rig.values(port).length).toBeGreaterThanOrEqual(3);
    expect(kinds(rig)).toMatch(/^D+(S+DDDD)+S*D*$/);
  });

  it('gives a slow servo among fast ones its exact target as it comes to rest', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 50 });
    const frames = [93, 96, 99, 100, 100, 100, 100].map((S8, at) => [
      1000,
      pose(at % 2 ? 0 : 180, 0, { S8 }),
    ]);
    rig.player.play(timeline(twelve, frames), { loop: false });
    await rig.clock.advance(4500);
    expect(rig.values('S8').at(-1)).toBe(100);
  });

  it.each([1, 60, 150])(
    'ends in the last pose if Loop goes off %i ms before the end',
    async (beforeMs) => {
      const rig = await playbackRig({ link: LINKS.slow, stepMs: 50 });
      const frames = [
        [500, pose(150, 60)],
        [500, pose(30, 0)],
        [500, pose(90, 0)],
      ];
      rig.player.play(timeline(twelve.slice(2, 9), frames), { loop: true });
      await rig.clock.advance(1500 - beforeMs);
      rig.player.setLoop(false);
      await rig.clock.advance(2000);
      expect(PORTS.servo.map(rig.board.valueOf)).toEqual(Array(8).fill(90));
      expect([rig.board.turning(), rig.states.at(-1).motion]).toEqual([[], null]);
    },
  );

  it('puts STOP ahead of everything not yet written', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 20 });
    rig.player.play(full, { loop: true });
    await rig.clock.advance(2345);
    const written = rig.lines().length;
    rig.player.stop();
    await rig.clock.advance(5000);
    expect(rig.lines().slice(written)).toEqual([
      'STOP',
      ...PORTS.dc.map((port) => `D,${port},0`),
      'STOP',
    ]);
    expect(rig.alertsEver()).toEqual([]);
  });

  it.each([
    ['writes stall for 500 ms', (random) => ({ stallMs: () => (random() < 0.03 ? 500 : 0) })],
    ['replies are lost', (random) => ({ isLost: () => random() < 0.1 })],
  ])('builds up no lag while %s', async (_, troubleFrom) => {
    const trouble = troubleFrom(seededRandom(7));
    const troubledMs = 5 * full.totalMs;
    let troubled = () => false;
    const rig = await playbackRig({
      link: LINKS.unacknowledged,
      stepMs: 50,
      stallMs: () => (troubled() && trouble.stallMs?.()) || 0,
      answer: losingReplies(() => troubled() && trouble.isLost?.()),
    });
    troubled = () => rig.clock.now() < troubledMs - full.totalMs;
    // Ending at home makes every pass the same as the first.
    const loop = timelineOf({
      ...full,
      frames: full.frames.with(-1, { ...full.frames.at(-1), values: {} }),
    });
    const calm = await playbackRig({ link: LINKS.unacknowledged, stepMs: 50 });
    await calm.playToEnd(loop);
    rig.player.play(loop, { loop: true });
    await rig.clock.advance(troubledMs + loop.totalMs);

    const calmError = trackingError(loop, calm.board.arrivals, 0);
    expect(trackingError(loop, rig.board.arrivals, troubledMs)).toBeLessThan(1.5 * calmError);
    expect(rig.alertsEver()).toEqual([]);
  });
});
