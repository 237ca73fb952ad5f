import { PHONE, wait } from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import { knobOf, turnKnob } from './knobs';
import {
  control,
  dragAlong,
  labelsOf,
  middleOfCard,
  nudge,
  openProject,
  openSheet,
  openWithRobot,
  press,
  say,
  sees,
  seesNo,
  textOf,
} from './student';

const arm = (frames = 4) =>
  project([motor('S1', { maxAngle: 150 }), motor('M1')], Array(frames).fill([1000]));
const changes = () => labelsOf('frame-card').map((label) => label.split(', ').slice(2).join());
const FAR_LEFT = [-300, 300];
const FAR_RIGHT = [300, 0];

test('a knob poses the frame under the playhead, within its limits, as one undo step', async () => {
  await openProject(arm());
  await dragAlong('scrub', [middleOfCard(2)]);
  await turnKnob('S1', [20, 0], [60, 0], FAR_RIGHT);
  expect(changes()).toEqual(['', 'S1 150°', 'S1 90°', '']);
  expect(textOf('elapsed')).toBe('2.00');
  sees(say(en.editor.posed, { label: 'S1', value: '150°', number: 2 }));

  await press('undo');
  expect(changes()).toEqual(['', '', '', '']);
  expect(control('undo')).toBeDisabled();
});

test('on an empty timeline a knob makes frame 1', async () => {
  await openProject(arm(0), { size: PHONE });
  await turnKnob('M1', FAR_LEFT);
  expect(changes()).toEqual(['M1 -100%']);
});

test('the frames that held the old angle can follow, and the offer then goes', async () => {
  await openProject(arm());
  await turnKnob('S1', FAR_RIGHT);
  const offer = say(en.editor.alsoChangeFrames, { first: 2, last: 4 });
  await press(offer);
  expect(changes()).toEqual(['S1 150°', '', '', '']);
  seesNo(offer);
});

test('a trembling tap on a knob opens the motor, and changes nothing', async () => {
  await openProject(arm());
  await turnKnob('S1', [3, -2]);
  expect(openSheet()).toBe(en.motor.edit);
  await press(en.common.cancel);
  expect(control('undo')).toBeDisabled();
});

test('a screen reader turns a knob in steps', async () => {
  await openProject(arm(1));
  await nudge(knobOf('S1'), 'increment');
  await nudge(knobOf('S1'), 'increment');
  await nudge(knobOf('M1'), 'decrement');
  expect(changes()).toEqual(['S1 100°,M1 -5%']);
});

test('the robot follows from frame to frame, never with a wheel, until Stop', async () => {
  const robot = await openWithRobot(arm(1));
  await press(en.editor.follow);
  await turnKnob('S1', FAR_RIGHT);
  await wait(1000);
  expect(robot.lines.at(-1)).toBe('S,S1,150');

  await press('add-frame');
  await turnKnob('M1', FAR_RIGHT);
  await wait(1000);
  await turnKnob('S1', [-200, -200], FAR_LEFT);
  await wait(1000);
  expect(robot.lines.at(-1)).toBe('S,S1,0');
  expect(robot.lines.filter((line) => line.startsWith('D'))).toEqual([]);

  await press('stop');
  expect(control(en.editor.follow)).not.toBeChecked();
});
