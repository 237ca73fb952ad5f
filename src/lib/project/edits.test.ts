import { describe, expect, test } from 'vitest';
import {
  groupsOf,
  largeProject,
  motor,
  project,
  withGroups,
} from '../../../tests/support/projects';
import { addFrame, deleteFrame, duplicateFrame, moveFrame, saveFrame } from './frameEdits';
import { NAME_LENGTH } from './model';
import { countClampedFrames, freePorts, nextMotor, removeMotor, saveMotor } from './motorEdits';
import { duplicateProject, renameProject } from './projectEdits';
import { textProblem } from './typedText';

const arm = project(
  [motor('S1'), motor('M1')],
  [
    [1000, { S1: 170, M1: 60 }],
    [500, { S1: 30, M1: 'hold' }],
  ],
);
const targets = ({ frames }, id) => frames.map((frame) => frame.values[id]?.target);
const order = ({ frames }) => frames.map(({ id }) => id);

describe('motors', () => {
  test('a new one rests in every frame', () => {
    expect(targets(saveMotor(arm, motor('S2', { homeAngle: 45 })), 'S2')).toEqual([45, 45]);
    expect(targets(saveMotor(arm, motor('M2')), 'M2')).toEqual([0, 0]);
  });

  test('a port is offered only to its own motor', () => {
    expect(freePorts(arm, 'dc', 'new')).toEqual(['M2', 'M3', 'M4']);
    expect(freePorts(arm, 'dc', 'M1')).toEqual(['M1', 'M2', 'M3', 'M4']);
    expect(nextMotor(arm, 'new').port).toBe('S2');
    expect(nextMotor(largeProject(1), 'new')).toBeUndefined();
  });

  test.each([
    ['a port in use', motor('S1', { id: 'new' })],
    ['a port of the other type', motor('S2', { type: 'dc' })],
    ['equal limits', motor('S2', { minAngle: 90, maxAngle: 90 })],
    ['a blank label', motor('S2', { label: '  ' })],
  ])('one with %s is refused', (_why, draft) => expect(saveMotor(arm, draft)).toBe(arm));

  test('narrowing the limits clamps home and the stored angles', () => {
    const narrowed = motor('S1', { minAngle: 20, maxAngle: 80 });
    expect(countClampedFrames(arm, narrowed)).toBe(1);
    expect(targets(saveMotor(arm, narrowed), 'S1')).toEqual([80, 30]);
    expect(saveMotor(arm, narrowed).motors[0].homeAngle).toBe(80);
  });

  test('changing the type resets its values', () => {
    const changed = saveMotor(arm, motor('S2', { id: 'M1' }));
    expect(changed.frames[1].values.M1).toEqual({ target: 90, hold: false });
  });

  test('removing one deletes its values from every frame', () => {
    const { frames } = removeMotor(arm, 'S1');
    expect(frames.map(({ values }) => Object.keys(values))).toEqual([['M1'], ['M1']]);
  });
});

describe('frames', () => {
  test('the first lasts a second, with every motor at rest', () => {
    const [frame] = addFrame({ ...arm, frames: [] }, 'new').frames;
    expect(frame).toMatchObject({
      durationMs: 1000,
      values: { S1: { target: 90 }, M1: { target: 0 } },
    });
  });

  test('a later one copies the last, and a duplicate follows its original', () => {
    expect(addFrame(arm, 'new').frames[2]).toEqual({ ...arm.frames[1], id: 'new' });
    expect(order(duplicateFrame(arm, 'frame-1', 'new'))).toEqual(['frame-1', 'new', 'frame-2']);
  });

  test('there are never more than 200', () => {
    const full = largeProject(200);
    expect(addFrame(full, 'new')).toBe(full);
    expect(duplicateFrame(full, 'frame-1', 'new')).toBe(full);
  });

  test('they move and go', () => {
    expect(order(moveFrame(arm, 'frame-1', 1))).toEqual(['frame-2', 'frame-1']);
    expect(moveFrame(arm, 'frame-1', -1)).toBe(arm);
    expect(order(deleteFrame(arm, 'frame-1'))).toEqual(['frame-2']);
  });

  test('saving fits every number to its range, and leaves the other frames alone', () => {
    const values = { S1: { target: 999, hold: true }, M1: { target: -999, hold: false } };
    const { frames } = saveFrame(arm, { id: 'frame-1', durationMs: 50, note: ' Up ', values });
    expect(frames[0]).toEqual({
      id: 'frame-1',
      durationMs: 100,
      note: 'Up',
      values: { S1: { target: 180, hold: false }, M1: { target: -100, hold: false } },
    });
    expect(frames[1]).toBe(arm.frames[1]);
  });
});

describe('frames in a group', () => {
  const walk = withGroups(largeProject(6), [2, 4, 3], [6, 6, 2]);

  test.each([
    [
      '"+" adds outside',
      addFrame(walk, 'new'),
      [
        [2, 4, 3],
        [6, 6, 2],
      ],
    ],
    [
      'a duplicate of its last frame joins',
      duplicateFrame(walk, 'frame-4', 'new'),
      [
        [2, 5, 3],
        [7, 7, 2],
      ],
    ],
    [
      'a duplicate of the frame before does not',
      duplicateFrame(walk, 'frame-1', 'new'),
      [
        [3, 5, 3],
        [7, 7, 2],
      ],
    ],
    [
      'one dropped inside joins',
      moveFrame(walk, 'frame-5', 2),
      [
        [2, 5, 3],
        [6, 6, 2],
      ],
    ],
    [
      'one dropped beside it does not',
      moveFrame(walk, 'frame-5', 1),
      [
        [3, 5, 3],
        [6, 6, 2],
      ],
    ],
    [
      'one moved to its end stays',
      moveFrame(walk, 'frame-2', 3),
      [
        [2, 4, 3],
        [6, 6, 2],
      ],
    ],
    [
      'one moved to its start stays',
      moveFrame(walk, 'frame-4', 1),
      [
        [2, 4, 3],
        [6, 6, 2],
      ],
    ],
    [
      'one dragged out leaves',
      moveFrame(walk, 'frame-3', 4),
      [
        [2, 3, 3],
        [6, 6, 2],
      ],
    ],
    ['one dragged into another changes over', moveFrame(walk, 'frame-6', 2), [[2, 5, 3]]],
    [
      'a deleted one leaves',
      deleteFrame(walk, 'frame-2'),
      [
        [2, 3, 3],
        [5, 5, 2],
      ],
    ],
    ['an empty group goes', deleteFrame(walk, 'frame-6'), [[2, 4, 3]]],
  ])('%s', (_, edited, groups) => expect(groupsOf(edited)).toEqual(groups));

  test('saving one leaves the groups as they were', () => {
    expect(saveFrame(walk, { ...walk.frames[2], note: 'Step' }).groups).toBe(walk.groups);
  });
});

describe('projects', () => {
  test('a name is trimmed and counted in code points', () => {
    expect(textProblem(` ${'🤖'.repeat(40)} `, NAME_LENGTH)).toBeNull();
    expect(textProblem('𠮷'.repeat(41), NAME_LENGTH)).toBe('tooLong');
    expect(textProblem('\u3000 ', NAME_LENGTH)).toBe('empty');
    expect(renameProject(arm, ' Crane ').name).toBe('Crane');
    expect(renameProject(arm, '')).toBe(arm);
  });

  test('a duplicate moves the same and shares no id', () => {
    let next = 0;
    const original = withGroups(arm, [2, 2, 3, 'Wave']);
    const copy = duplicateProject(original, 'Crane', () => `id-${next++}`, arm.createdAt);
    expect(copy.name).toBe('Crane');
    expect(copy.groups).toMatchObject([{ name: 'Wave', times: 3, frameIds: [copy.frames[1].id] }]);
    expect(targets(copy, copy.motors[0].id)).toEqual([170, 30]);
    const ids = [copy, ...copy.motors, ...copy.frames, ...copy.groups].map(({ id }) => id);
    expect(ids.sort()).toEqual(['id-0', 'id-1', 'id-2', 'id-3', 'id-4', 'id-5']);
  });
});
