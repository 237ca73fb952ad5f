import { takeWhile } from 'es-toolkit';
import { indexOfFrame } from '@/lib/project/frameEdits';
import { valueIn, type Motor, type Project } from '@/lib/project/model';
import type { Command, Version } from './command';
import { withValue } from './pending';

/** A motor's value that was just changed in one frame. */
export interface LastPose {
  motor: Motor;
  /** The frame's place in `project.frames`. */
  index: number;
  target: number;
  /** How many of the next frames still hold the servo's old angle. */
  heldCount: number;
}

/** What the edit from `before` posed. Trying again on one servo keeps the frames that held on. */
export function findLastPose(
  before: Project,
  { project, selection }: Version,
  earlier: LastPose | null,
): LastPose | null {
  const motor = project.motors.find(({ id }) => id === selection.motorId);
  const index = indexOfFrame(project, selection.frameId ?? '');
  const [old, frame] = [before.frames[index], project.frames[index]];
  if (!motor || !old || !frame) return null;

  const { target } = valueIn(frame, motor);
  const later = project.frames.slice(index + 1).map((next) => valueIn(next, motor).target);
  const again = earlier?.motor === motor && earlier.index === index && earlier.heldCount > 0;
  const oldTarget = again ? later[0] : valueIn(old, motor).target;
  const leftBehind = motor.type === 'servo' && oldTarget !== target;
  const heldCount = leftBehind ? takeWhile(later, (angle) => angle === oldTarget).length : 0;
  return { motor, index, target, heldCount };
}

/** Gives the new angle to the frames that held the old one. */
export function changeHeldFrames({ motor, index, target, heldCount }: LastPose): Command {
  return ({ project }) => ({
    project: {
      ...project,
      frames: project.frames.map((frame, at) =>
        at > index && at <= index + heldCount ? withValue(frame, motor, { target }) : frame,
      ),
    },
    selection: { motorId: motor.id },
  });
}
