import { describe, expect, it } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS } from '../../../../bench/link/linkModel';
import { projectFor, WORKLOADS } from '../../../../bench/link/workloads';
import { losingReplies, playbackRig, timeline } from '../../../../tests/support/playbackRig';
import { motor } from '../../../../tests/support/projects';

const rover = timeline([motor('M1'), motor('M2')], [[1000, { M1: 60, M2: 60 }]]);
const full = timelineOf(projectFor(WORKLOADS.full, 1));

describe('silence', () => {
  it.each(['S1', 'M1'])(
    'ends the motion of %s after 3 s, and is forgotten when it is over',
    async (port) => {
      const rig = await playbackRig();
      rig.setDeaf(true);
      rig.player.play(timeline([motor(port)], [[10_000, { [port]: 60 }]]), { loop: false });
      await rig.clock.advance(2999);
      expect(rig.alerts()).toEqual([]);
      await rig.clock.advance(2000);
      expect([rig.alerts(), rig.states.at(-1).motion]).toEqual([
        ['checkBattery', 'switchOff'],
        null,
      ]);

      rig.setDeaf(false);
      rig.forgetLines();
      await rig.clock.advance(5000);
      expect(rig.lines().filter((line) => !/^(STOP|D,M1,0)$/.test(line))).toEqual([]);
      expect([rig.alerts(), rig.clock.pendingTimers()]).toEqual([[], 0]);
    },
  );

  it('is over when a slow robot answers HELLO after a restart', async () => {
    const rig = await playbackRig({ link: LINKS.typical, lineMs: 270 });
    rig.player.play(timeline([motor('S1')], [[10_000, { S1: 0 }]]), { loop: false });
    await rig.clock.advance(1000);
    rig.board.restart(1000);
    await rig.clock.advance(12_000);
    expect([rig.board.valueOf('S1'), rig.alertsEver()]).toEqual([0, []]);
  });

  it('is reported of a robot that restarts at every motor line', async () => {
    const rig = await playbackRig({ answer: losingReplies((line) => line.startsWith('S,')) });
    rig.player.play(timeline([motor('S1')], [[10_000, { S1: 0 }]]), { loop: false });
    await rig.clock.advance(4000);
    expect([rig.alertsEver(), rig.states.at(-1).motion]).toEqual([['checkBattery'], null]);
  });

  it('in one direction only does not hold back a wheel’s zero', async () => {
    let mute = false;
    const rig = await playbackRig({ answer: losingReplies(() => mute) });
    mute = true;
    rig.player.play(timeline([motor('M1')], [[500, { M1: 60 }], [5000]]), { loop: false });
    await rig.clock.advance(900);
    expect(rig.board.turning()).toEqual([]);
  });

  it('keeps a following robot waiting, and then it gets what it missed', async () => {
    const rig = await playbackRig();
    const follow = (angle) => rig.player.follow([motor('S1')], () => angle);
    follow(90);
    await rig.clock.advance(500);
    rig.setDeaf(true);
    follow(100);
    await rig.clock.advance(8000);
    expect(rig.alerts()).toEqual(['checkBattery']);
    rig.setDeaf(false);
    await rig.clock.advance(3000);
    expect([rig.board.valueOf('S1'), rig.alerts()]).toEqual([100, []]);
  });
});

describe('a failing write', () => {
  it('is made good', async () => {
    const rig = await playbackRig();
    rig.rejectWrites(1);
    rig.player.testFrame(timeline([motor('S1')], [[100, { S1: 10 }]]), 0);
    await rig.clock.advance(1000);
    expect([rig.board.valueOf('S1'), rig.reports.at(-1).problem]).toEqual([10, null]);
  });

  it.each([
    ['hangs for 2 s', () => new Promise(() => {}), 2000],
    ['keeps rejecting', () => Promise.reject(new Error('gone')), 200],
    [
      'keeps throwing',
      () => {
        throw new Error('gone');
      },
      200,
    ],
  ])('counts as a drop if it %s', async (_, write, afterMs) => {
    const rig = await playbackRig();
    rig.link.write = write;
    rig.player.play(rover, { loop: false });
    await rig.clock.advance(afterMs - 1);
    expect(rig.reports.at(-1).status).toBe('connected');
    await rig.clock.advance(1);
    expect(rig.reports.at(-1)).toMatchObject({ status: 'lost', alerts: ['switchOff'] });
  });
});

it('a link that is cut leaves nothing behind', async () => {
  const rig = await playbackRig({ link: LINKS.typical });
  const channel = rig.connection.channel();
  rig.player.play(full, { loop: true });
  await rig.clock.advance(1234);
  const stopped = channel.stop();
  rig.link.cut();
  await rig.clock.advance(1000);
  expect([await stopped, await channel.stop(), rig.clock.pendingTimers()]).toEqual([
    false,
    false,
    0,
  ]);
  expect(rig.alerts()).toEqual(['switchOff']);
});
