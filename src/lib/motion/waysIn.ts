import type { Motor } from '@/lib/project/model';
import { groupAt, placeOf, valueAfter, type Timeline } from './timeline';

/** How the robot can come to a frame: in order, from the end of the frame's group, or by Loop. */
export interface WayIn {
  by: 'order' | 'repeat' | 'loop';
  /** The frame that it comes from, or -1 for home. */
  fromIndex: number;
}

/** Every way into frame `index`, the one in order first. */
export function waysInto(timeline: Timeline, index: number, loop: boolean): [WayIn, ...WayIn[]] {
  const ways: [WayIn, ...WayIn[]] = [{ by: 'order', fromIndex: index - 1 }];
  const group = groupAt(timeline, index);
  if (group?.first === index && group.times > 1) ways.push({ by: 'repeat', fromIndex: group.last });
  if (loop && index === 0) ways.push({ by: 'loop', fromIndex: timeline.storedFrames.length - 1 });
  return ways;
}

/** A servo's angle at the end of frame `index`, which is the same in every pass. -1 gives home. */
export function angleAfter(timeline: Timeline, servo: Motor, index: number): number {
  return valueAfter(timeline, servo, placeOf(timeline, index));
}

/** How far, and which way, a servo turns in frame `index` when the robot comes this way. */
export function turnInto(timeline: Timeline, servo: Motor, index: number, wayIn: WayIn): number {
  return angleAfter(timeline, servo, index) - angleAfter(timeline, servo, wayIn.fromIndex);
}
