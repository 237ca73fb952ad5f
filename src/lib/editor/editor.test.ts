import { describe, expect, test } from 'vitest';
import { openEditor } from '../../../tests/support/editorRig';
import { largeProject, motor, project } from '../../../tests/support/projects';
import { addFrame, deleteFrame, toggleLoop } from './commands';
import { changeHeldFrames } from './heldAngle';
import { withValue } from './pending';

const [servo, wheel] = [motor('S1'), motor('M1')];

function open(...angles) {
  const frames = angles.map((S1) => [500, { S1 }]);
  const { editor, now } = openEditor(project([servo, wheel], frames));
  const preview = (index, target, of = servo) =>
    editor.preview({ by: 'knob', frame: withValue(now().project.frames[index], of, { target }) });
  return {
    editor,
    now,
    preview,
    pose(...given) {
      preview(...given);
      editor.commit();
      return now().lastPose;
    },
    angles: () => now().project.frames.map(({ values }) => values.S1.target),
  };
}

describe('a pending edit', () => {
  test('leaves the project alone, and commits as one step', () => {
    const { editor, now, preview, angles } = open(90);
    [80, 70, 60].forEach((angle) => preview(0, angle));
    expect(angles()).toEqual([90]);
    expect(editor.commit()).toBe(true);
    expect(angles()).toEqual([60]);
    expect(now().history.undo).toHaveLength(1);
    expect(editor.commit()).toBe(false);
  });

  test('makes no step if it is cancelled, or ends where it began', () => {
    const { editor, now, preview, pose } = open(90);
    preview(0, 60);
    editor.cancel();
    pose(0, 90);
    expect(now()).toMatchObject({ pending: null, history: { undo: [] } });
  });

  test('by a knob is what Undo takes back, and the knob stays on its frame', () => {
    const { editor, now, preview, pose, angles } = open(90, 90);
    pose(1, 120);
    preview(0, 60);
    editor.stepHistory('undo');
    expect(angles()).toEqual([90, 120]);
    expect(now().selection.frameId).toBe('frame-1');
  });

  test('stays pending when it is refused', () => {
    const { editor, now } = open(90);
    editor.preview({ by: 'sheet', motor: { ...servo, label: '' } });
    expect(editor.commit()).toBe(false);
    expect(now().pending.motor.label).toBe('');
  });
});

test('a refusal gives its reason and changes nothing', () => {
  const { editor, now } = openEditor(largeProject(200));
  const before = now();
  expect(editor.run(addFrame)).toBe('noRoom');
  expect(now()).toBe(before);
});

test('a selected range lasts until its frames change places', () => {
  const { editor, now } = open(10, 20, 30);
  editor.select({ selecting: true, range: { first: 1, last: 2 } });
  editor.run(toggleLoop);
  expect(now().selection.range).toEqual({ first: 1, last: 2 });
  editor.run(deleteFrame('frame-1'));
  expect(now().selection.range).toBeNull();
});

test('selecting ends when Undo takes the only frame away', () => {
  const { editor, now } = open();
  editor.run(addFrame);
  editor.select({ selecting: true });
  editor.stepHistory('undo');
  expect(now().selection.selecting).toBe(false);
});

describe('the frames that held the old angle', () => {
  test('end at the first that does not, and change in one more step', () => {
    const { editor, now, pose, angles } = open(90, 60, 60, 60, 150, 60);
    editor.run(changeHeldFrames(pose(1, 50)));
    expect(angles()).toEqual([90, 50, 50, 50, 150, 60]);
    expect(now().lastPose).toBeNull();
  });

  test('stay on offer through further tries, until the angle is the old one again', () => {
    const { pose } = open(60, 60, 60);
    expect([50, 45, 60].map((angle) => pose(0, angle).heldCount)).toEqual([2, 2, 0]);
  });

  test('are not offered for a wheel, or after Undo', () => {
    const { editor, now, pose } = open(60, 60);
    expect(pose(0, 40, wheel).heldCount).toBe(0);
    pose(0, 50);
    editor.stepHistory('undo');
    expect(now().lastPose).toBeNull();
  });
});
