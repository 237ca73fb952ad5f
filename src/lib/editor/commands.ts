import { isEqual } from 'es-toolkit';
import * as smoothing from '@/lib/motion/smooth';
import * as frames from '@/lib/project/frameEdits';
import {
  MAX_FRAMES,
  NOTE_LENGTH,
  valueIn,
  type Frame,
  type Motor,
  type Project,
} from '@/lib/project/model';
import * as motors from '@/lib/project/motorEdits';
import * as projects from '@/lib/project/projectEdits';
import { textProblem } from '@/lib/project/typedText';
import type { Command } from './command';

const isFull = (project: Project) => project.frames.length >= MAX_FRAMES;

export const toggleLoop: Command = ({ project }) => ({ project: projects.toggleLoop(project) });

export const addFrame: Command<'noRoom'> = ({ project }, newId) => {
  if (isFull(project)) return { refusal: 'noRoom' };
  const frameId = newId();
  return { project: frames.addFrame(project, frameId), selection: { frameId } };
};

export function duplicateFrame(frameId: string): Command<'noRoom'> {
  return ({ project }, newId) => {
    if (isFull(project)) return { refusal: 'noRoom' };
    const copyId = newId();
    return {
      project: frames.duplicateFrame(project, frameId, copyId),
      selection: { frameId: copyId },
      undoShows: { frameId },
    };
  };
}

export function deleteFrame(frameId: string): Command {
  return ({ project }) => {
    const index = frames.indexOfFrame(project, frameId);
    const neighbour = project.frames[index - 1] ?? project.frames[index + 1];
    return {
      project: frames.deleteFrame(project, frameId),
      selection: { frameId: neighbour?.id ?? null },
      undoShows: { frameId },
    };
  };
}

export function moveFrame(frameId: string, toIndex: number): Command {
  return ({ project }) => ({
    project: frames.moveFrame(project, frameId, toIndex),
    selection: { frameId },
  });
}

export function smoothFrame(frameId: string): Command<smoothing.SmoothRefusal> {
  return ({ project }, newId) => {
    const smoothed = smoothing.smoothFrame(project, frameId, newId);
    if (smoothed.refusal) return smoothed;
    return {
      project: smoothed.project,
      selection: { frameId: smoothed.lastFrameId },
      undoShows: { frameId },
    };
  };
}

/** On an empty timeline the draft becomes frame 1. */
export function saveFrame(draft: Frame): Command<'noteTooLong'> {
  return ({ project }) => {
    if (textProblem(draft.note, NOTE_LENGTH)) return { refusal: 'noteTooLong' };
    const old = project.frames.find(({ id }) => id === draft.id);
    if (isEqual(old, draft)) return { project };
    const moved = project.motors.find(
      (motor) => old && !isEqual(valueIn(old, motor), valueIn(draft, motor)),
    );
    const holder = project.frames.length > 0 ? project : frames.addFrame(project, draft.id);
    return {
      project: frames.saveFrame(holder, draft),
      selection: { frameId: draft.id, motorId: moved?.id ?? null },
    };
  };
}

export function saveMotor(draft: Motor): Command<'invalidMotor'> {
  return ({ project }) => {
    if (!motors.canSaveMotor(project, draft)) return { refusal: 'invalidMotor' };
    if (project.motors.some((motor) => isEqual(motor, draft))) return { project };
    return { project: motors.saveMotor(project, draft), selection: { motorId: draft.id } };
  };
}

export function removeMotor(motorId: string): Command {
  return ({ project }) => ({
    project: motors.removeMotor(project, motorId),
    selection: { motorId },
  });
}
