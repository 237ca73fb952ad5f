import { describe, expect, it } from 'vitest';
import { PORTS } from '@/lib/kit';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS } from '../../../bench/link/linkModel';
import { projectFor, WORKLOADS } from '../../../bench/link/workloads';
import { playbackRig, timeline } from '../../../tests/support/playbackRig';
import { motor } from '../../../tests/support/projects';

const numbers = (text) => text.split(' ').map(Number);
const sweep = timeline([motor('S1')], [[1000, { S1: 180 }]]);

describe('servo samples', () => {
  it.each([
    [{}, 180, 1000, 100, '99 108 117 126 135 144 153 162 171 180'],
    [{ reversed: true }, 180, 1000, 100, '81 72 63 54 45 36 27 18 9 0'],
    [{}, 180, 150, 100, '150 180'],
    [{ reversed: true }, 99, 100, 50, '85 81'],
    [{ homeAngle: 0 }, 45, 1000, 100, '5 9 14 18 23 27 32 36 41 45'],
    [{ minAngle: 20, maxAngle: 100, reversed: true }, 20, 100, 50, '125 160'],
    [{}, 90, 200, 50, '90 90 90 90'],
  ])('%j to %i in %i ms at a step of %i', async (setup, target, durationMs, stepMs, expected) => {
    const rig = await playbackRig({ stepMs });
    await rig.playToEnd(timeline([motor('S1', setup)], [[durationMs, { S1: target }]]));
    expect(rig.lines()).toEqual(numbers(expected).map((angle) => `S,S1,${angle}`));
  });

  it('are counted from each frame’s start, with one at its end', async () => {
    const rig = await playbackRig();
    await rig.playToEnd(timeline([motor('S1')], [[150], [250]]));
    expect(rig.arrivalsFor('S1').map(({ atMs }) => atMs)).toEqual([100, 150, 250, 350, 400]);
  });

  it('are all sent if Play comes while a STOP is on its way', async () => {
    const rig = await playbackRig({ link: LINKS.slow });
    rig.connection.channel().stop();
    await rig.playToEnd(sweep);
    expect(rig.lines()[0]).toBe('STOP');
    expect(rig.values('S1')).toEqual(numbers('99 108 117 126 135 144 153 162 171 180'));
  });
});

describe('DC speeds', () => {
  it.each([
    [
      {},
      ['hold', 60],
      [
        [200, 60],
        [400, 0],
      ],
    ],
    [
      { reversed: true },
      [60, 'hold', 0, -30],
      [
        [0, -60],
        [400, 0],
        [600, 30],
        [800, 0],
      ],
    ],
  ])('%j: %j', async (setup, speeds, expected) => {
    const rig = await playbackRig();
    await rig.playToEnd(
      timeline(
        [motor('M1', setup)],
        speeds.map((M1) => [200, { M1 }]),
      ),
    );
    expect(rig.arrivalsFor('M1')).toEqual(expected.map(([atMs, value]) => ({ atMs, value })));
  });

  it('end in zeros after the last samples, and then one STOP', async () => {
    const rig = await playbackRig();
    await rig.playToEnd(timeline([motor('M1'), motor('S1'), motor('M2')], [[100, { M1: 60 }]]));
    expect(rig.lines()).toEqual(['D,M1,60', 'D,M2,0', 'S,S1,90', 'D,M1,0', 'D,M2,0', 'STOP']);
    expect(rig.player.mayBeMoving()).toBe(false);
    expect(rig.clock.pendingTimers()).toBe(0);
  });
});

describe('a link that keeps up', () => {
  const everyPort = [...PORTS.servo, ...PORTS.dc];
  const allAt = (value) => Object.fromEntries(everyPort.map((port) => [port, value]));
  const twelveMotors = timeline(
    everyPort.map((port) => motor(port)),
    [
      [1000, allAt(40)],
      [1000, allAt(90)],
    ],
  );
  const speeds = (speed) => PORTS.dc.map((port) => `D,${port},${speed}`);
  const ramp = (from, by) =>
    Array.from({ length: 50 }, (_, index) => from + by * (index + 1)).flatMap((angle) =>
      PORTS.servo.map((port) => `S,${port},${angle}`),
    );
  const everyLine = [
    ...speeds(40),
    ...ramp(90, -1),
    ...speeds(90),
    ...ramp(40, 1),
    ...speeds(0),
    'STOP',
  ];

  it.each([{}, { displayFrameMs: 16.7 }])(
    'gets every line of twelve motors at a 20 ms step: %j',
    async (options) => {
      const rig = await playbackRig({ stepMs: 20, ...options });
      await rig.playToEnd(twelveMotors);
      expect(rig.lines()).toEqual(everyLine);
      expect(rig.states.map(({ missingTurns }) => missingTurns)).toEqual([false, false]);
    },
  );

  it.each([
    ['gripper', 'slow', 100],
    ['gripper', 'unacknowledged', 50],
    ['arm', 'fast', 100],
    ['arm', 'unacknowledged', 100],
  ])(
    'gets every sample of the %s workload, if only just: %s, %i ms',
    async (name, link, stepMs) => {
      const played = timelineOf(projectFor(WORKLOADS[name], 1));
      const [rig, instant] = [
        await playbackRig({ link: LINKS[link], stepMs }),
        await playbackRig({ stepMs }),
      ];
      await rig.playToEnd(played);
      await instant.playToEnd(played);
      const samples = ({ lines }) => lines().filter((line) => line.startsWith('S,'));
      expect(samples(rig)).toEqual(samples(instant));
    },
  );

  it.each([0, 510])(
    'still gets them all if the thread is held for 75 ms at %i ms',
    async (atMs) => {
      const rig = await playbackRig({ stepMs: 20 });
      rig.player.play(twelveMotors, { loop: false });
      if (atMs > 0) await rig.clock.advance(atMs);
      rig.clock.stall(75);
      await rig.clock.advance(3000);
      expect(rig.lines()).toEqual(everyLine);
    },
  );
});

describe('after a long stall of the thread', () => {
  const drive = timeline(
    [motor('S1', { homeAngle: 0 }), motor('M1')],
    [
      [500, { S1: 50, M1: 60 }],
      [200, { S1: 70, M1: -20 }],
      [500, { S1: 120, M1: 'hold' }],
    ],
  );

  async function stallFor(stallMs) {
    const rig = await playbackRig();
    rig.player.play(drive, { loop: false });
    await rig.clock.advance(200);
    rig.clock.stall(stallMs);
    await rig.clock.advance(2000);
    return rig;
  }

  it('carries on from where the timeline now is, with the speed that it missed', async () => {
    const rig = await stallFor(750);
    expect(rig.values('S1')).toEqual([10, 20, 90, 100, 110, 120]);
    expect(rig.values('M1')).toEqual([60, -20, 0]);
  });

  it('goes straight to the end if that has passed', async () => {
    const rig = await stallFor(5000);
    expect(rig.lines().slice(3)).toEqual(['D,M1,0', 'S,S1,120', 'STOP']);
    expect(rig.states.at(-1).motion).toBeNull();
  });
});
