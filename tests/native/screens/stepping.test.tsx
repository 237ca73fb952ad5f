import { wait } from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  angleOf,
  control,
  durationClampedTo,
  fieldText,
  frameSeconds,
  openFrame,
  openProject,
  openSheet,
  openWithRobot,
  press,
  say,
  sees,
  seesNo,
  sentTo,
  speedOf,
  type,
} from './student';

const rover = project(
  [motor('S1', { homeAngle: 70 }), motor('M1')],
  [
    [1000, { S1: 20, M1: 60 }],
    [2000, { S1: 170, M1: 'hold' }],
  ],
);

const shown = () => [en.frame.duration, angleOf('S1'), speedOf('M1')].map(fieldText);

async function open(number) {
  await openProject(rover);
  await openFrame(number);
}

test('an arrow saves, even text that is still being typed, and moves on in place', async () => {
  await open(1);
  const field = control(angleOf('S1'));
  expect(control(en.frame.previous)).toBeDisabled();
  type(angleOf('S1'), '45');
  await press('next-frame');
  sees('Frame 2 of 2');
  expect(shown()).toEqual(['2000', '170', '60']);
  expect(control(angleOf('S1'))).toBe(field);

  await press(en.frame.previous);
  expect(shown()).toEqual(['1000', '45', '60']);
});

test('the last arrow adds a copy, and Cancel drops only what came after it', async () => {
  await open(2);
  type(en.frame.duration, '500');
  await press('next-frame');
  sees('Frame 3 of 3');
  type(en.frame.duration, '700');
  await press(en.common.cancel, en.draft.discard);
  expect(frameSeconds()).toEqual([1, 0.5, 0.5]);
});

test('looking through the frames makes no undo step', async () => {
  await open(1);
  await press('next-frame', en.frame.previous, en.common.save);
  expect(control('undo')).toBeDisabled();
});

test('a clamp that an arrow made is shown in the next frame, and names its own', async () => {
  await open(1);
  type(en.frame.duration, '20000');
  await press('next-frame');
  const warning = durationClampedTo(10_000, 'Duration in frame 1');
  sees(warning);
  await press('next-frame');
  seesNo(warning);
});

test('a frame that cannot be saved is not left', async () => {
  await open(1);
  type(en.frame.note, 'x'.repeat(61));
  await press('next-frame');
  expect(openSheet()).toBe(say(en.frame.title, { number: 1 }));
  sees(/^Not saved. Note: /);
});

test('moving on ends a test', async () => {
  const robot = await openWithRobot(rover);
  await press('frame-card', en.frame.test, 'next-frame');
  await wait(100);
  expect(sentTo('M1', robot)).toEqual([60, 0]);
});

test('Home pose puts servos at home and stops wheels', async () => {
  await open(2);
  await press(en.frame.homePose);
  expect(shown()).toEqual(['2000', '70', '0']);
});
