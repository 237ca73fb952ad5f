import { timelineOf, type Timeline } from '@/lib/motion/timeline';
import type { Project } from '@/lib/project/model';
import { createProject } from '@/lib/project/projectEdits';
import { NOTHING_SELECTED, type Command, type Selection, type Version } from './command';
import { saveFrame, saveMotor } from './commands';
import { findLastPose, type LastPose } from './heldAngle';
import { EMPTY_HISTORY, recordStep, takeStep, type Direction, type History } from './history';
import type { Pending } from './pending';

export interface EditorState extends Version {
  /** Null while no project is open. `project` is then an empty one. */
  projectId: string | null;
  timeline: Timeline;
  history: History;
  pending: Pending | null;
  lastPose: LastPose | null;
}

const NO_PROJECT = createProject('', '', '');

export const CLOSED: EditorState = {
  projectId: null,
  project: NO_PROJECT,
  timeline: timelineOf(NO_PROJECT),
  selection: NOTHING_SELECTED,
  history: EMPTY_HISTORY,
  pending: null,
  lastPose: null,
};

export interface Editor {
  /** A project that was open before has its history still. */
  open(project: Project): void;
  close(): void;
  /** Returns the reason for a refusal, or null. An edit that is made ends the pending one. */
  run<Reason>(command: Command<Reason>): Reason | null;
  stepHistory(direction: Direction): void;
  select(selection: Partial<Selection>): void;
  /** Begins the pending edit, or shows its next state. */
  preview(pending: Pending): void;
  /** Makes the pending edit one undo step. A refused one stays pending, and gives false. */
  commit(): boolean;
  /** Commits a knob's edit. A command, Undo or closing does so first: it may come from another hand. */
  commitKnob(): void;
  cancel(): void;
}

interface EditorOptions {
  newId(): string;
  onChange(state: EditorState): void;
}

export function createEditor({ newId, onChange }: EditorOptions): Editor {
  const histories = new Map<string | null, History>();
  let state = CLOSED;

  const set = (fields: Partial<EditorState>) => onChange((state = { ...state, ...fields }));

  function show({ project, selection }: Version, history: History, lastPose: LastPose | null) {
    histories.set(state.projectId, history);
    set({ project, selection, timeline: timelineOf(project), history, lastPose, pending: null });
  }

  function run<Reason>(command: Command<Reason>) {
    const outcome = command(state, newId);
    if ('refusal' in outcome) return outcome.refusal;
    if (outcome.project === state.project || state.projectId === null) return null;

    const range = haveSameOrder(outcome.project, state.project) ? state.selection.range : null;
    const selection = {
      ...state.selection,
      frameId: null,
      motorId: null,
      range,
      ...outcome.selection,
    };
    const { frameId, motorId } = selection;
    const redo = { project: outcome.project, selection };
    const undo = {
      project: state.project,
      selection: { ...state.selection, frameId, motorId, ...outcome.undoShows },
    };
    const lastPose = findLastPose(state.project, redo, state.lastPose);
    show(redo, recordStep(state.history, { undo, redo }), lastPose);
    return null;
  }

  function cancel() {
    if (state.pending) set({ pending: null });
  }

  function commit() {
    const { pending } = state;
    if (!pending) return false;
    const refusal = pending.frame ? run(saveFrame(pending.frame)) : run(saveMotor(pending.motor));
    if (!refusal) cancel();
    return !refusal;
  }

  function commitKnob() {
    if (state.pending?.by === 'knob') commit();
  }

  return {
    open(project) {
      const history = histories.get(project.id) ?? EMPTY_HISTORY;
      set({ ...CLOSED, projectId: project.id, project, timeline: timelineOf(project), history });
    },
    close() {
      commitKnob();
      set(CLOSED);
    },
    run(command) {
      commitKnob();
      return run(command);
    },
    stepHistory(direction) {
      commitKnob();
      const taken = takeStep(state.history, direction);
      if (!taken) return;
      // Renaming is no undo step, and neither is starting or ending a selection.
      const project = { ...taken.project, name: state.project.name };
      const selecting = state.selection.selecting && project.frames.length > 0;
      const range = selecting ? taken.selection.range : null;
      show({ project, selection: { ...taken.selection, selecting, range } }, taken.history, null);
    },
    select: (selection) => set({ selection: { ...state.selection, motorId: null, ...selection } }),
    preview: (pending) => set({ pending }),
    commit,
    commitKnob,
    cancel,
  };
}

function haveSameOrder({ frames: a }: Project, { frames: b }: Project) {
  return a.length === b.length && a.every(({ id }, index) => id === b[index]?.id);
}
