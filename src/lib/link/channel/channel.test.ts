import { describe, expect, it } from 'vitest';
import { channelRig, servoWrites } from '../../../../tests/support/channelRig';

describe('writing', () => {
  it('keeps one write in flight', async () => {
    const rig = channelRig();
    rig.onWrite = () => new Promise((resolve) => rig.clock.after(60, resolve));
    rig.channel.greet();
    rig.feed({ S1: 90 });
    await rig.clock.advance(59);
    expect(rig.writes).toEqual(['HELLO\n']);
    await rig.clock.advance(1);
    expect(rig.writes).toEqual(['HELLO\n', 'S,S1,90\n']);
  });

  it('leaves room for STOP in the robot’s buffer', async () => {
    const rig = channelRig();
    rig.feed(...servoWrites(10));
    await rig.clock.advance(10);
    rig.channel.stop();
    rig.channel.stop();
    await rig.clock.advance(10);
    expect(rig.lines().at(-1)).toBe('STOP');
    expect(rig.writes.join('').length).toBeLessThanOrEqual(63);
  });

  it('counts a reply that arrives before its write resolves', async () => {
    const rig = channelRig();
    rig.answerWith(() => 'OK');
    rig.feed(...servoWrites(50));
    await rig.clock.advance(0);
    expect(rig.writes).toHaveLength(50);
    expect(await rig.channel.stop()).toBe(true);
  });

  it('carries on after lost replies, and at full speed once they come again', async () => {
    const rig = channelRig();
    rig.feed(...servoWrites(100));
    await rig.clock.advance(500);
    expect(rig.writes.length).toBeGreaterThan(6);
    rig.answerWith(() => 'OK');
    await rig.clock.advance(200);
    expect(rig.writes).toHaveLength(100);
  });

  it('reports an ERR and carries on', async () => {
    const rig = channelRig();
    rig.answerWith((line) => (line === 'S,S1,1' ? 'ERR,RANGE' : 'OK'));
    rig.feed({ S1: 1 }, { S1: 2 });
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['S,S1,1', 'S,S1,2']);
    expect(rig.events).toEqual([{ type: 'refused', code: 'RANGE' }]);
  });

  it('repeats a refused zero once, since its motor is still turning', async () => {
    const rig = channelRig();
    rig.answerWith((line) => (line === 'D,M1,0' ? 'ERR,COMMAND' : 'OK'));
    rig.feed({ M1: 60 }, { M1: 0 });
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['D,M1,60', 'D,M1,0', 'D,M1,0']);
    expect(rig.channel.mayBeMoving()).toBe(true);
  });

  it('says nothing of a HELLO that is refused or ignored', async () => {
    const rig = channelRig();
    rig.channel.greet();
    rig.reply('ERR,COMMAND');
    rig.channel.greet();
    await rig.clock.advance(10_000);
    expect(rig.lines()).toEqual(['HELLO', 'HELLO']);
    expect(rig.events).toEqual([]);
  });
});

describe('a failing write', () => {
  it('is tried again', async () => {
    const rig = channelRig();
    rig.onWrite = () => Promise.reject(new Error('busy'));
    rig.feed({ M1: 0 }, { S1: 90 });
    rig.answerWith(() => 'OK');
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['D,M1,0', 'D,M1,0', 'S,S1,90']);
    expect(rig.events).toEqual([]);
  });

  it.each([
    ['hangs', () => new Promise(() => {})],
    ['keeps rejecting', () => Promise.reject(new Error('gone'))],
    [
      'keeps throwing',
      () => {
        throw new Error('gone');
      },
    ],
  ])('breaks the channel if it %s', async (_, onWrite) => {
    const rig = channelRig();
    rig.onWrite = onWrite;
    rig.feed({ M1: 60 }, { S1: 90 });
    const stopped = rig.channel.stop();
    await rig.clock.advance(2000);
    expect(rig.events).toEqual([{ type: 'broken' }]);
    expect(await stopped).toBe(false);
    expect(rig.channel.mayBeMoving()).toBe(true);
    expect(rig.clock.pendingTimers()).toBe(0);
  });

  it('is given 2 s, with no other started', async () => {
    const rig = channelRig();
    rig.onWrite = () => new Promise(() => {});
    rig.feed(...servoWrites(3));
    await rig.clock.advance(1999);
    expect(rig.writes).toHaveLength(1);
    expect(rig.events).toEqual([]);
  });
});

describe('silence', () => {
  it('ends the motion with STOP after 3 s', async () => {
    const rig = channelRig();
    rig.feed({ M1: 60 }, ...servoWrites(500));
    await rig.clock.advance(2999);
    expect(rig.events).toEqual([]);
    await rig.clock.advance(5000);
    expect(rig.events).toEqual([{ type: 'silent' }, { type: 'stopped', delivered: false }]);
    expect(rig.ended).toBe(1);
    expect(rig.lines().slice(-4)).toEqual(['STOP', 'D,M1,0', 'STOP', 'STOP']);
  });

  it('is noticed during a long frame with nothing to send', async () => {
    const rig = channelRig();
    rig.feed({ M1: 60 });
    await rig.clock.advance(3000);
    expect(rig.events).toEqual([{ type: 'silent' }]);
  });

  it('is not mistaken for one lost reply', async () => {
    const rig = channelRig();
    rig.feed({ M1: 60 });
    rig.answerWith(() => 'OK');
    await rig.clock.advance(10_000);
    expect(rig.lines()).toEqual(['D,M1,60', 'D,M1,60']);
    expect(rig.events).toEqual([]);
  });

  it('never brings back the speed of a motion that was replaced', async () => {
    const rig = channelRig();
    rig.feed({ M1: 60 });
    rig.feed();
    await rig.clock.advance(2500);
    expect(rig.lines()).toEqual(['D,M1,60', 'D,M1,0', 'D,M1,0']);
  });
});

describe('closing', () => {
  it('ends the motion and leaves nothing behind', async () => {
    const rig = channelRig();
    rig.feed({ M1: 60 }, ...servoWrites(20));
    await rig.clock.advance(10);
    const written = rig.writes.length;
    rig.channel.close();
    rig.channel.greet();
    rig.feed({ S1: 1 });
    expect(await rig.channel.stop()).toBe(false);
    expect(rig.clock.pendingTimers()).toBe(0);
    expect(rig.listeners.size).toBe(0);
    expect(rig.writes).toHaveLength(written);
    expect(rig.ended).toBe(2);
    expect(rig.events).toEqual([]);
    expect(rig.channel.mayBeMoving()).toBe(true);
  });

  it('settles a pending stop without an event', async () => {
    const rig = channelRig();
    const stopped = rig.channel.stop();
    rig.channel.close();
    expect(await stopped).toBe(false);
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['STOP']);
    expect(rig.events).toEqual([]);
  });
});
