import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PORTS } from '@/lib/kit';
import { valuesFor } from '@/lib/project/frameEdits';
import { projectCodec } from '@/lib/storage/projectCodec';
import { arbitraryProject } from '../../../tests/support/arbitraryProject';
import { openEditor } from '../../../tests/support/editorRig';
import { largeProject, motor, project } from '../../../tests/support/projects';
import * as commands from './commands';
import { MAX_UNDO_STEPS } from './history';

const pick = (items, n) => items[n % items.length]?.id ?? 'none';
const ALL_PORTS = [...PORTS.servo, ...PORTS.dc];

/** Each takes three whole numbers, and may well ask for something illegal. */
const COMMANDS = {
  toggleLoop: () => commands.toggleLoop,
  addFrame: () => commands.addFrame,
  duplicateFrame: (p, a) => commands.duplicateFrame(pick(p.frames, a)),
  deleteFrame: (p, a) => commands.deleteFrame(pick(p.frames, a)),
  moveFrame: (p, a, b) => commands.moveFrame(pick(p.frames, a), (b % 12) - 2),
  smooth: (p, a) => commands.smoothFrame(pick(p.frames, a)),
  saveFrame: (p, a, b, c) =>
    commands.saveFrame({
      id: pick(p.frames, a),
      durationMs: b * 61,
      note: 'x'.repeat(c % 70),
      values: valuesFor(p.motors, () => ({ target: 2 * c - 150, hold: b % 3 === 0 })),
    }),
  addMotor: (p, a, b, c) =>
    commands.saveMotor(motor(ALL_PORTS[a % 12], { id: `added-${a}`, minAngle: b, maxAngle: c })),
  changeMotor: (p, a, b, c) =>
    commands.saveMotor(
      motor(ALL_PORTS[c % 12], { id: pick(p.motors, a), minAngle: b, maxAngle: c }),
    ),
  removeMotor: (p, a) => commands.removeMotor(pick(p.motors, a)),
};

test('any run of edits keeps the project valid, and undoing them all restores it', () => {
  const n = fc.nat(180);
  const edits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), n, n, n), {
    maxLength: 30,
    size: 'max',
  });
  const start = fc.oneof(
    { weight: 30, arbitrary: arbitraryProject },
    { weight: 1, arbitrary: fc.constant(largeProject(198)) },
  );
  fc.assert(
    fc.property(start, edits, (first, run) => {
      const untouched = JSON.stringify(first);
      const codec = projectCodec(first.id);
      const { editor, now, stepAll } = openEditor(first);
      for (const [name, ...numbers] of run) {
        editor.run(COMMANDS[name](now().project, ...numbers));
        // The stored format checks every limit, and gives nothing back for an illegal project.
        expect(codec.fromRecords(codec.toRecords(now().project))).toEqual(now().project);
      }
      const last = now().project;
      expect(JSON.stringify(stepAll('undo'))).toBe(untouched);
      expect(stepAll('redo')).toEqual(last);
    }),
    { seed: 20270106, numRuns: 150 },
  );
});

test('a new edit ends what could be redone', () => {
  const { editor, stepAll } = openEditor(project([]));
  editor.run(commands.toggleLoop);
  editor.stepHistory('undo');
  editor.run(commands.addFrame);
  expect(stepAll('redo').loop).toBe(false);
});

test('the oldest steps give way to new ones', () => {
  const { editor, now, stepAll } = openEditor(project([], [[1000]]));
  for (let step = 1; step <= MAX_UNDO_STEPS + 5; step++) {
    editor.run(commands.saveFrame({ ...now().project.frames[0], note: String(step) }));
  }
  expect(stepAll('undo').frames[0].note).toBe('5');
});

test('each project keeps its own history while it is closed, and Undo keeps a new name', () => {
  const { editor, now, stepAll } = openEditor(project([]));
  editor.run(commands.addFrame);
  const edited = now().project;
  editor.close();
  editor.open(project([], [], { id: 'another' }));
  expect(now().history.undo).toEqual([]);
  editor.open({ ...edited, name: 'Renamed' });
  expect(stepAll('undo')).toMatchObject({ name: 'Renamed', frames: [] });
});

test('Undo shows the frame or motor that it brings back', () => {
  const { editor, now } = openEditor(project([motor('S1')], [[500], [500]]));
  editor.run(commands.deleteFrame('frame-2'));
  editor.run(commands.removeMotor('S1'));
  editor.stepHistory('undo');
  expect(now().selection).toMatchObject({ frameId: null, motorId: 'S1' });
  editor.stepHistory('undo');
  expect(now().selection).toMatchObject({ frameId: 'frame-2', motorId: null });
});
