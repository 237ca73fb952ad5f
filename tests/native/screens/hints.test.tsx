import { wait } from './device';
import { delay } from 'es-toolkit';
import { en } from '@/i18n/strings';
import { PORTS } from '@/lib/kit';
import { motor, project } from '../../support/projects';
import { openWithRobot, press, sentTo, textOf } from './student';

const { leadingIn, missingTurns, play, playing } = en.nextStep;

test('the hint says that the robot is going to the start, for as long as it is', async () => {
  const robot = await openWithRobot(project([motor('S1')], [[3000, { S1: 180 }]]));
  await press('play');
  await wait(100);
  expect(textOf('hint')).toBe(playing);
  await wait(3500);
  robot.lines.length = 0;

  await press('play');
  await wait(100);
  expect([textOf('hint'), textOf('elapsed')]).toEqual([leadingIn, '0.00']);
  await wait(2000);
  expect(Math.min(...sentTo('S1', robot))).toBe(90);
  expect(textOf('hint')).toBe(playing);
});

describe('the note that Bluetooth is too slow', () => {
  const allAt = (angle) => Object.fromEntries(PORTS.servo.map((port) => [port, angle]));
  const waves = Array.from({ length: 20 }, (_, index) => [100, allAt(index % 2 ? 75 : 105)]);

  /** Eight servos wave for two seconds and then rest for ten. */
  async function playWaves(writeMs) {
    const servos = PORTS.servo.map((port) => motor(port));
    const robot = await openWithRobot(project(servos, [...waves, [10_000, allAt(75)]]));
    robot.onWrite = (text) => delay(writeMs).then(() => robot.receive(text));
    await press('play');
  }

  async function hintsFor(ms) {
    const hints = [textOf('hint')];
    for (let waited = 0; waited < ms; waited += 250) {
      await wait(250);
      if (textOf('hint') !== hints.at(-1)) hints.push(textOf('hint'));
    }
    return hints;
  }

  test('comes when turning points are given up, and goes when no more are', async () => {
    await playWaves(60);
    expect(await hintsFor(8000)).toEqual([playing, missingTurns, playing]);
  });

  test('goes with Stop', async () => {
    await playWaves(60);
    expect(await hintsFor(1750)).toEqual([playing, missingTurns]);
    await press('stop');
    expect(textOf('hint')).toBe(play);
  });

  test('never comes on a link that keeps up', async () => {
    await playWaves(1);
    expect(await hintsFor(3000)).toEqual([playing]);
  });
});
