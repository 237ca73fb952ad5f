import { describe, expect, it } from 'vitest';
import { PORTS } from '@/lib/kit';
import { LINKS } from '../../../bench/link/linkModel';
import { playbackRig, timeline } from '../../../tests/support/playbackRig';
import { motor } from '../../../tests/support/projects';

const lopsided = motor('S1', { minAngle: 20, maxAngle: 100, reversed: true });

describe('Test frame', () => {
  it('sends angles once, held speeds for the duration, then zeros', async () => {
    const rig = await playbackRig();
    const frames = [
      [100, { M1: 60 }],
      [700, { S1: 30, M1: 'hold' }],
    ];
    rig.player.testFrame(timeline([motor('S1'), motor('M1')], frames), 1);
    await rig.clock.advance(2000);
    expect(rig.board.arrivals).toEqual([
      { line: 'S,S1,30', atMs: 0 },
      { line: 'D,M1,60', atMs: 0 },
      { line: 'D,M1,0', atMs: 700 },
      { line: 'STOP', atMs: 700 },
    ]);
    expect(rig.states.map(({ motion }) => motion)).toEqual(['testFrame', null]);
  });

  it('ends a reversed servo with lopsided limits where Play does', async () => {
    const pastTheLimit = timeline([lopsided], [[300, { S1: 150 }]]);
    const [played, tested] = [await playbackRig(), await playbackRig()];
    await played.playToEnd(pastTheLimit);
    tested.player.testFrame(pastTheLimit, 0);
    await tested.clock.advance(0);
    expect([played.values('S1').at(-1), ...tested.values('S1')]).toEqual([80, 80]);
  });

  it.each([100, 400])('runs a wheel for its %i ms after placing eight servos', async (forMs) => {
    const rig = await playbackRig({ link: LINKS.typical, stepMs: 50 });
    const motors = [...PORTS.servo, 'M1'].map((port) => motor(port));
    rig.player.testFrame(timeline(motors, [[forMs, { M1: 60 }]]), 0);
    await rig.clock.advance(2000);
    expect(rig.values('M1')).toEqual([60, 0]);
    const [start, end] = rig.arrivalsFor('M1');
    expect(Math.abs(end.atMs - start.atMs - forMs)).toBeLessThan(LINKS.typical.intervalMs);
  });

  it('reaches each of eight servos once on a slow link', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 20 });
    rig.player.testFrame(
      timeline(
        PORTS.servo.map((port) => motor(port)),
        [[100]],
      ),
      0,
    );
    await rig.clock.advance(2000);
    expect(rig.lines().toSorted()).toEqual(PORTS.servo.map((port) => `S,${port},90`));
  });
});

describe('Go to start', () => {
  it('glides from where each servo was last sent, and sends an unknown one home once', async () => {
    const rig = await playbackRig();
    await rig.playToEnd(timeline([lopsided], [[100, { S1: 40 }]]));
    rig.player.goToStart([lopsided, motor('S2', { homeAngle: 10 }), motor('M1')]);
    await rig.clock.advance(2000);
    expect(rig.values('S1')).toEqual([140, 135, 130, 125, 120, 115, 110, 105, 100, 95, 90]);
    expect(rig.values('S2')).toEqual([10]);
    expect(rig.values('M1')).toEqual([]);
  });

  it('stays within limits that were narrowed since', async () => {
    const rig = await playbackRig();
    await rig.playToEnd(timeline([motor('S1')], [[100, { S1: 180 }]]));
    rig.player.goToStart([motor('S1', { maxAngle: 120 })]);
    await rig.clock.advance(2000);
    expect(rig.values('S1').slice(1)).toEqual([120, 117, 114, 111, 108, 105, 102, 99, 96, 93, 90]);
  });
});

describe('trying a motor', () => {
  it.each([
    [{}, [95, 100, 105, 110, 105, 100, 95, 90]],
    [{ reversed: true }, [85, 80, 75, 70, 75, 80, 85, 90]],
    [{ maxAngle: 90 }, [85, 80, 75, 70, 75, 80, 85, 90]],
    [{ minAngle: 88, maxAngle: 94 }, [91, 92, 93, 94, 93, 92, 91, 90]],
  ])('moves a servo %j a little and back', async (setup, expected) => {
    const rig = await playbackRig();
    rig.player.tryMotor(motor('S1', setup));
    await rig.clock.advance(2000);
    expect(rig.values('S1')).toEqual(expected);
  });

  it('runs a DC motor forward, and ends at 0', async () => {
    const rig = await playbackRig();
    rig.player.tryMotor(motor('M1', { reversed: true }));
    await rig.clock.advance(2000);
    expect(rig.lines()).toEqual(['D,M1,-50', 'D,M1,0', 'STOP']);
  });
});

describe('following sliders', () => {
  const motors = [lopsided, motor('S2'), motor('M1')];

  async function drag(rig) {
    for (let angle = 20; angle <= 100; angle++) {
      rig.player.follow(motors, ({ port }) => (port === 'S1' ? angle : 90));
      await rig.clock.advance(5);
    }
    await rig.clock.advance(2000);
  }

  it('sends the newest angle once a step, and only of servos that moved', async () => {
    const rig = await playbackRig();
    await drag(rig);
    expect(rig.values('S1')).toEqual([160, 141, 121, 101, 81, 80]);
    expect(rig.values('S2')).toEqual([90]);
    expect(rig.values('M1')).toEqual([]);
  });

  it('goes on while the sliders rest, until it is stopped', async () => {
    const rig = await playbackRig();
    await drag(rig);
    expect(rig.states.map(({ following }) => following)).toEqual([true]);
    rig.player.interrupt();
    expect(rig.states.map(({ following }) => following)).toEqual([true, false]);
  });

  it.each([
    ['Play ends', () => {}, true],
    ['an edit ends Play', ({ player }) => player.endMotion(), true],
    ['Stop ends Play', ({ player }) => player.stop(), false],
    ['the link drops', ({ link }) => link.cut(), false],
  ])('after %s, is still on: %s', async (_, end, following) => {
    const rig = await playbackRig();
    await drag(rig);
    rig.player.play(timeline(motors, [[500, { S2: 0 }]]), { loop: false });
    await rig.clock.advance(250);
    expect(rig.board.valueOf('S2')).toBeLessThan(90);
    end(rig);
    await rig.clock.advance(3000);
    expect(rig.states.at(-1)).toMatchObject({ motion: null, following });
    expect(rig.board.valueOf('S2') === 90).toBe(following);
  });

  it('builds no queue on a slow link', async () => {
    const rig = await playbackRig({ link: LINKS.slow, stepMs: 20 });
    await drag(rig);
    expect(rig.arrivalsFor('S1').at(-1).atMs).toBeLessThan(700);
    expect(rig.values('S1').at(-1)).toBe(80);
  });
});
