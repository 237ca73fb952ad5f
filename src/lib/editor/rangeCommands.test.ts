import { describe, expect, test } from 'vitest';
import { openEditor } from '../../../tests/support/editorRig';
import {
  groupsOf,
  largeProject,
  motor,
  project,
  withGroups,
} from '../../../tests/support/projects';
import { groupFor } from '@/lib/project/groupEdits';
import { extendedRange, pickedRange } from './picking';
import {
  addBackwards,
  deleteRange,
  duplicateRange,
  saveGroup,
  turnSteadily,
  ungroup,
} from './rangeCommands';

const walk = withGroups(largeProject(5), [2, 4, 3, 'Walk']);
const frames = (first, last) => ({ first: first - 1, last: last - 1 });
const numbers = (edited) => edited.frames.map(({ note }) => note.slice(1)).join('');
const steady = turnSteadily(motor('S1'));

function run(before, range, command) {
  const { editor, now } = openEditor(before);
  editor.select({ selecting: true, range });
  return { refusal: editor.run(command), ...now() };
}

test('taps pick one end, then the other in either order, then begin again', () => {
  expect(pickedRange(null, 3)).toEqual(frames(4, 4));
  expect(pickedRange(frames(4, 4), 1)).toEqual(frames(2, 4));
  expect(pickedRange(frames(2, 4), 0)).toEqual(frames(1, 1));
});

test('Shift-click reaches from the range, or from the current frame', () => {
  const extended = (selection, index) => extendedRange({ project: walk, selection }, index);
  expect(extended({ range: frames(2, 3) }, 4)).toEqual(frames(2, 5));
  expect(extended({ range: frames(2, 3) }, 0)).toEqual(frames(1, 3));
  expect(extended({ frameId: 'frame-4' }, 1)).toEqual(frames(2, 4));
  expect(extended({ frameId: 'frame-4', selecting: true }, 1)).toEqual(frames(2, 2));
});

describe('Duplicate', () => {
  test('inserts after the range, whole groups included, and selects the copy', () => {
    const { project: after, selection } = run(walk, frames(1, 4), duplicateRange);
    expect(numbers(after)).toBe('123412345');
    expect(groupsOf(after)).toEqual([
      [2, 4, 3],
      [6, 8, 3],
    ]);
    expect(selection.range).toEqual(frames(5, 8));
  });

  test('inside a group, joins it', () => {
    expect(groupsOf(run(walk, frames(3, 4), duplicateRange).project)).toEqual([[2, 6, 3]]);
  });

  test('counts each frame once towards the limit', () => {
    const half = withGroups(largeProject(100), [1, 100, 20]);
    expect(run(half, frames(1, 100), duplicateRange).timeline.frames).toHaveLength(4000);
  });
});

test('Delete takes frames out of their group, and ends selecting', () => {
  const { project: after, selection } = run(walk, frames(1, 2), deleteRange);
  expect([numbers(after), groupsOf(after)]).toEqual(['345', [[1, 2, 3]]]);
  expect(selection).toMatchObject({ selecting: false, range: null, frameId: 'frame-3' });
  expect(run(walk, frames(1, 5), deleteRange).project).toMatchObject({ frames: [], groups: [] });
});

test('Turn steadily goes by time, from the pose before the range, for one servo alone', () => {
  const arm = project(
    [motor('S1'), motor('S2')],
    [
      [500, { S1: 20, S2: 1 }],
      [100, { S1: 170, S2: 2 }],
      [300, { S1: 0, S2: 3 }],
      [600, { S1: 120, S2: 4 }],
      [500, { S1: 5, S2: 5 }],
    ],
  );
  const { project: after } = run(arm, frames(2, 4), steady);
  expect(after.frames.map(({ values }) => values.S1.target)).toEqual([20, 30, 60, 120, 5]);
  expect(after.frames.map(({ values }) => values.S2.target)).toEqual([1, 2, 3, 4, 5]);
  expect(run(after, frames(2, 4), steady).refusal).toBe('alreadySteady');
  expect(run(walk, frames(2, 4), steady).refusal).toBeNull();
});

describe('a group', () => {
  const [group] = walk.groups;

  test('is made only of frames that have none, and selecting one exactly finds it', () => {
    expect(groupFor(walk, frames(5, 5), 'new')).toMatchObject({ id: 'new', frameIds: ['frame-5'] });
    expect(groupFor(walk, frames(2, 4), 'new')).toBe(group);
    for (const range of [frames(1, 2), frames(2, 3), frames(1, 5)]) {
      expect(groupFor(walk, range, 'new')).toBeUndefined();
    }
  });

  test('is saved tidily, and unchanged makes no undo step', () => {
    const saved = run(walk, null, saveGroup({ ...group, name: ' Run ', times: 99 }));
    expect(saved.project.groups).toEqual([{ ...group, name: 'Run', times: 20 }]);
    expect(run(walk, null, saveGroup({ ...group })).history.undo).toEqual([]);
  });

  test('leaves its frames, once, when it is ungrouped', () => {
    expect(run(walk, null, ungroup(group)).timeline.frames).toEqual(walk.frames);
  });
});

test.each([
  ['cutsGroup', walk, frames(1, 2), duplicateRange],
  ['cutsGroup', walk, frames(4, 5), addBackwards],
  ['noRoom', largeProject(199), frames(1, 2), duplicateRange],
  ['noRoom', largeProject(199), frames(1, 2), addBackwards],
  ['oneFrame', walk, frames(1, 1), steady],
  ['crossesGroup', walk, frames(1, 5), steady],
  ['nestsGroup', walk, null, saveGroup({ ...walk.groups[0], id: 'other' })],
  ['nameTooLong', walk, null, saveGroup({ ...walk.groups[0], name: 'x'.repeat(21) })],
])('a refusal changes nothing and says why: %s', (reason, before, range, command) => {
  const { refusal, project: after, history } = run(before, range, command);
  expect([refusal, history.undo]).toEqual([reason, []]);
  expect(after).toBe(before);
});
