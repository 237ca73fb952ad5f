import { describe, expect, it } from 'vitest';
import { channelRig, servoWrites } from '../../../../tests/support/channelRig';

const delivered = { type: 'stopped', delivered: true };
const undelivered = { type: 'stopped', delivered: false };

/** A rig on which M1 is known to be turning, with the record of writes cleared. */
async function turning(replyTo) {
  const rig = channelRig();
  rig.answerWith(() => 'OK');
  rig.feed({ M1: 60, M2: 30 }, { M2: 0 });
  await rig.clock.advance(0);
  rig.writes.length = 0;
  rig.answerWith(replyTo);
  return rig;
}

describe('stop', () => {
  it('sends STOP, then a zero for each motor left running', async () => {
    const rig = await turning(() => 'OK');
    expect(rig.channel.mayBeMoving()).toBe(true);
    expect(await rig.channel.stop()).toBe(true);
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['STOP', 'D,M1,0']);
    expect(rig.events).toEqual([delivered]);
    expect(rig.ended).toBe(1);
    expect(rig.channel.mayBeMoving()).toBe(false);
  });

  it('gives up after three tries 300 ms apart', async () => {
    const rig = await turning(() => null);
    const stopped = rig.channel.stop();
    await rig.clock.advance(299);
    expect(rig.lines()).toEqual(['STOP', 'D,M1,0']);
    await rig.clock.advance(601);
    expect(await stopped).toBe(false);
    expect(rig.lines()).toEqual(['STOP', 'D,M1,0', 'STOP', 'STOP']);
    expect(rig.events).toEqual([undelivered]);
    expect(rig.channel.mayBeMoving()).toBe(true);
  });

  it.each([
    ['lost', null],
    ['refused', 'ERR,COMMAND'],
  ])('tries again when STOP is %s, though its zero is answered', async (_, firstReply) => {
    const replies = [firstReply, 'OK', 'OK'];
    const rig = await turning(() => replies.shift());
    rig.channel.stop();
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['STOP', 'D,M1,0', 'STOP']);
    expect(rig.events.at(-1)).toEqual(delivered);
  });

  it('does not take a late OK, or a late handshake, for its answer', async () => {
    const rig = channelRig();
    rig.feed({ S1: 10, S2: 20 });
    rig.channel.stop();
    await rig.clock.advance(400);
    rig.reply('OK', 'OK', 'OK,E301,1.0');
    await rig.clock.advance(5000);
    expect(rig.events).toEqual([undelivered]);
  });

  it('is delivered however many earlier replies were lost', async () => {
    const rig = channelRig();
    rig.feed(...servoWrites(500));
    await rig.clock.advance(2000);
    rig.answerWith(() => 'OK');
    rig.channel.stop();
    await rig.clock.advance(5000);
    expect(rig.events).toEqual([delivered]);
  });

  it('does not retry a rejected speed after STOP', async () => {
    const rig = channelRig();
    rig.onWrite = () => Promise.reject(new Error('busy'));
    rig.feed({ M1: 60 });
    rig.answerWith(() => 'OK');
    rig.channel.stop();
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['D,M1,60', 'STOP', 'D,M1,0']);
  });

  it('sends STOP on each tap, and gives overlapping taps one outcome', async () => {
    const rig = channelRig();
    const first = rig.channel.stop();
    await rig.clock.advance(10);
    const second = rig.channel.stop();
    rig.reply('OK', 'OK');
    expect([await first, await second]).toEqual([true, true]);
    expect(rig.lines()).toEqual(['STOP', 'STOP']);
    expect(rig.events).toEqual([delivered]);
  });
});

describe('a motion started while a stop is pending', () => {
  it('follows STOP and its zeros, and is not taken for stopped by their answer', async () => {
    const rig = await turning(() => 'OK');
    rig.channel.stop();
    rig.feed({ M1: 40 });
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['STOP', 'D,M1,0', 'D,M1,40']);
    expect(rig.channel.mayBeMoving()).toBe(true);
  });

  it('is not hit by a retry', async () => {
    const rig = await turning((line) => (line === 'D,M1,40' ? 'OK' : null));
    rig.channel.stop();
    rig.feed({ M1: 40 });
    await rig.clock.advance(5000);
    expect(rig.lines()).toEqual(['STOP', 'D,M1,0', 'D,M1,40']);
    expect(rig.ended).toBe(1);
  });
});
