import { indexOfFrame, replaceFrame, valuesFor } from '@/lib/project/frameEdits';
import {
  DURATION_MS,
  MAX_FRAMES,
  servosOf,
  valueIn,
  type Frame,
  type Project,
} from '@/lib/project/model';
import { findTooFast } from './servoSpeed';
import { placeOf, startOf, timelineOf, valueAfter, valueAt } from './timeline';

export type SmoothRefusal = 'nothingTurns' | 'tooShort' | 'noRoom' | 'tooFast' | 'loopJumps';

export type Smoothing =
  { refusal: null; project: Project; lastFrameId: string } | { refusal: SmoothRefusal };

/** A slow start, a quick middle and a slow end. */
const FEWEST_PIECES = 3;
const MOST_PIECES = 5;

export const SHORTEST_SMOOTHABLE_MS = FEWEST_PIECES * DURATION_MS.min;

/**
 * Replaces a frame with ordinary linear frames that together start and end gently. They keep its
 * total time, its end pose and what its DC motors do.
 */
export function smoothFrame(project: Project, frameId: string, newId: () => string): Smoothing {
  const timeline = timelineOf(project);
  const index = indexOfFrame(project, frameId);
  const frame = project.frames[index];
  const place = placeOf(timeline, index);
  const turns = servosOf(project.motors).some(
    (motor) => valueAfter(timeline, motor, place) !== valueAfter(timeline, motor, place - 1),
  );
  if (!frame || !turns) return { refusal: 'nothingTurns' };
  if (frame.durationMs < SHORTEST_SMOOTHABLE_MS) return { refusal: 'tooShort' };

  const room = MAX_FRAMES - project.frames.length + 1;
  const count = Math.min(MOST_PIECES, Math.floor(frame.durationMs / DURATION_MS.min), room);
  if (count < FEWEST_PIECES) return { refusal: 'noRoom' };

  const cutAt = (piece: number) =>
    Math.round((frame.durationMs * piece) / count / DURATION_MS.step) * DURATION_MS.step;
  const pieces = Array.from({ length: count }, (_, piece): Frame => {
    // Each piece ends where the original frame would be at the eased time.
    const easedMs = easeInOut(cutAt(piece + 1) / frame.durationMs) * frame.durationMs;
    const timeMs = startOf(timeline, place) + easedMs;
    return {
      id: piece === 0 ? frame.id : newId(),
      durationMs: cutAt(piece + 1) - cutAt(piece),
      note: piece === 0 ? frame.note : '',
      values: valuesFor(project.motors, (motor) => {
        if (motor.type === 'servo') {
          return { target: Math.round(valueAt(timeline, motor, timeMs)), hold: false };
        }
        return piece === 0 ? valueIn(frame, motor) : { ...valueIn(frame, motor), hold: true };
      }),
    };
  });

  const smoothed = replaceFrame(project, frameId, () => pieces);
  const result = timelineOf(smoothed);
  if (pieces.some((_, piece) => findTooFast(result, index + piece, false))) {
    return { refusal: 'tooFast' };
  }
  // The first frame is eased from home, which a later pass may be far from.
  if (findTooFast(result, index, project.loop)) return { refusal: 'loopJumps' };
  return { refusal: null, project: smoothed, lastFrameId: pieces.at(-1)?.id ?? frameId };
}

function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}
