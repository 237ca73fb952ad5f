// Touches that overlap, or that reach a busy app together.
import { happen, launch } from './device';
import { fireEvent, screen } from 'expo-router/testing-library';
import { en } from '@/i18n/strings';
import { oneServo } from '../../support/projects';
import { holdKnob } from './knobs';
import { namesAfterRestart } from './projectList';
import {
  angleOf,
  control,
  fieldText,
  labelsOf,
  openFrame,
  openFrameMenu,
  openProject,
  press,
  type,
} from './student';

const FAR_RIGHT = [300, 300];

function pressTwiceAtOnce(name) {
  const target = control(name);
  return happen(() => [1, 2].forEach(() => fireEvent.press(target)));
}

test('"+" under the other hand keeps the pose that a knob is holding', async () => {
  await openProject(oneServo([1000, 90]));
  await holdKnob('S1', FAR_RIGHT);
  await press('add-frame');
  expect(labelsOf('frame-card')).toEqual(['Frame 1, 1.00 s, S1 180°', 'Frame 2, 1.00 s']);
});

test('a frame that is opened while a knob is held has the knob’s angle', async () => {
  await openProject(oneServo([1000, 90]));
  await holdKnob('S1', FAR_RIGHT);
  await openFrame(1);
  expect(fieldText(angleOf('S1'))).toBe('180');
});

test('Back under the other hand keeps the pose that a knob is holding', async () => {
  await openProject(oneServo([1000, 90]));
  await holdKnob('S1', FAR_RIGHT);
  await press(en.common.back);
  await press('project-card');
  expect(labelsOf('frame-card')).toEqual(['Frame 1, 1.00 s, S1 180°']);
});

test('two taps on Duplicate in a frame’s menu make one copy', async () => {
  await openProject(oneServo([1000, 90]));
  await openFrameMenu(1);
  await pressTwiceAtOnce(en.common.duplicate);
  expect(labelsOf('frame-card')).toHaveLength(2);
});

test('two taps on Duplicate in a project’s menu make one copy', async () => {
  await launch({ projects: [oneServo()] });
  await press('project-menu');
  await pressTwiceAtOnce(en.common.duplicate);
  expect(labelsOf('project-card')).toHaveLength(2);
});

test('two taps on Close leave the sheet, and not the project', async () => {
  await openProject(oneServo([1000, 90]));
  await openFrame(1);
  await pressTwiceAtOnce(en.common.close);
  expect(labelsOf('frame-card')).toHaveLength(1);
});

test.each([
  ['one card', [0, 0]],
  ['two cards', [0, 1]],
])('two taps on %s open one editor, with the first project', async (_, places) => {
  const named = (name, angle) => ({ ...oneServo([1000, angle]), id: name, name });
  await launch({ projects: [named('Arm', 30), named('Crane', 150)] });
  const names = labelsOf('project-card').map((label) => label.split(',')[0]);
  const cards = screen.getAllByTestId('project-card');
  await happen(() => places.forEach((place) => fireEvent.press(cards[place])));
  const angle = names[0] === 'Arm' ? 30 : 150;
  expect(labelsOf('frame-card')).toEqual([`Frame 1, 1.00 s, S1 ${angle}°`]);

  await press(en.common.back);
  expect(labelsOf('project-card')).toHaveLength(2);
});

test('a card and its menu, tapped together, do not let the editor undo a rename', async () => {
  await launch({ projects: [oneServo([1000, 90])] });
  const targets = ['project-card', 'project-menu'].map((name) => control(name));
  await happen(() => targets.forEach((target) => fireEvent.press(target)));
  await press(en.projects.rename);
  type(en.projects.name, 'Crane');
  await press(en.common.save, 'add-frame');
  expect(await namesAfterRestart()).toEqual(['Crane']);
});
