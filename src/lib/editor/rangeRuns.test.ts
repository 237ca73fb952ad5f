import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitraryGroupedProject } from '../../../tests/support/arbitraryProject';
import { openEditor } from '../../../tests/support/editorRig';
import { largeProject, withGroups } from '../../../tests/support/projects';
import { framesIn, idsOf } from '@/lib/project/membership';
import { servosOf } from '@/lib/project/model';
import { nextStretch } from '@/lib/project/stretch';
import { projectCodec } from '@/lib/storage/projectCodec';
import * as frames from './commands';
import { rangeBetween } from './picking';
import * as ranges from './rangeCommands';

const oneOf = (list, n) => list[n % list.length];

/** Each gives a command for the frames picked, or nothing if the project has nothing for it. */
const EDITS = {
  repeat: ({ picked, n, id }) =>
    ranges.saveGroup({ id, name: 'Walk', times: n % 25, frameIds: idsOf(picked) }),
  recount: ({ group, n }) => group && ranges.saveGroup({ ...group, times: n % 25 }),
  ungroup: ({ group }) => group && ranges.ungroup(group),
  duplicate: () => ranges.duplicateRange,
  delete: () => ranges.deleteRange,
  backwards: () => ranges.addBackwards,
  slower: ({ picked }) => ranges.changeTempo('slower', nextStretch(picked, 'slower')),
  faster: ({ picked }) => ranges.changeTempo('faster', nextStretch(picked, 'faster')),
  steady: ({ servo }) => servo && ranges.turnSteadily(servo),
  addFrame: () => frames.addFrame,
  duplicateFrame: ({ picked }) => frames.duplicateFrame(picked[0].id),
  deleteFrame: ({ picked }) => frames.deleteFrame(picked[0].id),
  moveFrame: ({ picked, n }) => frames.moveFrame(picked[0].id, n % 8),
  smoothFrame: ({ picked }) => frames.smoothFrame(picked[0].id),
};

const nearlyFull = fc.constant(withGroups(largeProject(196), [3, 90, 20], [91, 91, 2]));
const start = fc.oneof({ arbitrary: arbitraryGroupedProject, weight: 30 }, nearlyFull);
const step = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(), fc.nat(), fc.nat());

test('any run of edits keeps the project valid, and undoes to the start', () => {
  const codec = projectCodec('project-1');
  const made = new Set();
  fc.assert(
    fc.property(start, fc.array(step, { minLength: 5, maxLength: 25 }), (original, steps) => {
      const { editor, now, stepAll } = openEditor(original);
      steps.forEach(([name, one, other, n], at) => {
        if (now().project.frames.length === 0) editor.run(frames.addFrame);
        const { project, history } = now();
        const range = rangeBetween(one % project.frames.length, other % project.frames.length);
        const command = EDITS[name]({
          picked: framesIn(project.frames, range),
          group: oneOf(project.groups, n),
          servo: oneOf(servosOf(project.motors), n),
          id: `made-${at}`,
          n,
        });
        editor.select({ selecting: true, range });
        const refusal = command && editor.run(command);

        const changed = now().project !== project;
        if (changed) made.add(name);
        if (refusal) expect(changed).toBe(false);
        expect(now().history.undo).toHaveLength(history.undo.length + Number(changed));
        expect(codec.fromRecords(codec.toRecords(now().project))).toEqual(now().project);
        expect(now().selection.range?.last ?? -1).toBeLessThan(now().project.frames.length);
      });
      const edited = now().project;
      expect(stepAll('undo')).toEqual(original);
      expect(stepAll('redo')).toEqual(edited);
    }),
    { seed: 20270107, numRuns: 120 },
  );
  expect(made).toEqual(new Set(Object.keys(EDITS)));
}, 30_000);
