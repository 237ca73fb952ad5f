import { blend } from '@/lib/motion/formula';
import type { Timeline } from '@/lib/motion/timeline';
import { DURATION_MS } from '@/lib/project/model';
import { clamp } from '@/lib/range';
import { indexOfSpan, spanEdges } from '@/lib/spans';

/** The least that shows a card's summary in two columns. */
const MIN_WIDTH = 184;
const MAX_WIDTH = 400;
const POINTS_PER_SECOND = 56;

/** Where the frames' cards lie along the strip. Cards are not to scale, but time is within each. */
export interface CardLayout {
  /** Where each card starts, and last where the final one ends. */
  edges: readonly number[];
  width: number;
}

/** No card is wider than `room`, so the active one can always be seen whole. */
export function layOutCards(timeline: Timeline, textScale: number, room: number): CardLayout {
  const least = MIN_WIDTH * textScale;
  const most = Math.max(least, Math.min(MAX_WIDTH, room));
  const edges = spanEdges(
    timeline.frames.map(({ durationMs }) => {
      const extra = ((durationMs - DURATION_MS.min) / 1000) * POINTS_PER_SECOND;
      return Math.round(Math.min(least + extra, most));
    }),
  );
  return { edges, width: edges.at(-1) ?? 0 };
}

export function cardAt({ edges }: CardLayout, x: number): number {
  return indexOfSpan(edges, x);
}

export function boundsOf({ edges }: CardLayout, index: number): { left: number; width: number } {
  const left = edges[index] ?? 0;
  return { left, width: (edges[index + 1] ?? left) - left };
}

export function xAtTime(layout: CardLayout, timeline: Timeline, timeMs: number): number {
  return convert(timeline.edgesMs, layout.edges, timeMs);
}

export function timeAtX(layout: CardLayout, timeline: Timeline, x: number): number {
  return convert(layout.edges, timeline.edgesMs, x);
}

function convert(from: readonly number[], to: readonly number[], position: number): number {
  const index = indexOfSpan(from, position);
  const [start = 0, end = 1] = from.slice(index, index + 2);
  const [toStart = 0, toEnd = 0] = to.slice(index, index + 2);
  return blend(toStart, toEnd, clamp(position, start, end) - start, end - start);
}
