import { isEqual } from 'es-toolkit';
import { fitToRange } from '@/lib/range';
import { framesIn, groupOf, groupsFit, idsOf } from './membership';
import { GROUP_NAME_LENGTH, TIMES, type FrameRange, type Group, type Project } from './model';
import type { Edited } from './rangeEdits';
import { textProblem } from './typedText';

/**
 * The group that the range already is, or else a new one that plays it twice. There is none if the
 * range shares only some frames with a group, since groups never overlap or nest.
 */
export function groupFor(project: Project, range: FrameRange, id: string): Group | undefined {
  const frameIds = idsOf(framesIn(project.frames, range));
  const free = frameIds.every((frameId) => !groupOf(project, frameId));
  if (free) return { id, name: '', times: 2, frameIds };
  return project.groups.find((group) => isEqual(group.frameIds, frameIds));
}

/** Adds the group, or replaces the one with its id. */
export function saveGroup(project: Project, draft: Group): Edited<'nestsGroup' | 'nameTooLong'> {
  if (textProblem(draft.name, GROUP_NAME_LENGTH)) return { refusal: 'nameTooLong' };
  const group = { ...draft, name: draft.name.trim(), times: fitToRange(draft.times, TIMES) };
  if (project.groups.some((old) => isEqual(old, group))) return { project };

  const grouped = { ...project, groups: [...ungroup(project, group.id).groups, group] };
  return groupsFit(grouped) ? { project: grouped } : { refusal: 'nestsGroup' };
}

/** The group's frames stay, and play once. */
export function ungroup(project: Project, groupId: string): Project {
  const groups = project.groups.filter(({ id }) => id !== groupId);
  return groups.length === project.groups.length ? project : { ...project, groups };
}
