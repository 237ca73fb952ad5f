import { valueIn, type FrameRange, type Motor, type Project } from '@/lib/project/model';
import { contains, overlaps, type Edited } from '@/lib/project/rangeEdits';
import { blend } from './formula';
import { placeOf, startOf, timelineOf, type Timeline } from './timeline';
import { angleAfter } from './waysIn';

export type SteadyRefusal = 'oneFrame' | 'crossesGroup' | 'alreadySteady';

/** Why no servo at all can turn steadily across this range. */
export function steadyRangeRefusal({ groups }: Timeline, range: FrameRange) {
  if (range.first === range.last) return 'oneFrame';
  // A frame that plays at several times cannot lie on one line with frames that play once.
  const crossed = groups.filter((group) => overlaps(group, range) && !contains(group, range));
  return crossed.some(({ times }) => times > 1) ? 'crossesGroup' : null;
}

/** Puts one servo on the straight line in time from its angle before the range to its last frame. */
export function turnSteadily(
  project: Project,
  range: FrameRange,
  servo: Motor,
): Edited<SteadyRefusal> {
  const timeline = timelineOf(project);
  const { first, last } = range;
  const refusal = steadyRangeRefusal(timeline, range);
  if (refusal) return { refusal };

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
