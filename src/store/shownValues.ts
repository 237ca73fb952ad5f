import type { EditorState } from '@/lib/editor/editor';
import { valueAfter, valueAt, type Timeline } from '@/lib/motion/timeline';
import { valueIn, type Frame, type Motor } from '@/lib/project/model';
import type { Playhead } from './playhead';
import { posedFrame } from './posing';

function posedValue(frame: Frame | undefined, motor: Motor): number | undefined {
  const value = frame && valueIn(frame, motor);
  return value && !value.hold ? value.target : undefined;
}

/** What a motor's tile shows: its value at the playhead, or where a held knob has it. */
export function shownValue(state: EditorState, at: Playhead, motor: Motor): number {
  return (
    posedValue(posedFrame(state), motor) ?? valueAt(state.timeline, motor, at.elapsedMs, at.looped)
  );
}

/** A motor's value at the end of `place`, with the frame that a held knob has `posed` in its place. */
export function shownValueAfter(
  timeline: Timeline,
  posed: Frame | undefined,
  motor: Motor,
  place: number,
): number {
  const frame = timeline.frames[place]?.id === posed?.id ? posed : undefined;
  return posedValue(frame, motor) ?? valueAfter(timeline, motor, place);
}
