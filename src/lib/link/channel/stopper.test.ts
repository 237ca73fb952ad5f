import { describe, expect, it } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { countFaults } from '../../../../bench/link/faults';
import { LINKS } from '../../../../bench/link/linkModel';
import { projectFor, WORKLOADS } from '../../../../bench/link/workloads';
import { playbackRig, timeline } from '../../../../tests/support/playbackRig';
import { motor } from '../../../../tests/support/projects';

const drive = timeline(
  [motor('M1'), motor('M2')],
  [
    [100, { M1: 60, M2: 30 }],
    [10_000, { M1: 'hold' }],
  ],
);

/** M1 is turning and M2 has stopped. From now on the board answers by `answer`. */
async function driving(answer = (line, run) => run(line), options = {}) {
  let current = (line, run) => run(line);
  const rig = await playbackRig({ ...options, answer: (line, run) => current(line, run) });
  rig.player.play(drive, { loop: false });
  await rig.clock.advance(500);
  rig.forgetLines();
  current = answer;
  return { ...rig, stop: (manner?) => rig.connection.channel().stop(manner) };
}

describe('Stop', () => {
  it('sends STOP, a zero for each motor left running, and STOP again', async () => {
    const rig = await driving();
    const stopped = rig.stop();
    await rig.clock.advance(5000);
    expect([await stopped, rig.lines()]).toEqual([true, ['STOP', 'D,M1,0', 'STOP']]);
    expect(rig.player.mayBeMoving()).toBe(false);
  });

  it('is not undone by a zero that arrives as a speed', async () => {
    const rig = await driving((line, run) => run(line.replace(',0', ',8')));
    rig.stop();
    await rig.clock.advance(5000);
    expect(rig.board.turning()).toEqual([]);
  });

  it('says to switch the robot off after three tries 300 ms apart', async () => {
    const rig = await driving(() => null);
    const stopped = rig.stop();
    await rig.clock.advance(899);
    expect(rig.alerts()).toEqual([]);
    await rig.clock.advance(1);
    expect([await stopped, rig.alerts()]).toEqual([false, ['switchOff']]);
    await rig.clock.advance(60_000);
    const tries = rig.board.arrivals.filter(({ line }) => line === 'STOP');
    expect(tries.map(({ atMs }) => atMs)).toEqual([500, 800, 1100]);
  });

  it.each([120, 250, 500])('says so to a student who taps it every %i ms', async (everyMs) => {
    const rig = await driving(() => null);
    for (let atMs = 0; atMs < 1000; atMs += everyMs) {
      rig.stop();
      await rig.clock.advance(everyMs);
    }
    expect(rig.alerts()).toEqual(['switchOff']);
  });

  it('gives up on a robot that always refuses STOP', async () => {
    const rig = await driving((line, run) => (line === 'STOP' ? 'ERR,1' : run(line)));
    rig.stop();
    await rig.clock.advance(5000);
    expect([rig.alerts(), rig.board.turning(), rig.clock.pendingTimers()]).toEqual([
      ['switchOff'],
      [],
      0,
    ]);
  });

  it.each([400, 1200, 6000])(
    'does not take an OK that is %i ms late for its answer',
    async (lateMs) => {
      const rig = await driving((line, run) => (/^(STOP|D,M1,0)$/.test(line) ? null : run(line)));
      rig.board.blockUntil(1000 + lateMs);
      await rig.clock.advance(450 + lateMs);
      const stopped = rig.stop();
      await rig.clock.advance(60_000);
      expect([await stopped, rig.alerts()]).toEqual([false, ['switchOff']]);
    },
  );

  it('does not trust an OK to a STOP that ran into the line before it', async () => {
    const rig = await driving(undefined, { lenient: true });
    const { write } = rig.link;
    rig.link.write = (text) => write(text === 'D,M1,60\n' ? text.trim() : text);
    await rig.clock.advance(600);
    rig.stop();
    await rig.clock.advance(2000);
    expect(rig.board.arrivals[0].line).toBe('D,M1,60STOP');
    expect([rig.board.turning(), rig.alertsEver()]).toEqual([[], []]);
  });

  it.each([false, true])(
    'waits for one line at most at 300 ms a line (replies first: %s)',
    async (repliesFirst) => {
      const rig = await playbackRig({ link: LINKS.unacknowledged, lineMs: 300, repliesFirst });
      rig.player.play(timelineOf(projectFor(WORKLOADS.full, 1)), { loop: true });
      await rig.clock.advance(7000);
      expect(rig.board.turning()).not.toEqual([]);
      rig.player.stop();
      await rig.clock.advance(650);
      expect(rig.board.turning()).toEqual([]);
      await rig.clock.advance(10_000);
      expect(rig.alertsEver()).toEqual([]);
    },
  );

  it('is not heaped on a robot that answered the handshake quickly but is slow', async () => {
    const slow = { link: LINKS.fast, lineMs: 700, repliesFirst: true };
    const rig = await playbackRig({ ...slow, connectingMs: 4500 });
    expect([rig.player.mayBeMoving(), rig.alertsEver()]).toEqual([false, []]);
  });

  it('sends STOP on each tap, and gives overlapping taps one outcome', async () => {
    const rig = await playbackRig({ link: LINKS.slow });
    const stops = [rig.connection.channel().stop(), rig.connection.channel().stop()];
    await rig.clock.advance(1000);
    expect([await Promise.all(stops), rig.lines()]).toEqual([
      [true, true],
      ['STOP', 'STOP'],
    ]);
  });

  it('is seen through before a new motion starts, so no retry hits that', async () => {
    let lost = 2;
    const rig = await driving((line, run) => (line === 'STOP' && lost-- > 0 ? null : run(line)));
    rig.stop();
    rig.player.tryMotor(motor('M3'));
    await rig.clock.advance(5000);
    expect(rig.lines().slice(-4)).toEqual(['STOP', 'D,M3,50', 'D,M3,0', 'STOP']);
    const [start, end] = rig.arrivalsFor('M3');
    expect(end.atMs - start.atMs).toBe(400);
  });
});

describe('with no time to wait', () => {
  it('a rejected STOP is written again', async () => {
    const rig = await driving();
    rig.rejectWrites(5);
    rig.stop();
    await rig.clock.advance(0);
    expect([rig.board.turning(), rig.player.mayBeMoving()]).toEqual([[], false]);
  });

  it('STOP cuts short the pause after another line’s rejection', async () => {
    const rig = await driving();
    rig.rejectWrites(1);
    await rig.clock.advance(510);
    rig.stop();
    await rig.clock.advance(0);
    expect([rig.board.turning(), rig.lines()[0]]).toEqual([[], 'STOP']);
    await rig.clock.advance(5000);
    expect(rig.lines()).not.toContain('D,M1,60');
  });

  it('a hurried stop makes its three tries at once', async () => {
    let lost = 2;
    const rig = await driving((line, run) => (lost-- > 0 ? null : run(line)));
    rig.stop({ hurried: true });
    await rig.clock.advance(0);
    expect([rig.board.turning(), rig.lines().slice(0, 3)]).toEqual([[], ['STOP', 'STOP', 'STOP']]);
  });
});

it('no mix of faults leaves a wheel turning, or a false warning up', async () => {
  expect(await countFaults(1, 300)).toMatchObject({
    turning: 0,
    lastingFalseWarnings: 0,
    causeless: 0,
  });
});
