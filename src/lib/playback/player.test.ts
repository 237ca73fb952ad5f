import { describe, expect, it, vi } from 'vitest';
import { playbackRig, timeline } from '../../../tests/support/playbackRig';
import { motor } from '../../../tests/support/projects';
import { createVirtualClock } from '../../../tests/support/virtualClock';
import { createPlayer } from './player';

const motors = [motor('S1'), motor('M1', { reversed: true })];
const swing = timeline(motors, [
  [200, { S1: 50, M1: 'hold' }],
  [200, { S1: 130, M1: -30 }],
]);

describe('Loop', () => {
  it('blends from the last frame, carries hold over, and ends with its pass when turned off', async () => {
    const rig = await playbackRig();
    rig.player.play(swing, { loop: true });
    await rig.clock.advance(450);
    expect(rig.player.position()).toEqual({ elapsedMs: 50, looped: true });
    rig.player.setLoop(false);
    await rig.clock.advance(2000);
    expect(rig.values('S1')).toEqual([70, 50, 90, 130, 90, 50, 90, 130]);
    expect(rig.values('M1')).toEqual([30, 30, 0]);
  });

  it('can be turned on during play', async () => {
    const rig = await playbackRig();
    rig.player.play(swing, { loop: false });
    await rig.clock.advance(399);
    rig.player.setLoop(true);
    await rig.clock.advance(801);
    expect(rig.values('S1')).toHaveLength(12);
    expect(rig.values('M1')).not.toContain(0);
  });

  it('loses no sample in 1,000 passes on late timers', async () => {
    const rig = await playbackRig({ displayFrameMs: 16.7 });
    rig.player.play(timeline([motor('S1')], [[250, { S1: 0 }]]), { loop: true });
    await rig.clock.advance(250_050);
    expect(rig.lines()).toHaveLength(3000);
  });
});

describe('Play', () => {
  it('reports its start, its position and its end', async () => {
    const rig = await playbackRig();
    expect(rig.player.position()).toBeNull();
    await rig.playToEnd(swing);
    expect(rig.states.map(({ motion }) => motion)).toEqual(['timeline', null]);
    expect(rig.player.position()).toEqual({ elapsedMs: 400, looped: false });
    rig.player.goToStart(motors);
    expect(rig.player.position()).toBeNull();
  });

  it('tapped twice plays once', async () => {
    const rig = await playbackRig();
    rig.player.play(swing, { loop: false });
    await rig.clock.advance(250);
    await rig.playToEnd({ ...swing });
    expect(rig.values('S1')).toEqual([70, 50, 90, 130]);
    expect(rig.values('M1')).toEqual([30, 0]);
  });

  it('does nothing on an empty timeline', async () => {
    const rig = await playbackRig();
    await rig.playToEnd(timeline(motors, []), { loop: true });
    expect([rig.lines(), rig.states]).toEqual([[], []]);
  });

  it('from a frame blends from the pose before it, sends held speeds, and loops from frame 1', async () => {
    const rig = await playbackRig();
    const frames = [
      [100, { S1: 10, M1: 60 }],
      [200, { S1: 30, M1: 'hold' }],
    ];
    rig.player.play(timeline(motors, frames), { loop: true, fromFrame: 1 });
    expect(rig.player.position()).toEqual({ elapsedMs: 100, looped: false });
    await rig.clock.advance(300);
    expect(rig.lines()).toEqual(['D,M1,-60', 'S,S1,20', 'S,S1,30', 'D,M1,-60', 'S,S1,10']);
  });

  it('can be started again from the report of its end', async () => {
    const { clock, connection, values } = await playbackRig();
    let replays = 1;
    const onChange = ({ motion }) => !motion && replays-- && player.play(swing, { loop: false });
    const player = createPlayer({
      clock,
      channel: connection.channel,
      stepMs: () => 100,
      onChange,
    });
    player.play(swing, { loop: false });
    await clock.advance(2000);
    expect(values('S1')).toEqual([70, 50, 90, 130, 100, 90, 70, 50, 90, 130]);
  });
});

describe('ending a motion', () => {
  async function midSwing() {
    const rig = await playbackRig();
    rig.player.play(swing, { loop: true });
    await rig.clock.advance(250);
    expect(rig.lines().at(-1)).toBe('D,M1,30');
    rig.forgetLines();
    return rig;
  }

  it.each(['stop', 'interrupt'])(
    '%s zeroes a reversed motor that ran backwards',
    async (action) => {
      const rig = await midSwing();
      rig.player[action]();
      expect(rig.states.at(-1).motion).toBeNull();
      await rig.clock.advance(5000);
      expect(rig.lines()).toEqual(['STOP', 'D,M1,0', 'STOP']);
      expect(rig.player.position()).toEqual({ elapsedMs: 250, looped: false });
      expect(rig.clock.pendingTimers()).toBe(0);
    },
  );

  it('lets Play follow Stop at once', async () => {
    const rig = await midSwing();
    rig.player.stop();
    await rig.playToEnd(swing);
    expect(rig.lines().slice(0, 4)).toEqual(['STOP', 'D,M1,0', 'STOP', 'S,S1,80']);
    expect(rig.values('M1')).toEqual([0, 30, 0]);
  });

  it('stops the old motion’s DC motors when another starts', async () => {
    const rig = await midSwing();
    rig.player.tryMotor(motor('M2'));
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['D,M1,0', 'STOP', 'D,M2,50', 'D,M2,0', 'STOP']);
    expect(rig.states.map(({ motion }) => motion)).toEqual(['timeline', 'tryMotor', null]);
  });

  it('follows from the loss of the link', async () => {
    const rig = await midSwing();
    rig.connection.channel().close();
    expect(rig.states.at(-1).motion).toBeNull();
    expect(rig.clock.pendingTimers()).toBe(0);
  });

  it('when idle, Stop sends STOP and an interruption nothing', async () => {
    const rig = await playbackRig();
    rig.player.interrupt();
    expect(rig.lines()).toEqual([]);
    rig.player.stop();
    expect(rig.lines()).toEqual(['STOP']);
  });

  it('is harmless with no robot, as is starting one', () => {
    const clock = createVirtualClock();
    const onChange = vi.fn();
    const player = createPlayer({ clock, channel: () => null, stepMs: () => 50, onChange });
    player.play(swing, { loop: true });
    player.follow(motors, () => 90);
    player.stop();
    player.interrupt();
    expect(onChange).not.toHaveBeenCalled();
    expect(clock.pendingTimers()).toBe(0);
  });
});
