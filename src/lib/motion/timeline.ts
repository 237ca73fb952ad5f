import { restOf, valueIn, type Frame, type Motor, type Project } from '@/lib/project/model';
import { clamp } from '@/lib/range';
import { indexOfSpan, spanEdges } from '@/lib/spans';
import { blend } from './formula';

export interface Timeline {
  readonly motors: readonly Motor[];
  readonly frames: readonly Frame[];
  /** When each frame starts, and last when the timeline ends. */
  readonly edgesMs: readonly number[];
  readonly totalMs: number;
}

export function timelineOf({ motors, frames }: Pick<Project, 'motors' | 'frames'>): Timeline {
  const edgesMs = spanEdges(frames.map((frame) => frame.durationMs));
  return { motors, frames, edgesMs, totalMs: edgesMs.at(-1) ?? 0 };
}

/** When frame `index` starts, which is when the frame before it ends. */
export function startOf(timeline: Timeline, index: number): number {
  return timeline.edgesMs[index] ?? timeline.totalMs;
}

/** The frame that plays at `timeMs`. A frame owns its end and not its start. */
export function frameIndexAt(timeline: Timeline, timeMs: number): number {
  return indexOfSpan(timeline.edgesMs, timeMs);
}

/**
 * A motor's angle or speed at the end of frame `index`, with hold resolved; index -1 gives its
 * value before the first frame. `looped` means a pass after the first, which follows the last frame.
 */
export function valueAfter(
  timeline: Timeline,
  motor: Motor,
  index: number,
  looped = false,
): number {
  for (let at = index; at >= 0; at--) {
    const frame = timeline.frames[at];
    const value = frame && valueIn(frame, motor);
    if (value && !value.hold) return value.target;
  }
  return looped ? valueAfter(timeline, motor, timeline.frames.length - 1) : restOf(motor);
}

/** A motor's angle, unrounded, or its speed at `timeMs` into a pass. */
export function valueAt(timeline: Timeline, motor: Motor, timeMs: number, looped = false): number {
  const index = frameIndexAt(timeline, timeMs);
  const frame = timeline.frames[index];
  if (!frame || timeMs <= 0) return valueAfter(timeline, motor, -1, looped);

  const target = valueAfter(timeline, motor, index, looped);
  if (motor.type === 'dc') return target;
  const from = valueAfter(timeline, motor, index - 1, looped);
  const elapsedMs = clamp(timeMs - startOf(timeline, index), 0, frame.durationMs);
  return blend(from, target, elapsedMs, frame.durationMs);
}
