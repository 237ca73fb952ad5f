import { wait } from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  angleOf,
  control,
  enter,
  nudge,
  openWithRobot,
  press,
  sentTo,
  sliderFor,
  speedOf,
  type,
} from './student';

const rover = project(
  [motor('S1'), motor('M1')],
  [
    [1000, { S1: 50, M1: 60 }],
    [1000, { S1: 110, M1: 60 }],
  ],
);

/** Returns the robot, and a way to wait for the angle at which its servo comes to rest. */
async function follow() {
  const robot = await openWithRobot(rover);
  await press(en.editor.follow);
  async function restsAt() {
    await wait(1000);
    return sentTo('S1', robot).at(-1);
  }
  expect(await restsAt()).toBe(90);
  return { robot, restsAt };
}

test('is off at first', async () => {
  const robot = await openWithRobot(rover);
  await press('frame-card');
  await nudge(sliderFor(angleOf('S1')), 'increment');
  await wait(500);
  expect(sentTo('S1', robot)).toEqual([]);
});

test('stays on from frame to frame, through Save and Undo, and moves servos only', async () => {
  const { robot, restsAt } = await follow();
  await press('frame-card');
  expect(await restsAt()).toBe(50);
  await press('next-frame');
  expect(await restsAt()).toBe(110);

  await nudge(sliderFor(angleOf('S1')), 'increment');
  await nudge(sliderFor(speedOf('M1')), 'increment');
  await press(en.common.save);
  expect(await restsAt()).toBe(111);
  await press('undo');
  expect(await restsAt()).toBe(110);
  expect(sentTo('M1', robot)).toEqual([]);
});

test('is never sent text that was typed and then discarded', async () => {
  const { robot, restsAt } = await follow();
  await press('frame-card');
  type(angleOf('S1'), '170');
  await press(en.common.cancel);
  expect(await restsAt()).toBe(50);
  await press(en.draft.discard);
  expect(await restsAt()).toBe(50);
  expect(Math.max(...sentTo('S1', robot))).toBe(90);
});

test('goes back from an angle that was entered and then discarded', async () => {
  const { restsAt } = await follow();
  await press('frame-card');
  enter(angleOf('S1'), '170');
  expect(await restsAt()).toBe(170);
  await press(en.common.cancel, en.draft.discard);
  expect(await restsAt()).toBe(50);
});

test('takes over again after Test frame, and after an edit has ended Play', async () => {
  const { restsAt } = await follow();
  await press('frame-card', en.frame.test, en.common.save, 'play');
  await wait(300);
  await press('add-frame');
  expect(control(en.editor.follow)).toBeChecked();
  expect(await restsAt()).toBe(110);
});

test.each([['emergency-stop'], ['stop'], [en.common.back, 'project-card']])(
  'is switched off by "%s"',
  async (...steps) => {
    const { restsAt } = await follow();
    await press(...steps);
    expect(control(en.editor.follow)).not.toBeChecked();
    await press('frame-card');
    expect(await restsAt()).toBe(90);
  },
);
