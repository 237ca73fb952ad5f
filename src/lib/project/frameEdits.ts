import { clamp, fitToRange } from '@/lib/range';
import {
  DEFAULT_DURATION_MS,
  DURATION_MS,
  MAX_FRAMES,
  NOTE_LENGTH,
  restValue,
  type Frame,
  type FrameValue,
  type Motor,
  type Project,
} from './model';
import { fittedValue } from './motorEdits';
import { textProblem } from './typedText';

export function indexOfFrame(project: Project, frameId: string): number {
  return project.frames.findIndex(({ id }) => id === frameId);
}

export function valuesFor(
  motors: readonly Motor[],
  valueOf: (motor: Motor) => FrameValue,
): Frame['values'] {
  return Object.fromEntries(motors.map((motor) => [motor.id, valueOf(motor)]));
}

/** Puts `replace(frame)` in a frame's place, unless that would pass the frame limit. */
export function replaceFrame(
  project: Project,
  frameId: string,
  replace: (frame: Frame) => Frame[],
): Project {
  if (indexOfFrame(project, frameId) < 0) return project;
  const frames = project.frames.flatMap((frame) => (frame.id === frameId ? replace(frame) : frame));
  return frames.length > MAX_FRAMES ? project : { ...project, frames };
}

/** Appends a copy of the last frame or, on an empty timeline, a frame with every motor at rest. */
export function addFrame(project: Project, id: string): Project {
  const last = project.frames.at(-1);
  if (last) return duplicateFrame(project, last.id, id);
  const values = valuesFor(project.motors, restValue);
  return { ...project, frames: [{ id, durationMs: DEFAULT_DURATION_MS, note: '', values }] };
}

export function duplicateFrame(project: Project, frameId: string, id: string): Project {
  return replaceFrame(project, frameId, (frame) => [frame, { ...frame, id }]);
}

export function deleteFrame(project: Project, frameId: string): Project {
  return replaceFrame(project, frameId, () => []);
}

/** Replaces the frame with the draft's id, with every number fitted to its range. */
export function saveFrame(project: Project, draft: Frame): Project {
  if (textProblem(draft.note, NOTE_LENGTH)) return project;
  return replaceFrame(project, draft.id, () => [
    {
      id: draft.id,
      durationMs: fitToRange(draft.durationMs, DURATION_MS),
      note: draft.note.trim(),
      values: valuesFor(project.motors, (motor) => fittedValue(draft, motor)),
    },
  ]);
}

export function moveFrame(project: Project, frameId: string, toIndex: number): Project {
  const from = indexOfFrame(project, frameId);
  const to = clamp(toIndex, 0, project.frames.length - 1);
  if (from < 0 || from === to) return project;
  const frames = [...project.frames];
  frames.splice(to, 0, ...frames.splice(from, 1));
  return { ...project, frames };
}
