import { indexOfFrame, replaceFrame, valuesFor } from '@/lib/project/frameEdits';
import {
  DURATION_MS,
  MAX_FRAMES,
  servosOf,
  valueIn,
  type Frame,
  type Project,
} from '@/lib/project/model';
import { blend } from './formula';
import { findTooFast } from './servoSpeed';
import { timelineOf, type Timeline } from './timeline';
import { angleAfter, turnInto, waysInto, type WayIn } from './waysIn';

export type SmoothRefusal =
  | { reason: 'nothingTurns' | 'tooShort' | 'noRoom' | 'tooFast' }
  /** The pieces are eased from the frame before, and this way in starts somewhere else. */
  | { reason: 'jumps'; wayIn: WayIn };

export type Smoothing =
  { refusal: null; project: Project; lastFrameId: string } | { refusal: SmoothRefusal };

/** A slow start, a quick middle and a slow end. */
const FEWEST_PIECES = 3;
const MOST_PIECES = 5;

export const SHORTEST_SMOOTHABLE_MS = FEWEST_PIECES * DURATION_MS.min;

/**
 * Replaces a frame with ordinary linear frames that together start and end gently, by every way
 * in. They keep its total time, its end pose and what its DC motors do.
 */
export function smoothFrame(project: Project, frameId: string, newId: () => string): Smoothing {
  const timeline = timelineOf(project);
  const index = indexOfFrame(project, frameId);
  const frame = project.frames[index];
  const servos = servosOf(project.motors);
  const ways = waysInto(timeline, index, project.loop);
  const turning = ways.find((way) => servos.some((servo) => turnInto(timeline, servo, index, way)));
  if (!frame || !turning) return { refusal: { reason: 'nothingTurns' } };
  if (turning.by !== 'order') return { refusal: { reason: 'jumps', wayIn: turning } };
  if (frame.durationMs < SHORTEST_SMOOTHABLE_MS) return { refusal: { reason: 'tooShort' } };

  const room = MAX_FRAMES - project.frames.length + 1;
  const count = Math.min(MOST_PIECES, Math.floor(frame.durationMs / DURATION_MS.min), room);
  if (count < FEWEST_PIECES) return { refusal: { reason: 'noRoom' } };

  const pieces = easedPieces(timeline, frame, count, newId);
  const smoothed = replaceFrame(project, frameId, () => pieces);
  const result = timelineOf(smoothed);

  const firstShare = (pieces[0]?.durationMs ?? 0) / frame.durationMs;
  const startsGently = (way: WayIn) =>
    servos.every((servo) => {
      const whole = turnInto(timeline, servo, index, way);
      const start = angleAfter(result, servo, index) - angleAfter(timeline, servo, way.fromIndex);
      return start * whole >= 0 && Math.abs(start) <= Math.ceil(Math.abs(whole) * firstShare);
    });
  const wayIn = ways.find((way) => !startsGently(way));
  if (wayIn) return { refusal: { reason: 'jumps', wayIn } };

  if (pieces.some((_, piece) => findTooFast(result, index + piece, project.loop))) {
    return { refusal: { reason: 'tooFast' } };
  }
  return { refusal: null, project: smoothed, lastFrameId: pieces.at(-1)?.id ?? frameId };
}

function easedPieces(timeline: Timeline, frame: Frame, count: number, newId: () => string) {
  const before = timeline.storedFrames.indexOf(frame) - 1;
  const cutAt = (piece: number) =>
    Math.round((frame.durationMs * piece) / count / DURATION_MS.step) * DURATION_MS.step;

  return Array.from({ length: count }, (_, piece): Frame => {
    // Each piece ends where the original frame would be at the eased time.
    const easedMs = easeInOut(cutAt(piece + 1) / frame.durationMs) * frame.durationMs;
    return {
      id: piece === 0 ? frame.id : newId(),
      durationMs: cutAt(piece + 1) - cutAt(piece),
      note: piece === 0 ? frame.note : '',
      values: valuesFor(timeline.motors, (motor) => {
        const value = valueIn(frame, motor);
        if (motor.type === 'dc') return piece === 0 ? value : { ...value, hold: true };
        const from = angleAfter(timeline, motor, before);
        const angle = blend(from, value.target, easedMs, frame.durationMs);
        return { target: Math.round(angle), hold: false };
      }),
    };
  });
}

function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}
