import { copyFrames } from './membership';
import { NAME_LENGTH, valueIn, type Project } from './model';
import { textProblem } from './typedText';

export function createProject(id: string, name: string, now: string): Project {
  return {
    id,
    name: name.trim(),
    createdAt: now,
    updatedAt: now,
    loop: false,
    motors: [],
    frames: [],
    groups: [],
  };
}

export function renameProject(project: Project, typed: string): Project {
  const name = typed.trim();
  if (name === project.name || textProblem(name, NAME_LENGTH)) return project;
  return { ...project, name };
}

export function toggleLoop(project: Project): Project {
  return { ...project, loop: !project.loop };
}

/** A copy called `name`, with fresh ids throughout. */
export function duplicateProject(
  project: Project,
  name: string,
  newId: () => string,
  now: string,
): Project {
  const motors = project.motors.map((original) => ({ original, id: newId() }));
  const { frames, groups } = copyFrames(project, newId);
  return {
    ...createProject(newId(), name, now),
    loop: project.loop,
    motors: motors.map(({ original, id }) => ({ ...original, id })),
    frames: frames.map((frame) => ({
      ...frame,
      values: Object.fromEntries(motors.map(({ original, id }) => [id, valueIn(frame, original)])),
    })),
    groups,
  };
}
