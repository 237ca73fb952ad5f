/** Spans laid end to end from zero: frames in time, or their cards on the screen. */

/** Where each span starts, and last where the final one ends. */
export function spanEdges(lengths: readonly number[]): number[] {
  let end = 0;
  return [0, ...lengths.map((length) => (end += length))];
}

/** The span that holds `position`, or the nearest one. An edge belongs to the span that it ends. */
export function indexOfSpan(edges: readonly number[], position: number): number {
  let low = 0;
  let high = edges.length - 2;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (position <= (edges[middle + 1] ?? 0)) high = middle;
    else low = middle + 1;
  }
  return low;
}
