import { describe, expect, it } from 'vitest';
import { PORTS } from '@/lib/kit';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS } from '../../../../bench/link/linkModel';
import { projectFor, WORKLOADS } from '../../../../bench/link/workloads';
import {
  losingReplies,
  playbackRig,
  spoilOnce,
  timeline,
} from '../../../../tests/support/playbackRig';
import { motor } from '../../../../tests/support/projects';

const EVERY_LINK = Object.entries(LINKS);
const rover = timeline([motor('M1'), motor('M2')], [[1000, { M1: 60, M2: 60 }]]);
const full = timelineOf(projectFor(WORKLOADS.full, 1));
const count = (rig, line) => rig.lines().filter((each) => each === line).length;

describe.each(EVERY_LINK)('a value that is not confirmed, on the %s link', (_name, link) => {
  it.each([
    ['Play', (player) => player.play(rover, { loop: false })],
    ['Test frame', (player) => player.testFrame(rover, 0)],
  ])('a closing zero that is lost still stops its wheel: %s', async (_, start) => {
    const rig = await playbackRig({ link, answer: spoilOnce(['D,M2,0']) });
    start(rig.player);
    await rig.clock.advance(1800);
    expect(rig.board.turning()).toEqual([]);
    await rig.clock.advance(5000);
    expect([count(rig, 'D,M2,0'), rig.lines().at(-1)]).toEqual([2, 'STOP']);
    expect([rig.alertsEver(), rig.clock.pendingTimers()]).toEqual([[], 0]);
  });

  it('a speed that gets ERR is sent again at once', async () => {
    const rig = await playbackRig({ link, answer: spoilOnce(['D,M1,-20'], 'ERR,1') });
    rig.player.play(
      timeline(
        [motor('M1')],
        [
          [500, { M1: 100 }],
          [10_000, { M1: -20 }],
        ],
      ),
      { loop: false },
    );
    await rig.clock.advance(800);
    expect([rig.board.valueOf('M1'), rig.alertsEver()]).toEqual([-20, []]);
  });

  it('so is one among a stream of angles', async () => {
    const rig = await playbackRig({ link, stepMs: 20, answer: spoilOnce(['D,M1,60'], 'ERR,1') });
    const motors = [...PORTS.servo, 'M1'].map((port) => motor(port));
    const pose = Object.fromEntries(PORTS.servo.map((port) => [port, 0]));
    rig.player.play(timeline(motors, [[2000, { ...pose, M1: 60 }]]), { loop: false });
    await rig.clock.advance(250);
    expect(rig.board.valueOf('M1')).toBe(60);
  });

  it('a zero that is lost among a stream of angles is found out', async () => {
    const rig = await playbackRig({ link, stepMs: 20, answer: spoilOnce(['D,M1,0']) });
    const sweep = (angle, M1) => ({
      ...Object.fromEntries(PORTS.servo.map((port) => [port, angle])),
      M1,
    });
    const motors = [...PORTS.servo, 'M1'].map((port) => motor(port));
    rig.player.play(
      timeline(motors, [
        [1000, sweep(0, 60)],
        [3000, sweep(180, 0)],
      ]),
      { loop: false },
    );
    await rig.clock.advance(2400);
    expect(rig.board.turning()).toEqual([]);
  });

  it.each([[['M1']], [[]]])(
    'a controller that restarts rejoins the timeline: wheels %j',
    async (wheels) => {
      const rig = await playbackRig({ link, stepMs: 50 });
      const pose = Object.fromEntries(PORTS.servo.map((port) => [port, 30]));
      const motors = [...PORTS.servo, ...wheels].map((port) => motor(port));
      rig.player.play(
        timeline(motors, [
          [500, { ...pose, M1: 60 }],
          [10_000, { ...pose, M1: 'hold' }],
        ]),
        { loop: false },
      );
      await rig.clock.advance(2000);
      rig.board.restart(2000);
      await rig.clock.advance(3500);
      expect(PORTS.servo.map(rig.board.valueOf)).toEqual(Array(8).fill(30));
      expect([rig.board.turning(), rig.alertsEver()]).toEqual([wheels, []]);
    },
  );
});

describe('repeats', () => {
  it('keep a held speed alive once a second', async () => {
    const rig = await playbackRig();
    await rig.playToEnd(
      timeline(
        [motor('M1')],
        [
          [500, { M1: 60 }],
          [3000, { M1: 'hold' }],
        ],
      ),
    );
    expect(rig.arrivalsFor('M1').map(({ atMs }) => atMs)).toEqual([0, 1000, 2000, 3000, 3500]);
  });

  it('leave the servos their share of a very slow robot', async () => {
    const rig = await playbackRig({ link: LINKS.typical, lineMs: 400 });
    const motors = ['S1', ...PORTS.dc].map((port) => motor(port));
    await rig.playToEnd(timeline(motors, [[10_000, { S1: 180, M1: 9, M2: 9, M3: 9, M4: 9 }]]));
    expect(rig.values('S1').length).toBeGreaterThan(5);
  });

  it('never bring back a speed that the timeline has left behind', async () => {
    const rig = await playbackRig({ link: LINKS.typical });
    rig.player.play(
      timeline(
        [motor('M1')],
        [
          [1500, { M1: 100 }],
          [5000, { M1: -20 }],
        ],
      ),
      { loop: false },
    );
    await rig.clock.advance(900);
    rig.board.restart(900);
    rig.forgetLines();
    await rig.clock.advance(3000);
    expect(new Set(rig.values('M1'))).toEqual(new Set([-20]));
  });

  it('set a wheel going again whose pause fell within a restart', async () => {
    const rig = await playbackRig({ link: LINKS.typical });
    const frames = [[1500, { M1: 60 }], [600], [10_000, { M1: 60 }]];
    rig.player.play(timeline([motor('M1')], frames), { loop: false });
    await rig.clock.advance(900);
    rig.board.restart(900);
    await rig.clock.advance(2500);
    expect(rig.board.valueOf('M1')).toBe(60);
  });

  it('come to an end on a link that keeps losing replies', async () => {
    let replies = 0;
    const answer = losingReplies((line) => line.startsWith('S,') && ++replies % 3 === 0);
    const rig = await playbackRig({ link: LINKS.typical, answer });
    await rig.playToEnd(full);
    expect([rig.clock.pendingTimers(), rig.alertsEver()]).toEqual([0, []]);
  });

  it('of a zero in frame after frame are not taken for tries that failed', async () => {
    const frames = Array.from({ length: 40 }, (_, at) => [100, { S1: 91 + at }]);
    for (const angle of [105, 108, 111]) {
      const answer = spoilOnce([`S,S1,${angle}`]);
      const rig = await playbackRig({ link: LINKS.unacknowledged, stepMs: 50, answer });
      await rig.playToEnd(timeline([motor('S1'), motor('M1')], frames));
      expect(rig.board.valueOf('S1')).toBe(130);
    }
  });

  it('of a zero that is always refused give way to STOP', async () => {
    const rig = await playbackRig({
      answer: (line, run) => (line === 'D,M1,0' ? 'ERR,1' : run(line)),
    });
    rig.player.play(timeline([motor('M1')], [[500, { M1: 60 }], [10_000]]), { loop: false });
    await rig.clock.advance(600);
    expect([rig.board.turning(), rig.states.at(-1).motion]).toEqual([[], null]);
  });
});

describe('a port that the robot refuses', () => {
  it('is named each time that it is tried, until it is accepted', async () => {
    let missing = /S5|M3/;
    const rig = await playbackRig({
      answer: (line, run) => (missing.test(line) ? 'ERR,PORT' : run(line)),
    });
    async function alertsAfterTrying(port) {
      rig.player.tryMotor(motor(port));
      await rig.clock.advance(2000);
      return rig.alerts();
    }
    expect(await alertsAfterTrying('S5')).toEqual(['S5']);
    rig.connection.dismiss('S5');
    expect(await alertsAfterTrying('S1')).toEqual([]);
    expect(await alertsAfterTrying('S5')).toEqual(['S5']);
    expect(await alertsAfterTrying('M3')).toEqual(['S5', 'M3']);
    missing = /M3/;
    expect(await alertsAfterTrying('S5')).toEqual(['M3']);
  });

  it('is named again by a second test of the same frame', async () => {
    const rig = await playbackRig({
      answer: (line, run) => (line.includes('S5') ? 'ERR,PORT' : run(line)),
    });
    for (let test = 0; test < 2; test++) {
      rig.player.testFrame(timeline([motor('S5')], [[500, { S5: 30 }]]), 0);
      await rig.clock.advance(2000);
      expect(rig.alerts()).toEqual(['S5']);
      rig.connection.dismiss('S5');
    }
  });

  it('is named by a robot too slow to refuse it often within the move', async () => {
    const answer = (line, run) => (line.includes('M3') ? 'ERR,PORT' : run(line));
    const rig = await playbackRig({ link: LINKS.typical, lineMs: 400, answer });
    rig.player.tryMotor(motor('M3'));
    await rig.clock.advance(5000);
    expect([rig.alerts(), rig.lines().at(-1)]).toEqual([['M3'], 'STOP']);
  });

  it('does not keep the other motors from playing', async () => {
    const answer = (line, run) => (line.includes('S5') ? 'ERR,PORT' : run(line));
    const rig = await playbackRig({ link: LINKS.typical, answer });
    await rig.playToEnd(full);
    expect(rig.board.valueOf('S8')).toBe(full.frames.at(-1).values.S8.target);
    expect([rig.values('S8').length > 8, rig.alertsEver()]).toEqual([true, ['S5']]);
  });
});
