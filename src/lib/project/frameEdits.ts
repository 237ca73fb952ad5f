import { clamp, fitToRange } from '@/lib/range';
import { groupOf, regroup } from './membership';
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

/** Puts `replace(frame)` in a frame's place and group, unless that would pass the frame limit. */
export function replaceFrame(
  project: Project,
  frameId: string,
  replace: (frame: Frame) => Frame[],
): Project {
  const old = project.frames[indexOfFrame(project, frameId)];
  if (!old) return project;
  const parts = replace(old);
  const frames = project.frames.flatMap((frame) => (frame === old ? parts : frame));
  if (frames.length > MAX_FRAMES) return project;
  return regroup({ ...project, frames }, parts, groupOf(project, frameId));
}

/**
 * Appends a copy of the last frame, outside any group, or on an empty timeline a frame with every
 * motor at rest.
 */
export function addFrame(project: Project, id: string): Project {
  if (project.frames.length >= MAX_FRAMES) return project;
  const last = project.frames.at(-1) ?? {
    durationMs: DEFAULT_DURATION_MS,
    note: '',
    values: valuesFor(project.motors, restValue),
  };
  return { ...project, frames: [...project.frames, { ...last, id }] };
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

/** A frame joins a group by landing inside it, and stays in its own as long as it touches it. */
export function moveFrame(project: Project, frameId: string, toIndex: number): Project {
  const from = indexOfFrame(project, frameId);
  const to = clamp(toIndex, 0, project.frames.length - 1);
  if (from < 0 || from === to) return project;
  const frames = [...project.frames];
  const moved = frames.splice(from, 1);
  frames.splice(to, 0, ...moved);

  const [left, own, right] = [to - 1, to, to + 1].map((at) => groupOf(project, frames[at]?.id));
  const group = left === right ? left : [left, right].find((beside) => beside === own);
  return regroup({ ...project, frames }, moved, group);
}
