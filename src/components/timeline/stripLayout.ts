import { blend } from '@/lib/motion/formula';
import { placesOf } from '@/lib/motion/playedRange';
import { groupAt, placeAt, placeOf, startOf, storedAt, type Timeline } from '@/lib/motion/timeline';
import { DURATION_MS, type FrameRange } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';
import { indexOfSpan, spanEdges } from '@/lib/spans';

const POINTS_PER_MS = 0.1;
/** The last digit of the time that is shown. */
const FINE_STEP_MS = 10;
/** The playhead snaps to the frames' own grid, unless that would make it hop further than this. */
const LONGEST_HOP = 8;

/** Where time lies along the strip. A *span* is a frame's card or, in Fit, one pass of a frame. */
export interface StripLayout {
  timeline: Timeline;
  fit: boolean;
  /** Where each span starts, and last where the final one ends. */
  edges: readonly number[];
  width: number;
}

export interface Bounds {
  left: number;
  width: number;
}

/** Each frame once, as wide as it is long unless that is too narrow to read. */
export function layOutCards(timeline: Timeline, leastWidth: number): StripLayout {
  const edges = spanEdges(
    timeline.storedFrames.map(({ durationMs }) =>
      Math.max(leastWidth, Math.round(durationMs * POINTS_PER_MS)),
    ),
  );
  return { timeline, fit: false, edges, width: edges.at(-1) ?? 0 };
}

/** Every pass, at true scale. */
export function layOutToFit(timeline: Timeline, width: number): StripLayout {
  const edges = timeline.edgesMs.map((ms) => ms && (ms * width) / timeline.totalMs);
  return { timeline, fit: true, edges, width };
}

export function spanAt({ edges }: StripLayout, x: number): number {
  return indexOfSpan(edges, x);
}

export function boundsOf({ edges }: StripLayout, first: number, last = first): Bounds {
  const left = edges[first] ?? 0;
  return { left, width: (edges[last + 1] ?? left) - left };
}

/** Where some of the project's frames lie. In Fit that takes in the passes of a whole group. */
export function boundsOfRange(layout: StripLayout, range: FrameRange): Bounds {
  if (!layout.fit) return boundsOf(layout, range.first, range.last);
  const { fromFrame, lastFrame } = placesOf(layout.timeline, range);
  return boundsOf(layout, fromFrame, lastFrame);
}

export function spanAtTime({ timeline, fit }: StripLayout, timeMs: number): number {
  const place = placeAt(timeline, timeMs);
  return fit ? place : storedAt(timeline, place).index;
}

/** The pass that card `index` stands for: the playhead's while that is in its group, else the first. */
export function passShown(timeline: Timeline, index: number, nowMs: number): number {
  const now = storedAt(timeline, placeAt(timeline, nowMs));
  return now.pass > 1 && groupAt(timeline, now.index) === groupAt(timeline, index) ? now.pass : 1;
}

export function xAtTime(layout: StripLayout, timeMs: number): number {
  const { timeline } = layout;
  const place = placeAt(timeline, timeMs);
  const { left, width } = boundsOf(layout, spanAtTime(layout, timeMs));
  const durationMs = timeline.frames[place]?.durationMs ?? 1;
  return blend(
    left,
    left + width,
    Math.min(timeMs - startOf(timeline, place), durationMs),
    durationMs,
  );
}

/** Where a playhead that is at `nowMs` goes for a finger at `x`: always to a time that can be shown. */
export function timeAtX(layout: StripLayout, x: number, nowMs: number): number {
  const { timeline, fit } = layout;
  const placeFor = (span: number) =>
    fit ? span : placeOf(timeline, span, passShown(timeline, span, nowMs));
  const span = spanAt(layout, x);
  const { left, width } = boundsOf(layout, span);
  const max = timeline.frames[placeFor(span)]?.durationMs ?? 0;
  const step = (DURATION_MS.step * width) / max > LONGEST_HOP ? FINE_STEP_MS : DURATION_MS.step;
  const intoMs = fitToRange(blend(0, max, x - left, width), { min: 0, max, step });
  // A card's start is the end of the card before it, in the pass that is shown there.
  return intoMs > 0
    ? startOf(timeline, placeFor(span)) + intoMs
    : startOf(timeline, placeFor(span - 1) + 1);
}

/** Where card `from` lands once it has been moved by `shift`: past each card that it half covers. */
export function dropIndex(layout: StripLayout, from: number, shift: number): number {
  const held = boundsOf(layout, from);
  const front = held.left + shift + (shift > 0 ? held.width : 0);
  const under = spanAt(layout, front);
  const { left, width } = boundsOf(layout, under);
  const passed = Math.sign(front - left - width / 2) === Math.sign(shift);
  return shift === 0 || under === from ? from : under - (passed ? 0 : Math.sign(shift));
}
