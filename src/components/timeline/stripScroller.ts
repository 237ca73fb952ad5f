import type { ScrollView } from 'react-native';
import type { Finger } from '@/components/ui/drag/drag';
import { clamp } from '@/lib/range';
import type { Bounds } from './stripLayout';
import { STRIP_MARGIN } from './stripSize';

/**
 * A dragging finger scrolls the strip only once it has left it, so it can rest on anything in view.
 * It reaches full speed this far out, and that speed is in views, to be as easy to stop on a phone.
 */
const FULL_PUSH = 48;
const VIEWS_PER_SECOND = 0.9;
/** How much of its neighbour shows beside a card that is brought into view. */
const PEEK = 48;

export type StripScroller = ReturnType<typeof createStripScroller>;

/** Scrolls the strip for the playhead and for a dragging finger, without rendering anything. */
export function createStripScroller() {
  const listeners = new Set<(offset: number, jumped: boolean) => void>();
  let view: Pick<ScrollView, 'scrollTo'> | null = null;
  let viewWidth = 0;
  let contentWidth = 0;
  let offset = 0;
  /** A phone's view cannot go beyond its content, so it is sent again once that has grown. */
  let growing = false;
  let sentTo: { x: number; animated: boolean } | null = null;
  let drag: { viewX: number; absoluteX: number; onMove: (x: number) => void } | null = null;
  let displayFrame = 0;

  function arriveAt(x: number, jumped = false) {
    offset = x;
    listeners.forEach((listener) => listener(x, jumped));
  }

  function scrollTo(wantedX: number, animated: boolean) {
    const x = clamp(wantedX, 0, Math.max(0, contentWidth - viewWidth));
    if (x === offset) return;
    view?.scrollTo((sentTo = { x, animated }));
    if (!animated) arriveAt(x, !drag);
  }

  function reportFinger() {
    drag?.onMove(offset + clamp(drag.viewX, 0, viewWidth) - STRIP_MARGIN);
  }

  function scrollPastEnds(before: number) {
    displayFrame = requestAnimationFrame(() => {
      if (!drag) return;
      const now = performance.now();
      const push = clamp((drag.viewX - clamp(drag.viewX, 0, viewWidth)) / FULL_PUSH, -1, 1);
      if (push !== 0) {
        scrollTo(offset + (push * VIEWS_PER_SECOND * viewWidth * (now - before)) / 1000, false);
        reportFinger();
      }
      scrollPastEnds(now);
    });
  }

  return {
    attach(scrollView: typeof view) {
      view = scrollView;
    },
    resize(newViewWidth: number, layoutWidth: number) {
      viewWidth = newViewWidth;
      growing = layoutWidth + 2 * STRIP_MARGIN > contentWidth;
      contentWidth = layoutWidth + 2 * STRIP_MARGIN;
      sentTo = null;
      scrollTo(offset, false);
    },
    contentResized() {
      if (growing && sentTo) view?.scrollTo(sentTo);
      growing = false;
    },
    scrolled(x: number) {
      // During a drag, or after a jump, the view only echoes what it was told.
      if (!drag && Math.abs(x - offset) >= 1) arriveAt(x);
    },
    /** Calls `listener` now and whenever the strip moves. Returns how to stop. */
    watch(listener: (offset: number, jumped: boolean) => void) {
      listeners.add(listener);
      listener(offset, true);
      return () => void listeners.delete(listener);
    },
    reveal({ left, width }: Bounds, glide: boolean) {
      if (drag) return;
      const peek = clamp((viewWidth - width) / 2, 0, PEEK);
      const start = left + STRIP_MARGIN;
      const x = clamp(offset, start + width + peek - viewWidth, start - peek);
      scrollTo(x, glide && Math.abs(x - offset) < viewWidth);
    },

    /** Reports a finger's place along the strip until `release`, as it moves or the strip does. */
    grab({ x, absoluteX }: Finger, onMove: (x: number) => void) {
      drag = { viewX: x + STRIP_MARGIN - offset, absoluteX, onMove };
      displayFrame = 0;
    },
    move({ absoluteX }: Finger) {
      if (!drag) return;
      drag.viewX += absoluteX - drag.absoluteX;
      drag.absoluteX = absoluteX;
      reportFinger();
      if (!displayFrame) scrollPastEnds(performance.now());
    },
    release() {
      drag = null;
      cancelAnimationFrame(displayFrame);
    },
  };
}
