import { PHONE, storedFile, wait } from './device';
import { en } from '@/i18n/strings';
import { largeProject, motor, project } from '../../support/projects';
import {
  angleOf,
  control,
  dragAlong,
  enter,
  fieldText,
  frameSeconds,
  labelsOf,
  middleOfCard,
  openFrame,
  openFrameMenu,
  openProject,
  openSheet,
  press,
  say,
  sees,
  seesNo,
  textOf,
} from './student';

const threeFrames = () => project([motor('S1')], [[1000], [2000], [3000]]);
const seconds = (amount) => say(en.amount.seconds, { amount });

test('an empty project leads step by step to Play', async () => {
  await openProject(project([]), { size: PHONE });
  sees(en.nextStep.addMotor);
  await press('add-motor', en.common.save);
  sees(en.nextStep.addFrame);
  await press('add-frame');
  sees(en.nextStep.changeValue);
  await openFrame(1);
  enter(angleOf(say(en.motor.suggestedLabel.servo, { number: 1 })), '120');
  await press(en.common.save, 'practice-robot');
  sees(en.nextStep.play);
});

test('an edit is saved 300 ms after the last one', async () => {
  await openProject(threeFrames());
  const storedFrames = () => storedFile('projects/project-1.json').frames.length;
  await press('add-frame');
  await wait(299);
  expect(storedFrames()).toBe(3);
  await wait(1);
  expect(storedFrames()).toBe(4);
});

test('holding a card and letting go opens its menu, which moves, copies and deletes', async () => {
  await openProject(threeFrames());
  await dragAlong('card-drag', [middleOfCard(2), middleOfCard(2) + 4]);
  expect(openSheet()).toBe(say(en.frame.title, { number: 2 }));

  await press(en.frame.moveLeft);
  expect(frameSeconds()).toEqual([2, 1, 3]);
  await openFrameMenu(1);
  expect(control(en.frame.moveLeft)).toBeDisabled();
  await press(en.common.duplicate);
  expect(frameSeconds()).toEqual([2, 2, 1, 3]);
  await openFrameMenu(3);
  await press(en.common.delete);
  expect(frameSeconds()).toEqual([2, 2, 3]);
  expect(textOf('total')).toContain(seconds('7.00'));
});

test('deleting the only frame disables Play', async () => {
  await openProject(project([motor('S1')], [[1000]]));
  await press('practice-robot');
  await openFrameMenu(1);
  await press(en.common.delete);
  expect(openSheet()).toBeUndefined();
  expect(control('play')).toBeDisabled();
  sees(en.nextStep.needsFrame);
});

describe('undo', () => {
  test('takes back one drag or one Save at a time, and redo repeats it', async () => {
    await openProject(threeFrames());
    expect(control('undo')).toBeDisabled();
    await dragAlong('card-drag', [3, 2, 1].map(middleOfCard));
    await openFrame(1);
    enter(en.frame.duration, '500');
    enter(angleOf('S1'), '10');
    await press(en.common.save, 'undo');
    expect(frameSeconds()).toEqual([3, 1, 2]);
    await press('undo');
    expect(frameSeconds()).toEqual([1, 2, 3]);

    await press('redo', 'redo');
    expect(frameSeconds()).toEqual([0.5, 1, 2]);
    expect(control('redo')).toBeDisabled();
  });

  test('brings back a removed motor with its values', async () => {
    await openProject(project([motor('S1')], [[1000, { S1: 30 }]]), { size: PHONE });
    await press('motor-tile', en.motor.remove);
    expect(labelsOf('motor-tile')).toEqual([]);
    await wait(300);
    expect(storedFile('projects/project-1.json').values).toEqual([]);

    await press('undo', 'frame-card');
    expect(fieldText(angleOf('S1'))).toBe('30');
  });

  test('goes back 100 steps', async () => {
    await openProject(project([]));
    await press('add-frame', ...Array(99).fill(control('loop')));
    await press(...Array(100).fill(control('undo')));
    expect(frameSeconds()).toEqual([]);
    expect(control('undo')).toBeDisabled();
  });
});

test('Smooth splits a frame and keeps its length, as one step of undo', async () => {
  await openProject(project([motor('S1')], [[2000, { S1: 180 }]]));
  await openFrameMenu(1);
  await press(en.frame.smooth);
  expect(frameSeconds()).toHaveLength(5);
  expect(textOf('total')).toContain(seconds('2.00'));
  expect(labelsOf('frame-card').at(-1)).toContain('S1 180°');

  await press('undo');
  expect(frameSeconds()).toEqual([2]);
});

test('Smooth says why it cannot help a frame in which nothing turns', async () => {
  await openProject(threeFrames());
  await openFrameMenu(1);
  expect(control(en.frame.smooth)).toBeDisabled();
  sees(en.smoothRefusal.nothingTurns);
});

test('a frame that is too fast is marked, and one tap makes it long enough', async () => {
  await openProject(project([motor('S1')], [[100, { S1: 180 }]]));
  expect(labelsOf('frame-card')[0]).toContain(en.frame.tooFast);
  await press('frame-card', say(en.frame.lengthen, { seconds: '0.25' }), en.common.save);
  expect(frameSeconds()).toEqual([0.25]);
  expect(labelsOf('frame-card')[0]).not.toContain(en.frame.tooFast);
});

test('at 12 motors and 200 frames each control stays, with its reason', async () => {
  await openProject(largeProject(199));
  const framesFull = say(en.frame.full, { max: 200 });
  expect(control('add-motor')).toBeDisabled();
  sees(say(en.motor.full, { max: 12 }));
  seesNo(framesFull);

  await press('add-frame');
  expect(control('add-frame')).toBeDisabled();
  sees(framesFull);
  await openFrameMenu(200);
  expect(control(en.common.duplicate)).toBeDisabled();
  sees(framesFull);
});
