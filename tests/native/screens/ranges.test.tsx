import {
  forceQuitAndReopen,
  happen,
  on,
  PHONE,
  pressAndroidBack,
  storedFile,
  wait,
} from './device';
import { fireEvent, screen } from 'expo-router/testing-library';
import { en } from '@/i18n/strings';
import { oneServo, withGroups } from '../../support/projects';
import { carrying, staircase, storedAngles } from '../../support/rangeTasks';
import { squareRover } from '../../support/squareRover';
import {
  angleOf,
  control,
  dragAlong,
  frameSeconds,
  labelsOf,
  measureSlider,
  openFrame,
  openFrameMenu,
  openProject,
  openSheet,
  openWithRobot,
  press,
  say,
  sees,
  seesNo,
  sliderFor,
  textOf,
  type,
} from './student';

const card = (number) => () => press(screen.getAllByTestId('frame-card')[number - 1]);
const slide = (label, angle) => async () => {
  const slider = sliderFor(angleOf(label));
  await dragAlong(slider, [90, angle].map(await measureSlider(slider)));
};

/** Each step is one touch: the name of a control to press, or a gesture. */
async function within(most, ...touches) {
  expect(touches.length).toBeLessThanOrEqual(most);
  await touchEach(...touches);
}

async function touchEach(...touches) {
  for (const touch of touches) await (typeof touch === 'function' ? touch() : press(touch));
}

const totalSeconds = () => Number(/[\d.]+/.exec(textOf('total')));

async function angles() {
  await wait(300);
  return storedAngles(storedFile('projects/project-1.json'));
}

describe('touches', () => {
  test('six frames play four times in 7, and one edit changes every pass', async () => {
    const robot = await openWithRobot(staircase(6));
    await within(7, 'select', card(1), card(6), 'repeat-range', '4', en.common.save);
    expect(totalSeconds()).toBe(12);

    await within(3, card(3), slide('S1', 170), en.common.save);
    await press('play');
    await wait(13_000);
    expect(robot.lines.filter((line) => line === 'S,S1,170')).toHaveLength(4);
  });

  test('twelve frames are 30% slower in 6', async () => {
    await openProject(staircase(12));
    await within(6, 'select', card(1), card(12), 'slower', 'slower', 'slower');
    sees('7.80 s');
    await press('undo', 'slower', 'slower');
    sees('8.40 s');
  });

  test('eleven frames are retraced in 5', async () => {
    await openProject(staircase(11));
    await within(5, 'select', card(1), card(11), 'add-backwards');
    expect((await angles()).slice(10)).toEqual([120, 110, 100, 90, 80, 70, 60, 50, 40, 30, 20, 90]);
    await press('undo');
    expect(await angles()).toHaveLength(11);
  });

  test('a gripper is tightened through the frames that hold it in 4', async () => {
    await openProject(carrying());
    await within(4, card(2), slide('Gripper', 45), en.common.save, 'also-change');
    expect(await angles()).toEqual([150, 45, 45, 45, 45, 150]);
  });
});

test('on a phone, the rover of the help page drives its square and counts the sides', async () => {
  const robot = await openWithRobot(squareRover(), { size: PHONE });
  await openFrameMenu(1);
  await touchEach(en.frame.select, card(2), 'repeat-range', '4');
  type(en.group.name, 'Side');
  await press(en.common.save);
  expect(textOf('group-bracket')).toMatch(/^Side\s× 4$/);

  await press('play');
  await wait(3000);
  expect(textOf('group-bracket')).toMatch(/^Side\s2 of 4$/);
  await wait(8000);
  expect(robot.lines.filter((line) => line === 'D,M2,-60')).toHaveLength(4);
  expect(robot.lines).toContain('D,M2,0');

  await forceQuitAndReopen();
  await press('project-card');
  expect(labelsOf('group-bracket')).toEqual(['Side × 4, Frames 1 to 2']);
});

test('a bracket renames, recounts and ungroups, each in one undo step', async () => {
  await openProject(withGroups(squareRover(), [1, 2, 4, 'Side']));
  await press('group-bracket', '3');
  type(en.group.name, 'x'.repeat(21));
  await press(en.common.save);
  sees(say(en.field.tooLong, { max: 20 }));
  type(en.group.name, 'Edge');
  await press(en.common.save);
  expect(totalSeconds()).toBe(7.5);

  await press('group-bracket', 'ungroup');
  expect([openSheet(), labelsOf('group-bracket'), frameSeconds()]).toEqual([
    undefined,
    [],
    [2, 0.5],
  ]);
  await press('undo');
  expect(textOf('group-bracket')).toMatch(/^Edge\s× 3$/);
  await press('undo');
  expect(textOf('group-bracket')).toMatch(/^Side\s× 4$/);
});

test('Play from here starts after every pass of an earlier group, and Loop plays them all', async () => {
  const wave = oneServo([500, 170], [500, 10], [500, 60]);
  const robot = await openWithRobot({ ...withGroups(wave, [1, 2, 3]), loop: true });
  await openFrameMenu(3);
  await press(en.frame.playFromHere);
  await wait(500);
  expect(robot.lines.filter((line) => line.startsWith('S,'))[0]).toBe('S,S1,15');
  await wait(3500);
  expect(robot.lines.filter((line) => line === 'S,S1,170')).toHaveLength(3);
});

test('Play these plays the range once whatever Loop says, and Stop is in reach', async () => {
  const robot = await openWithRobot({ ...squareRover(), loop: true }, { size: PHONE });
  await touchEach('select', card(2), 'play-range');
  await wait(5000);
  expect(robot.lines.splice(0).filter((line) => line.startsWith('D,M2'))).toEqual([
    'D,M2,-60',
    'D,M2,0',
  ]);

  await press('play-range', 'stop');
  expect(robot.lines).toContain('STOP');
});

test('a refusal says why, for as long as it is true', async () => {
  await openProject(withGroups(staircase(4), [2, 3, 2]));
  await touchEach('select', card(1), card(2), 'duplicate-range');
  sees(en.rangeRefusal.cutsGroup);
  await press('repeat-range');
  sees(en.rangeRefusal.nestsGroup);
  await touchEach(en.common.close, card(4));
  seesNo(en.rangeRefusal.cutsGroup);
  expect(control('undo')).toBeDisabled();
});

test('a double tap on the last frame keeps the range', async () => {
  await openProject(staircase(4));
  await touchEach('select', card(1), card(3), card(3));
  sees(say(en.range.title, { first: 1, last: 3 }));
});

test('a double tap on Add backwards does not retrace the way back too', async () => {
  await openProject(staircase(2));
  await press('select', 'select-all');
  for (const timeStamp of [1000, 1150]) {
    const tap = { timeStamp, nativeEvent: { pageX: 900, pageY: 400 } };
    await happen(() => fireEvent.press(control('add-backwards'), tap));
  }
  expect(labelsOf('frame-card')).toHaveLength(4);
});

test('a repeat with an invisible name is shown as one with none', async () => {
  await openProject(withGroups(staircase(2), [1, 2, 3, '\u3164']));
  expect(textOf('group-bracket')).toBe(`${en.group.unnamed} × 3`);
});

test('with the largest system text, More keeps only three lines for its message', async () => {
  await openProject(staircase(2), { size: { ...PHONE, fontScale: 3.5 } });
  await press('select', 'select-all', 'range-more');
  expect(screen.getByRole('status')).toHaveStyle({ minHeight: 3 * 28 });
});

on('android')('Back closes a sheet, then ends selecting, then leaves the project', async () => {
  await openProject(staircase(4));
  await press('select', 'select-all', 'range-more');
  for (const inFront of ['end-select', 'select', 'project-card']) {
    await pressAndroidBack();
    expect(control(inFront)).toBeEnabled();
  }
});

test('a phone has the other tools under More', async () => {
  await openProject(oneServo([500, 0], [500, 170], [500, 120]), { size: PHONE });
  await press(
    'select',
    'select-all',
    'range-more',
    en.range.slower,
    en.range.slower,
    en.range.faster,
  );
  sees(say(en.range.tempoHint, { length: '1.65 s' }));
  await press(en.range.steadily, 'steady-servo');
  expect(await angles()).toEqual([100, 110, 120]);
  await press('range-more', en.range.backwards, 'range-more', en.common.duplicate);
  expect(await angles()).toEqual([100, 110, 120, 110, 100, 90, 110, 100, 90]);
  await press('range-more', en.common.delete);
  expect(await angles()).toHaveLength(6);
  expect(control('loop')).toBeEnabled();
});

test('the too-fast hint and Smooth both blame Loop for a frame that looks still', async () => {
  await openProject({ ...oneServo([200, 90], [1000, 180]), loop: true });
  await openFrame(1);
  sees(say(en.tooFast.loop, { from: 2, label: 'S1', seconds: '0.20' }));
  await press(en.common.cancel);
  await openFrameMenu(1);
  sees(say(en.smoothRefusal.loopJumps, { from: 2 }));
});
