import { forceQuitAndReopen, happen, launch, wait } from './device';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { en, zhHans } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  angleOf,
  connect,
  control,
  dragAlong,
  durationClampedTo,
  enter,
  fieldText,
  frameSeconds,
  labelsOf,
  middleOfCard,
  openFrame,
  openProject,
  openWithRobot,
  press,
  say,
  sees,
  seesNo,
  sentTo,
  speedOf,
  status,
  statusFor,
  textOf,
  type,
  wordsOnScreen,
} from './student';

async function createProject(name) {
  await press('New project');
  type(en.projects.name, name);
  await press(en.projects.create);
}

async function addMotor(kind, port, label) {
  await press('add-motor', kind, port);
  type(en.motor.label, label);
  await press(en.common.save);
}

/** From a fresh install: home 90, frame 1 at 180 and 1000 ms, smoothing 100 ms. */
async function buildSweep() {
  const phone = await launch();
  await press(en.settings.title, say(en.amount.milliseconds, { amount: 100 }), en.common.back);
  await createProject('Arm');
  await addMotor(en.motor.servo, 'S1', 'Elbow');
  await press('add-frame', 'frame-card');
  enter(en.frame.duration, '1000');
  enter(angleOf('Elbow'), '180');
  await press(en.common.save);
  return connect(phone);
}

async function playToTheEnd() {
  await press('play');
  await wait(2000);
}

test('1. First launch', async () => {
  await launch();
  sees('No projects yet');
  expect(screen.getByRole('button', { name: 'New project' })).toBeEnabled();
});

test('2. Create and list', async () => {
  await launch();
  await createProject('Arm');
  expect(screen.getByRole('heading', { name: 'Arm' })).toBeOnTheScreen();
  expect(control('add-motor')).toBeEnabled();
  expect([...labelsOf('motor-tile'), ...labelsOf('frame-card')]).toEqual([]);

  await press(en.common.back);
  expect(labelsOf('project-card')).toEqual([expect.stringMatching(/^Arm, 0 motors, 0 frames, /)]);
});

test('3. Unique ports', async () => {
  await openProject(project([motor('S1')]));
  await press('add-motor', en.motor.servo);
  expect(screen.queryByRole('radio', { name: 'S1' })).toBeNull();
  expect(screen.getByRole('radio', { name: 'S2' })).toBeChecked();
});

test('4. Duration bounds', async () => {
  await openProject(project([motor('S1')], [[1000]]));
  await openFrame(1);
  enter(en.frame.duration, '50');
  expect(fieldText(en.frame.duration)).toBe('100');
  sees(durationClampedTo(100));

  await press(en.common.save);
  expect(frameSeconds()).toEqual([0.1]);
});

test('5. Servo interpolation', async () => {
  const robot = await buildSweep();
  await playToTheEnd();
  const angles = [99, 108, 117, 126, 135, 144, 153, 162, 171, 180];
  expect(robot.lines).toEqual(angles.map((angle) => `S,S1,${angle}`));
});

test('6. Reversed servo', async () => {
  const robot = await buildSweep();
  await playToTheEnd();
  expect(robot.lines.at(-1)).toBe('S,S1,180');

  await press('motor-tile', en.motor.reverse, en.common.save);
  await playToTheEnd();
  expect(robot.lines.at(-1)).toBe('S,S1,0');
});

test('7. End of timeline', async () => {
  const robot = await openWithRobot(project([]));
  await addMotor(en.motor.dc, 'M1', 'Wheel');
  await press('add-frame', 'frame-card');
  enter(speedOf('Wheel'), '60');
  await press(en.common.save);
  expect(control('loop')).not.toBeChecked();

  await playToTheEnd();
  expect(sentTo('M1', robot)).toEqual([60, 0]);
});

test('8. Permission denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const phone = await openProject(project([]));
  phone.setPermission(false);
  await press('connect');
  sees(en.problem.permissionDenied.text);
  expect(openSettings).not.toHaveBeenCalled();

  await press(en.connect.openSettings);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('9. Wrong device', async () => {
  const { robot } = await openProject(project([]));
  robot.silent = true;
  await press('connect', 'device-row');
  await wait(2999);
  expect(status()).toBe(statusFor('connecting'));

  await wait(1);
  sees('This device is not a supported robot.');
  expect(status()).toBe(statusFor('idle'));
  expect(robot.isConnected()).toBe(false);
});

test('10. Connection drop', async () => {
  const robot = await openWithRobot(project([motor('S1')], [[5000, { S1: 180 }]]));
  await press('play');
  await wait(500);
  sees(en.nextStep.playing);
  seesNo('Robot disconnected');

  robot.lines.length = 0;
  await happen(() => robot.drop());
  sees('Robot disconnected');
  await wait(2000);
  seesNo(en.nextStep.playing);
  expect(textOf('elapsed')).toBe('0.50');
  expect(new Set(robot.lines)).toEqual(new Set(['HELLO', 'STOP']));
});

test('11. Language', async () => {
  const englishOnScreen = () => wordsOnScreen().filter((text) => /[a-z]{2}/.test(text));
  const untypedEnglish = () =>
    englishOnScreen().filter((text) => /[a-z]{2}/.test(text.replace('Arm', '')));
  await launch({ projects: [project([motor('S1'), motor('M1')], [[1000, { S1: 180 }]])] });
  await press(en.settings.title, LANGUAGE_NAMES['zh-Hans']);
  sees(zhHans.settings.smoothing);
  expect(new Set(englishOnScreen())).toEqual(new Set([LANGUAGE_NAMES.en]));

  const { back, cancel } = zhHans.common;
  for (const step of [
    back,
    'project-card',
    'motor-tile',
    cancel,
    'frame-card',
    cancel,
    'connect',
  ]) {
    await press(step);
    expect(untypedEnglish().filter((text) => !text.includes('E3-Robot'))).toEqual([]);
  }
  await press(back, back);
  sees(zhHans.projects.new);
  sees('Arm');
});

test('12. Persistence', async () => {
  await openProject(project([motor('S1')], [[1000], [2000], [3000]]));
  await dragAlong('card-drag', [middleOfCard(1), middleOfCard(2), middleOfCard(3)]);
  expect(frameSeconds()).toEqual([2, 3, 1]);

  await forceQuitAndReopen();
  await press('project-card');
  expect(frameSeconds()).toEqual([2, 3, 1]);
});
