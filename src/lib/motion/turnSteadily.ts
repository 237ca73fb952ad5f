import { valueIn, type FrameRange, type Motor, type Project } from '@/lib/project/model';
import { holds, type Edited } from '@/lib/project/rangeEdits';
import { blend } from './formula';
import { groupAt, placeOf, startOf, timelineOf } from './timeline';
import { angleAfter } from './waysIn';

export type SteadyRefusal = 'oneFrame' | 'crossesGroup' | 'alreadySteady';

/** Puts one servo on the straight line in time from its angle before the range to its last frame. */
export function turnSteadily(
  project: Project,
  range: FrameRange,
  servo: Motor,
): Edited<SteadyRefusal> {
  const timeline = timelineOf(project);
  const { first, last } = range;
  if (first === last) return { refusal: 'oneFrame' };
  for (let index = first; index <= last; index++) {
    // A frame that plays at several times cannot lie on one line.
    const group = groupAt(timeline, index);
    if (group && group.times > 1 && !holds(group, range)) return { refusal: 'crossesGroup' };
  }

  const from = angleAfter(timeline, servo, first - 1);
  const to = angleAfter(timeline, servo, last);
  const startMs = startOf(timeline, placeOf(timeline, first));
  const endMsOf = (index: number) => startOf(timeline, placeOf(timeline, index) + 1) - startMs;

  const frames = project.frames.map((frame, index) => {
    if (index < first || index > last) return frame;
    const target = Math.round(blend(from, to, endMsOf(index), endMsOf(last)));
    if (target === valueIn(frame, servo).target) return frame;
    return { ...frame, values: { ...frame.values, [servo.id]: { target, hold: false } } };
  });
  const changed = frames.some((frame, index) => frame !== project.frames[index]);
  return changed ? { project: { ...project, frames } } : { refusal: 'alreadySteady' };
}
