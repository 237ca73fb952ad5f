import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PORTS } from '@/lib/kit';
import { smoothFrame } from '@/lib/motion/smooth';
import { projectCodec } from '@/lib/storage/projectCodec';
import { arbitraryProject } from '../../../tests/support/arbitraryProject';
import { largeProject, motor, project } from '../../../tests/support/projects';
import {
  addFrame,
  deleteFrame,
  duplicateFrame,
  moveFrame,
  saveFrame,
  valuesFor,
} from './frameEdits';
import { EMPTY_HISTORY, MAX_UNDO_STEPS, recordStep, takeStep } from './history';
import { removeMotor, saveMotor } from './motorEdits';
import { toggleLoop } from './projectEdits';

let ids = 0;
const newId = () => `new-${ids++}`;
const pick = (items, n) => items[n % items.length]?.id ?? 'none';
const ALL_PORTS = [...PORTS.servo, ...PORTS.dc];

/** Each takes three whole numbers, and may well ask for something illegal. */
const EDITS = {
  toggleLoop,
  addFrame: (p) => addFrame(p, newId()),
  duplicateFrame: (p, a) => duplicateFrame(p, pick(p.frames, a), newId()),
  deleteFrame: (p, a) => deleteFrame(p, pick(p.frames, a)),
  moveFrame: (p, a, b) => moveFrame(p, pick(p.frames, a), (b % 12) - 2),
  smooth: (p, a) => smoothFrame(p, pick(p.frames, a), newId).project ?? p,
  saveFrame: (p, a, b, c) =>
    saveFrame(p, {
      id: pick(p.frames, a),
      durationMs: b * 61,
      note: 'x'.repeat(c % 70),
      values: valuesFor(p.motors, () => ({ target: 2 * c - 150, hold: b % 3 === 0 })),
    }),
  addMotor: (p, a, b, c) =>
    saveMotor(p, motor(ALL_PORTS[a % 12], { id: newId(), minAngle: b, maxAngle: c })),
  changeMotor: (p, a, b, c) =>
    saveMotor(p, motor(ALL_PORTS[c % 12], { id: pick(p.motors, a), minAngle: b, maxAngle: c })),
  removeMotor: (p, a) => removeMotor(p, pick(p.motors, a)),
};

function travelAll(state, direction) {
  const taken = takeStep(state.history, direction, state.project);
  if (!taken) return state;
  return travelAll({ project: taken.step.project, history: taken.history }, direction);
}

function apply({ project: before, history }, change) {
  return {
    project: change(before),
    history: recordStep(history, { project: before, frameId: null }),
  };
}

test('any run of edits keeps the project valid, and undoing them all restores it', () => {
  const n = fc.nat(180);
  const edits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), n, n, n), {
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
      let state = { project: first, history: EMPTY_HISTORY };
      for (const [name, ...numbers] of run) {
        state = apply(state, (before) => EDITS[name](before, ...numbers));
        // The stored format checks every limit, and gives nothing back for an illegal project.
        expect(codec.fromRecords(codec.toRecords(state.project))).toEqual(state.project);
      }
      const undone = travelAll(state, 'undo');
      expect(JSON.stringify(undone.project)).toBe(untouched);
      expect(travelAll(undone, 'redo').project).toBe(state.project);
    }),
    { seed: 20270106, numRuns: 150 },
  );
});

test('a new edit ends what could be redone', () => {
  const edited = apply({ project: project([]), history: EMPTY_HISTORY }, toggleLoop);
  const other = apply(travelAll(edited, 'undo'), EDITS.addFrame);
  expect(takeStep(other.history, 'redo', other.project)).toBeNull();
});

test('the oldest steps give way to new ones', () => {
  let state = { project: project([], [], { name: '0' }), history: EMPTY_HISTORY };
  for (let step = 1; step <= MAX_UNDO_STEPS + 5; step++) {
    state = apply(state, (before) => ({ ...before, name: String(step) }));
  }
  expect(travelAll(state, 'undo').project.name).toBe('5');
});
