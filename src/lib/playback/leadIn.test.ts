import { describe, expect, it } from 'vitest';
import { playbackRig, timeline } from '../../../tests/support/playbackRig';
import { motor } from '../../../tests/support/projects';

const servo = motor('S1');
const reach = timeline(
  [servo, motor('M1')],
  [
    [200, { S1: 130, M1: 60 }],
    [200, { S1: 170 }],
  ],
);

/** The servo was left at 170. */
async function afterOnePlay() {
  const rig = await playbackRig();
  await rig.playToEnd(reach);
  expect(rig.values('S1')).toEqual([110, 130, 150, 170]);
  expect(rig.states.some(({ leadingIn }) => leadingIn)).toBe(false);
  rig.forgetLines();
  return rig;
}

describe('the lead-in', () => {
  it.each([
    ['Play', (player) => player.play(reach, { loop: false }), [140, 110, 90, 110, 130, 150, 170]],
    ['Play from here', (player) => player.play(reach, { fromFrame: 1 }), [140, 130, 150, 170]],
    [
      'Play these',
      (player) => player.play(reach, { loop: true, fromFrame: 0, lastFrame: 0 }),
      [140, 110, 90, 110, 130],
    ],
    [
      'Try this motor',
      (player) => player.tryMotor(servo),
      [140, 110, 90, 95, 100, 105, 110, 105, 100, 95, 90],
    ],
    ['Test frame', (player) => player.testFrame(reach, 0), [140, 130]],
    ['Robot follows', (player) => player.follow([servo], () => 100), [140, 110, 100]],
  ])('glides to where %s starts', async (_, start, angles) => {
    const rig = await afterOnePlay();
    start(rig.player);
    await rig.clock.advance(5000);
    expect(rig.values('S1')).toEqual(angles);
  });

  it('holds back the timeline’s clock and its wheels, and says so', async () => {
    const rig = await afterOnePlay();
    rig.player.play(reach, { loop: false });
    await rig.clock.advance(299);
    expect([rig.states.at(-1).leadingIn, rig.player.position().elapsedMs]).toEqual([true, 0]);
    expect(rig.board.turning()).toEqual([]);
    await rig.clock.advance(51);
    expect([rig.states.at(-1).leadingIn, rig.player.position().elapsedMs]).toEqual([false, 50]);
    expect(rig.board.turning()).toEqual(['M1']);
  });

  it('ends at Stop, and the next one starts from there', async () => {
    const rig = await afterOnePlay();
    rig.player.play(reach, { loop: false });
    await rig.clock.advance(50);
    rig.player.stop();
    await rig.clock.advance(5000);
    expect([rig.lines(), rig.states.at(-1).leadingIn]).toEqual([['S,S1,140', 'STOP'], false]);
    await rig.playToEnd(reach);
    expect(rig.values('S1').slice(0, 3)).toEqual([140, 110, 90]);
  });

  it('remembers the pose across the automatic reconnect, and no longer', async () => {
    const rig = await afterOnePlay();
    rig.rejectWrites(5);
    rig.player.tryMotor(motor('M1'));
    await rig.clock.advance(5000);
    expect(rig.reports.at(-1)).toMatchObject({ status: 'connected', problem: 'disconnected' });
    rig.player.goToStart([servo]);
    await rig.clock.advance(200);
    expect(rig.values('S1')).toEqual([162, 154]);

    rig.connection.disconnect();
    rig.connection.connect({ id: 'model' });
    await rig.clock.advance(1000);
    expect(rig.connection.channel().lastSent('S1')).toBeUndefined();
  });
});
