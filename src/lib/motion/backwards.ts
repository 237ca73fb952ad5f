import { isEqual, rangeRight } from 'es-toolkit';
import { valuesFor } from '@/lib/project/frameEdits';
import { idsOf } from '@/lib/project/membership';
import type { Frame, FrameRange, Group, Project } from '@/lib/project/model';
import { contains, insertAfter } from '@/lib/project/rangeEdits';
import {
  groupAt,
  placeOf,
  startOf,
  timelineOf,
  valueAfter,
  type Timeline,
  type TimelineGroup,
} from './timeline';

/** Adds the frames that take the robot back through the range, to the pose that it came from. */
export function addBackwards(project: Project, range: FrameRange, newId: () => string) {
  const timeline = timelineOf(project);
  const parts = indexesBackwards(range).flatMap((index) => {
    const group = groupAt(timeline, index);
    if (!group || !contains(range, group)) {
      return { frames: [retrace(timeline, placeOf(timeline, index), newId())], groups: [] };
    }
    return index === group.last ? retraceGroup(timeline, group, newId) : [];
  });
  return insertAfter(project, range, {
    frames: parts.flatMap((part) => part.frames),
    groups: parts.flatMap((part) => part.groups),
  });
}

function indexesBackwards({ first, last }: FrameRange): number[] {
  return rangeRight(first, last + 1);
}

/** The frame that undoes the one at `place`. */
function retrace(timeline: Timeline, place: number, id: string): Frame {
  const values = valuesFor(timeline.motors, (motor) => ({
    // Subtracting from zero, unlike negating, never gives -0.
    target:
      motor.type === 'servo'
        ? valueAfter(timeline, motor, place - 1)
        : 0 - valueAfter(timeline, motor, place),
    hold: false,
  }));
  const durationMs = startOf(timeline, place + 1) - startOf(timeline, place);
  return { id, durationMs, note: '', values };
}

/** A group comes back as a group. If its first pass differs from the rest, that one follows alone. */
function retraceGroup(timeline: Timeline, group: TimelineGroup, newId: () => string) {
  const retracePass = (pass: number) =>
    indexesBackwards(group).map((index) =>
      retrace(timeline, placeOf(timeline, index, pass), newId()),
    );
  const repeat = (frames: Frame[], times: number): Group[] => [
    { id: newId(), name: group.name, times, frameIds: idsOf(frames) },
  ];

  const first = retracePass(1);
  const later = retracePass(2);
  if (first.every((frame, at) => isEqual(frame.values, later[at]?.values))) {
    return { frames: first, groups: repeat(first, group.times) };
  }
  return {
    frames: [...later, ...first],
    groups: group.times > 2 ? repeat(later, group.times - 1) : [],
  };
}
