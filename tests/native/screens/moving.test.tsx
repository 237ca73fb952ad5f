import { wait } from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  angleOf,
  control,
  enter,
  labelsOf,
  openFrame,
  openFrameMenu,
  openProject,
  openSheet,
  openWithRobot,
  press,
  say,
  sees,
  sentTo,
  textOf,
  type,
} from './student';

const openRover = () =>
  openWithRobot(
    project(
      [motor('S1'), motor('M1')],
      [
        [200, { S1: 50, M1: 60 }],
        [200, { S1: 110, M1: 'hold' }],
      ],
    ),
    { settings: { smoothingMs: 100 } },
  );

test('Test frame sends the draft once, even an angle that is still being typed', async () => {
  const robot = await openRover();
  await openFrame(2);
  type(angleOf('S1'), '70');
  await press(en.frame.test);
  expect(robot.lines.toSorted()).toEqual(['D,M1,60', 'S,S1,70']);
  expect(control(en.common.stop)).toBeEnabled();

  await wait(500);
  expect([sentTo('S1', robot), sentTo('M1', robot)]).toEqual([[70], [60, 0]]);
  expect(control(en.frame.test)).toBeEnabled();
});

test('Play from here blends from the frame before, with a held speed resolved', async () => {
  const robot = await openRover();
  await openFrameMenu(2);
  await press(en.frame.playFromHere);
  expect(openSheet()).toBeUndefined();
  await wait(500);
  expect(sentTo('S1', robot)).toEqual([80, 110]);
  expect(sentTo('M1', robot)).toEqual([60, 0]);
});

test('Go to start glides home from the last angle, and rewinds the playhead', async () => {
  const robot = await openRover();
  await press('play');
  await wait(500);
  expect(labelsOf('motor-tile')[0]).toContain('110°');
  robot.lines.length = 0;

  await press(en.editor.goToStart);
  await wait(1500);
  expect(sentTo('S1', robot)).toEqual([108, 106, 104, 102, 100, 98, 96, 94, 92, 90]);
  expect(textOf('elapsed')).toBe('0.00');
  expect(labelsOf('motor-tile')[0]).toContain('90°');
});

test('Try this motor moves the port and limits of the draft, before any Save', async () => {
  const robot = await openRover();
  await press('motor-tile', 'S5');
  enter(en.motor.minAngle, '85');
  enter(en.motor.maxAngle, '95');
  await press(en.motor.try);
  await wait(3000);

  expect(sentTo('S1', robot)).toEqual([]);
  const angles = sentTo('S5', robot);
  expect(new Set(angles).size).toBeGreaterThan(1);
  expect(angles.filter((angle) => angle < 85 || angle > 95)).toEqual([]);
});

test.each([
  [en.frame.test, 'frame-card'],
  [en.motor.try, 'motor-tile'],
])('closing its sheet stops "%s"', async (motion, opener) => {
  const robot = await openRover();
  await press(opener, motion);
  await wait(150);
  robot.lines.length = 0;
  await press(en.common.close);
  await wait(2000);
  expect(new Set(robot.lines.filter((line) => line !== 'D,M1,0'))).toEqual(new Set(['STOP']));
});

test('with no robot, each way to move one is disabled and says why', async () => {
  await openProject(project([motor('S1')], [[1000]]));
  const ways = [
    ['frame-card', en.frame.test, en.frame.testNeedsRobot],
    ['motor-tile', en.motor.try, en.motor.tryNeedsRobot],
    [say(en.frame.menu, { number: 1 }), en.frame.playFromHere, en.nextStep.needsRobot],
  ];
  for (const [opener, name, reason] of ways) {
    await press(opener);
    expect(control(name)).toBeDisabled();
    sees(reason);
    await press(en.common.close);
  }
});
