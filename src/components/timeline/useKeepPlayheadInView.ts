import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLivePlayhead } from '@/hooks/useAtPlayhead';
import type { StripProps } from './strip';
import { boundsOf, spanAtTime, xAtTime, type Bounds, type StripLayout } from './stripLayout';

/** Follows play, and goes to the frame that an edit or Undo was about. */
export function useKeepPlayheadInView({ layout, size, scroller }: StripProps) {
  const reducedMotion = useReducedMotion();
  const shown = useRef<{ layout: StripLayout; reason: unknown } | null>(null);

  useLivePlayhead('dials', ({ timeline }, at) => {
    // An edit is heard of before the strip is laid out for it.
    if (timeline !== layout.timeline) return;
    const before = shown.current;
    // Where a finger scrubbed is in view, until Fit or the window lays the strip out again.
    if (at.movedBy === 'scrub' && before?.layout === layout) return;
    const part = partAround(layout, at.elapsedMs, 0.6 * size.viewWidth);
    const reason = at.movedBy === 'play' ? part.left : at;
    if (before?.layout === layout && before.reason === reason) return;
    shown.current = { layout, reason };
    scroller.reveal(part, before?.layout.fit === layout.fit && !reducedMotion);
  });
}

/** The card under the playhead or, of one too long to be seen whole, the part that it is in. */
function partAround(layout: StripLayout, timeMs: number, mostWidth: number): Bounds {
  const card = boundsOf(layout, spanAtTime(layout, timeMs));
  const width = card.width / Math.ceil(card.width / mostWidth);
  const partsBefore = Math.max(0, Math.ceil((xAtTime(layout, timeMs) - card.left) / width) - 1);
  return { left: card.left + partsBefore * width, width };
}
