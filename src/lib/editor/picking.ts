import { indexOfFrame } from '@/lib/project/frameEdits';
import type { FrameRange } from '@/lib/project/model';
import type { Version } from './command';

export function rangeBetween(one: number, other: number): FrameRange {
  return { first: Math.min(one, other), last: Math.max(one, other) };
}

/** The first tap picks one end, the second the other, and a third begins again. */
export function pickedRange(range: FrameRange | null, index: number): FrameRange {
  return rangeBetween(range && range.first === range.last ? range.first : index, index);
}

/** Shift-click reaches from the range, or with none from the current frame, to `index`. */
export function extendedRange({ project, selection }: Version, index: number): FrameRange {
  const { range, frameId } = selection;
  if (range) return rangeBetween(index < range.first ? range.last : range.first, index);
  const current = selection.selecting ? -1 : indexOfFrame(project, frameId ?? '');
  return rangeBetween(current < 0 ? index : current, index);
}
