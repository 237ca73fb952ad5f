import type { EditorState } from '@/lib/editor/editor';
import { valueAfter, valueAt } from '@/lib/motion/timeline';
import { valueIn, type Motor } from '@/lib/project/model';
import type { Playhead } from './playhead';
import { posedFrame } from './posing';

function posedValue(state: EditorState, motor: Motor): number | undefined {
  const frame = posedFrame(state);
  const value = frame && valueIn(frame, motor);
  return value && !value.hold ? value.target : undefined;
}

/** What a motor's tile shows: its value at the playhead, or where a held knob has it. */
export function shownValue(state: EditorState, at: Playhead, motor: Motor): number {
  return posedValue(state, motor) ?? valueAt(state.timeline, motor, at.elapsedMs, at.looped);
}

/** Every motor's value at the end of `place`, as a held knob has it. */
export function shownPoseAfter(state: EditorState, place: number): number[] {
  const { timeline } = state;
  const posed = timeline.frames[place]?.id === posedFrame(state)?.id;
  return timeline.motors.map(
    (motor) => (posed ? posedValue(state, motor) : undefined) ?? valueAfter(timeline, motor, place),
  );
}
