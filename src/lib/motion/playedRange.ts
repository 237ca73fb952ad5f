import type { FrameRange } from '@/lib/project/model';
import { contains } from '@/lib/project/rangeEdits';
import { groupAt, placeOf, startOf, type Timeline } from './timeline';

/**
 * The places between which a range plays, with no other frame among them. A whole group plays
 * every pass. A range that leaves a group from its middle does so in the last pass.
 */
export function placesOf(timeline: Timeline, range: FrameRange) {
  const opening = groupAt(timeline, range.first);
  const closing = groupAt(timeline, range.last);
  const leaves = opening && opening.first < range.first && opening.last < range.last;
  const completes = closing && contains(range, closing);
  return {
    fromFrame: placeOf(timeline, range.first, leaves ? opening.times : 1),
    lastFrame: placeOf(timeline, range.last, completes ? closing.times : 1),
  };
}

export function playedMs(timeline: Timeline, range: FrameRange): number {
  const { fromFrame, lastFrame } = placesOf(timeline, range);
  return startOf(timeline, lastFrame + 1) - startOf(timeline, fromFrame);
}
