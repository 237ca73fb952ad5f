import { happen, on, pressAndroidBack, setAppState, setSystemLanguages, wait } from './device';
import { fireEvent, screen } from 'expo-router/testing-library';
import { en, zhHans } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  angleOf,
  control,
  durationClampedTo,
  enter,
  fieldText,
  frameSeconds,
  labelsOf,
  openProject,
  openSheet,
  press,
  say,
  sees,
  seesNo,
  speedOf,
  type,
} from './student';

async function open(opener) {
  const frames = [20, 90, 170].map((S1) => [1000, { S1, M1: 60 }]);
  await openProject(project([motor('S1'), motor('M1')], frames));
  await press(opener);
}

describe('typed numbers', () => {
  test('are read when editing ends, never per keystroke', async () => {
    await open('frame-card');
    type(en.frame.duration, '5');
    expect(fieldText(en.frame.duration)).toBe('5');
    expect(screen.queryByRole('alert')).toBeNull();

    type(en.frame.duration, '530');
    fireEvent(control(en.frame.duration), 'blur');
    expect(fieldText(en.frame.duration)).toBe('550');
    sees('Duration: This goes in steps of 50 ms, so it is now 550 ms.');
  });

  test('may be full-width, and unreadable text keeps the old value', async () => {
    await open('frame-card');
    enter(angleOf('S1'), '１２０');
    enter(speedOf('M1'), '−40 %');
    expect([angleOf('S1'), speedOf('M1')].map(fieldText)).toEqual(['120', '-40']);

    enter(angleOf('S1'), 'lots');
    expect(fieldText(angleOf('S1'))).toBe('120');
    sees(`S1 angle: ${say(en.field.unreadable, { value: '120°' })}`);
  });

  test('still show a clamp that pressing Save made', async () => {
    await open('frame-card');
    type(en.frame.duration, '50');
    await press(en.common.save);
    expect(frameSeconds()).toEqual([0.1, 1, 1]);
    sees(durationClampedTo(100));
  });

  test.each([en.field.more, en.field.less])('show a clamp that "%s" made', async (stepper) => {
    await open('frame-card');
    type(en.frame.duration, '99999');
    await press(say(stepper, { label: en.frame.duration }));
    expect(fieldText(en.frame.duration)).toBe('10000');
    sees(durationClampedTo(10_000));

    await press(say(en.field.less, { label: en.frame.duration }));
    seesNo(durationClampedTo(10_000));
  });
});

test('a stepper steps once on a tap, and repeats only while held', async () => {
  await open('frame-card');
  const more = say(en.field.more, { label: angleOf('S1') });
  const angle = () => Number(fieldText(angleOf('S1')));
  await press(more);
  expect(angle()).toBe(21);

  await happen(() => fireEvent(control(more), 'pressIn'));
  for (let tick = 0; tick < 7; tick++) await wait(100);
  await happen(() => fireEvent(control(more), 'pressOut'));
  const released = angle();
  expect(released).toBeGreaterThan(23);
  await press(more);
  await wait(500);
  expect(angle()).toBe(released);
});

test('Hold previous shows the speed before, and setting a speed ends it', async () => {
  await open('frame-card');
  const hold = say(en.frame.holdFor, { label: 'M1' });
  await press(hold);
  expect(fieldText(speedOf('M1'))).toBe('0');
  enter(speedOf('M1'), '30');
  expect(control(hold)).not.toBeChecked();
});

describe('the limits of a servo', () => {
  test('block Save until the smallest is less than the largest', async () => {
    await open('motor-tile');
    enter(en.motor.minAngle, '100');
    type(en.motor.maxAngle, '100');
    await press(en.common.save);
    expect(openSheet()).toBe(en.motor.edit);
    sees(say(en.draft.refused, { fault: en.motor.badLimits }));

    type(en.motor.maxAngle, '101');
    await press(en.common.save);
    expect(openSheet()).toBeUndefined();
  });

  test('say in how many frames narrowing them changes the angle', async () => {
    await open('motor-tile');
    enter(en.motor.minAngle, '30');
    type(en.motor.maxAngle, '100');
    sees(say(en.motor.clampedFrames_one, { count: 1 }));
    await press(en.common.save);
    sees(say(en.motor.clampedFrames_other, { count: 2 }));
    const [first, , last] = labelsOf('frame-card');
    expect([first, last].map((label) => label.match(/\d+°/)[0])).toEqual(['30°', '100°']);
  });
});

describe('a changed draft', () => {
  const tapBackdrop = () =>
    press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

  async function expectKeptThrough(leave) {
    await open('frame-card');
    await leave();
    expect(openSheet()).toBeUndefined();

    await press('frame-card');
    type(en.frame.duration, '2000');
    await leave();
    sees(en.draft.question);
    await press(en.draft.keep, en.common.save);
    expect(frameSeconds()).toEqual([2, 1, 1]);
  }

  test('survives a tap on the backdrop', () => expectKeptThrough(tapBackdrop));
  test('survives Close', () => expectKeptThrough(() => press(en.common.close)));
  on('android')("survives Android's Back", () => expectKeptThrough(pressAndroidBack));

  test('goes only when the student says Discard', async () => {
    await open('motor-tile');
    type(en.motor.label, 'Claw');
    await press(en.common.cancel, en.draft.discard);
    expect(openSheet()).toBeUndefined();
    seesNo('Claw');
    expect(control('undo')).toBeDisabled();
  });

  test('survives a lost link', async () => {
    const { robot } = await openProject(project([motor('S1')], [[1000]]));
    await press('connect', 'device-row', 'frame-card');
    type(en.frame.note, 'Wave');
    await happen(() => robot.drop());
    sees('Robot disconnected');
    expect(fieldText(en.frame.note)).toBe('Wave');
  });
});

describe('the notice that Undo brings a motor back', () => {
  const notice = say(en.motor.removed, { label: 'S1' });

  beforeEach(async () => {
    await open('motor-tile');
    await press(en.motor.remove);
  });

  test('stays for as long as that is so', async () => {
    await wait(60_000);
    sees(notice);
  });

  test.each(['undo', 'add-frame', en.common.back])('goes with "%s"', async (name) => {
    await press(name);
    seesNo(notice);
  });

  test('follows the language', async () => {
    setSystemLanguages(['zh-CN']);
    await setAppState('active');
    sees(say(zhHans.motor.removed, { label: 'S1' }));
  });
});
