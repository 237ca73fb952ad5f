import { NAME_LENGTH, valueIn, type Project } from './model';
import { lengthOf, textProblem } from './typedText';

export function createProject(id: string, name: string, now: string): Project {
  return {
    id,
    name: name.trim(),
    createdAt: now,
    updatedAt: now,
    loop: false,
    motors: [],
    frames: [],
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

/** A copy with fresh ids throughout. A long name is shortened to leave room for `suffix`. */
export function duplicateProject(
  project: Project,
  suffix: string,
  newId: () => string,
  now: string,
): Project {
  const kept = Array.from(project.name).slice(0, NAME_LENGTH.max - lengthOf(suffix));
  const motors = project.motors.map((original) => ({ original, id: newId() }));
  return {
    ...createProject(newId(), kept.join('').trimEnd() + suffix, now),
    loop: project.loop,
    motors: motors.map(({ original, id }) => ({ ...original, id })),
    frames: project.frames.map((frame) => ({
      ...frame,
      id: newId(),
      values: Object.fromEntries(motors.map(({ original, id }) => [id, valueIn(frame, original)])),
    })),
  };
}
