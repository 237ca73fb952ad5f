import type { Project } from './model';

export const MAX_UNDO_STEPS = 200;

/** A version of the project to go back or forward to. */
export interface Step {
  project: Project;
  /** The frame that the edit was about, to show it again. */
  frameId: string | null;
}

export interface History {
  undo: readonly Step[];
  redo: readonly Step[];
}

export type Direction = keyof History;

export const EMPTY_HISTORY: History = { undo: [], redo: [] };

export function recordStep(history: History, before: Step): History {
  return { undo: [...history.undo, before].slice(-MAX_UNDO_STEPS), redo: [] };
}

/** The step to restore and the history after it, or null at either end. */
export function takeStep(
  history: History,
  direction: Direction,
  current: Project,
): { step: Step; history: History } | null {
  const step = history[direction].at(-1);
  if (!step) return null;
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  return {
    step,
    history: {
      ...history,
      [direction]: history[direction].slice(0, -1),
      [opposite]: [...history[opposite], { ...step, project: current }],
    },
  };
}
