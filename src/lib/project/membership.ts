import { isEqual, uniq } from 'es-toolkit';
import type { Frame, FrameRange, Group, Project } from './model';

export type GroupedFrames = Pick<Project, 'frames' | 'groups'>;

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function groupOf({ groups }: GroupedFrames, frameId: string | undefined): Group | undefined {
  return groups.find(({ frameIds }) => frameIds.some((id) => id === frameId));
}

export function rangeOfGroup(frames: readonly Frame[], { frameIds }: Group): FrameRange {
  const first = frames.findIndex(({ id }) => id === frameIds[0]);
  return { first, last: first + frameIds.length - 1 };
}

export function framesIn(frames: readonly Frame[], { first, last }: FrameRange): Frame[] {
  return frames.slice(first, last + 1);
}

/** Whether each group names neighbouring frames in their order, and no two share one. */
export function groupsFit({ frames, groups }: GroupedFrames): boolean {
  const members = groups.flatMap((group) => group.frameIds);
  return (
    [idsOf(groups), members].every((ids) => uniq(ids).length === ids.length) &&
    groups.every((group) =>
      isEqual(group.frameIds, idsOf(framesIn(frames, rangeOfGroup(frames, group)))),
    )
  );
}

/**
 * Brings the groups into line with frames that were just edited. The `arrivals` belong to `host`
 * alone, or without one to no group. A group that is left empty goes.
 */
export function regroup(project: Project, arrivals: readonly Frame[] = [], host?: Group): Project {
  const order = idsOf(project.frames);
  const arrived = new Set(idsOf(arrivals));
  const groups = project.groups.flatMap((group) => {
    const members = new Set(group.frameIds);
    const frameIds = order.filter((id) => (arrived.has(id) ? group === host : members.has(id)));
    if (frameIds.length === 0) return [];
    return isEqual(frameIds, group.frameIds) ? group : { ...group, frameIds };
  });
  return isEqual(groups, project.groups) ? project : { ...project, groups };
}

/** The same frames in the same groups, all with fresh ids. */
export function copyFrames({ frames, groups }: GroupedFrames, newId: () => string): GroupedFrames {
  const copies = frames.map((frame) => ({ ...frame, id: newId() }));
  return {
    frames: copies,
    groups: groups.map((group) => ({
      ...group,
      id: newId(),
      frameIds: idsOf(framesIn(copies, rangeOfGroup(frames, group))),
    })),
  };
}
