import type { Version } from './command';

export const MAX_UNDO_STEPS = 200;

export type Direction = 'undo' | 'redo';

/** One edit, as the version that each direction leads to. */
export type Step = Record<Direction, Version>;

export type History = Record<Direction, readonly Step[]>;

export const EMPTY_HISTORY: History = { undo: [], redo: [] };

export function recordStep(history: History, step: Step): History {
  return { undo: [...history.undo, step].slice(-MAX_UNDO_STEPS), redo: [] };
}

/** The version to restore and the history after it, or null at either end. */
export function takeStep(
  history: History,
  direction: Direction,
): (Version & { history: History }) | null {
  const step = history[direction].at(-1);
  if (!step) return null;
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  return {
    ...step[direction],
    history: {
      ...history,
      [direction]: history[direction].slice(0, -1),
      [opposite]: [...history[opposite], step],
    },
  };
}
