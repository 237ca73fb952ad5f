import { copyFrames, framesIn, rangeOfGroup, regroup, type GroupedFrames } from './membership';
import { MAX_FRAMES, type FrameRange, type Group, type Project } from './model';

export type InsertRefusal = 'cutsGroup' | 'noRoom';

export type Edited<Reason> = { project: Project } | { refusal: Reason };

export function contains(outer: FrameRange, inner: FrameRange): boolean {
  return outer.first <= inner.first && inner.last <= outer.last;
}

export function overlaps(one: FrameRange, other: FrameRange): boolean {
  return one.first <= other.last && other.first <= one.last;
}

interface GroupsMet {
  /** Those that lie wholly in the range. */
  whole: Group[];
  /** The one that the range is a part of. */
  host?: Group;
  /** Whether the range runs over the edge of any other. */
  cuts: boolean;
}

function groupsMetBy({ frames, groups }: GroupedFrames, range: FrameRange): GroupsMet {
  const met: GroupsMet = { whole: [], cuts: false };
  for (const group of groups) {
    const own = rangeOfGroup(frames, group);
    if (contains(range, own)) met.whole.push(group);
    else if (contains(own, range)) met.host = group;
    else if (overlaps(own, range)) met.cuts = true;
  }
  return met;
}

/** Puts new frames after the range, and in its group if the range is a part of one. */
export function insertAfter(
  project: Project,
  range: FrameRange,
  added: GroupedFrames,
): Edited<InsertRefusal> {
  const { host, cuts } = groupsMetBy(project, range);
  if (cuts) return { refusal: 'cutsGroup' };
  if (project.frames.length + added.frames.length > MAX_FRAMES) return { refusal: 'noRoom' };

  const frames = [...project.frames];
  frames.splice(range.last + 1, 0, ...added.frames);
  const groups = [...project.groups, ...added.groups];
  return { project: regroup({ ...project, frames, groups }, host && added.frames, host) };
}

export function duplicateRange(project: Project, range: FrameRange, newId: () => string) {
  const frames = framesIn(project.frames, range);
  const groups = groupsMetBy(project, range).whole;
  return insertAfter(project, range, copyFrames({ frames, groups }, newId));
}

export function deleteRange(project: Project, { first, last }: FrameRange): Project {
  const frames = project.frames.filter((_, index) => index < first || index > last);
  return regroup({ ...project, frames });
}
