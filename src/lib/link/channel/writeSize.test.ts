import { expect, it } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS, ONE_LINE_LINK } from '../../../../bench/link/linkModel';
import { projectFor, WORKLOADS } from '../../../../bench/link/workloads';
import { playbackRig, timeline } from '../../../../tests/support/playbackRig';
import { motor } from '../../../../tests/support/projects';

const full = timelineOf(projectFor(WORKLOADS.full, 1));
const motorLinesPerWrite = (rig) =>
  rig
    .writes()
    .map((text) => text.match(/^[SD],/gm)?.length ?? '')
    .join('');

it('a healthy robot gets two lines a write, within 20 bytes', async () => {
  const rig = await playbackRig({ link: LINKS.typical });
  await rig.playToEnd(full);
  expect(motorLinesPerWrite(rig)).toMatch(/^2{100}/);
  expect(Math.max(...rig.writes().map((text) => text.length))).toBeLessThanOrEqual(20);
});

it('a half-duplex robot hears every line, even if Play comes straight after the handshake', async () => {
  const rig = await playbackRig({ link: ONE_LINE_LINK, connectingMs: 90 });
  await rig.playToEnd(timeline([motor('M1'), motor('M2')], [[1000, { M1: 60, M2: 60 }]]));
  expect([rig.values('M1'), rig.values('M2')]).toEqual([
    [60, 0],
    [60, 0],
  ]);
  expect([motorLinesPerWrite(rig), rig.alertsEver()]).toEqual(['1111', []]);
});

/** Plays once, and gives the lines that the robot misread. */
async function misreadLines(rig) {
  rig.forgetLines();
  await rig.playToEnd(full);
  const written = new Set(['HELLO', ...rig.lines()]);
  return rig.board.arrivals.filter(({ line }) => !written.has(line));
}

it('a robot whose pause lets a second HELLO through, but no motor line, fails the trial', async () => {
  const rig = await playbackRig({ link: ONE_LINE_LINK, lineMs: 8 });
  expect(await misreadLines(rig)).toEqual([]);
});

it('a robot that passes the trial but keeps losing lines stays at one', async () => {
  const rig = await playbackRig({ link: ONE_LINE_LINK, lineMs: 30 });
  const plays = [];
  while (plays.length < 8) plays.push(await misreadLines(rig));
  expect(plays[0]).not.toEqual([]);
  expect(plays.slice(3).flat()).toEqual([]);
});

it('a slow robot gets one line at a time', async () => {
  const rig = await playbackRig({ link: LINKS.typical, lineMs: 300 });
  await rig.playToEnd(full);
  expect(motorLinesPerWrite(rig)).toMatch(/^1+$/);
});

it('a lost line brings it back to one, until the robot has shown again that it takes two', async () => {
  let lines = 0;
  const answer = (line, run) => (++lines === 40 ? null : run(line));
  const rig = await playbackRig({ link: LINKS.typical, answer });
  await rig.playToEnd(full);
  expect(motorLinesPerWrite(rig)).toMatch(/^2+1{8}2{50}/);
});

it('spells of a crowded radio do not keep a healthy robot at one', async () => {
  let stallMs = 0;
  const rig = await playbackRig({ link: LINKS.typical, stallMs: () => stallMs });
  rig.player.play(full, { loop: true });
  for (let spell = 0; spell < 3; spell++) {
    stallMs = 250;
    await rig.clock.advance(2000);
    stallMs = 0;
    rig.forgetLines();
    for (let s = 0; s < 20 && !motorLinesPerWrite(rig).includes('2'); s++) {
      await rig.clock.advance(1000);
    }
    expect(motorLinesPerWrite(rig)).toMatch(/^1+2/);
  }
});
