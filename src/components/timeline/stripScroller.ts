import type { ScrollView } from 'react-native';
import type { Finger } from '@/components/ui/drag/drag';
import { clamp } from '@/lib/range';

/** A finger this near an end of the strip scrolls it, faster the nearer it is. */
const EDGE = 56;
const EDGE_POINTS_PER_MS = 1;
/** How much of its neighbour shows beside a card that is brought into view. */
const PEEK = 48;

/** Scrolling is reported in steps of this width, so that most of it renders nothing. */
export const PAGE = 400;

export type StripScroller = ReturnType<typeof createStripScroller>;

/** Scrolls the strip for the playhead and for a dragging finger, without rendering anything. */
export function createStripScroller(initialWidth: number, onPage: (page: number) => void) {
  let view: ScrollView | null = null;
  let viewWidth = initialWidth;
  let contentWidth = 0;
  let offset = 0;
  let wanted: { left: number; width: number; glide: boolean } | null = null;
  let drag: { viewX: number; absoluteX: number; onMove: (x: number) => void } | null = null;
  let displayFrame = 0;

  function arriveAt(x: number) {
    const page = Math.floor(x / PAGE);
    if (page !== Math.floor(offset / PAGE)) onPage(page);
    offset = x;
  }

  function scrollTo(x: number, animated: boolean) {
    const target = clamp(x, 0, Math.max(0, contentWidth - viewWidth));
    if (Math.abs(target - offset) < 1) return;
    view?.scrollTo({ x: target, animated });
    if (!animated) arriveAt(target);
  }

  function showWanted() {
    if (!wanted || drag) return;
    const peek = clamp((viewWidth - wanted.width) / 2, 0, PEEK);
    const x = clamp(offset, wanted.left + wanted.width + peek - viewWidth, wanted.left - peek);
    scrollTo(x, wanted.glide && Math.abs(x - offset) < viewWidth);
  }

  function scrollAtEdges(before: number) {
    displayFrame = requestAnimationFrame(() => {
      if (!drag) return;
      const now = performance.now();
      const push = Math.max(0, drag.viewX - (viewWidth - EDGE)) - Math.max(0, EDGE - drag.viewX);
      if (push !== 0) {
        scrollTo(offset + clamp(push / EDGE, -2, 2) * EDGE_POINTS_PER_MS * (now - before), false);
        drag.onMove(offset + drag.viewX);
      }
      scrollAtEdges(now);
    });
  }

  return {
    attach(scrollView: ScrollView | null) {
      view = scrollView;
    },
    resizeView(width: number) {
      // A banner changes only the height, and must not undo the student's scrolling.
      if (width === viewWidth) return;
      viewWidth = width;
      showWanted();
    },
    resizeContent(width: number) {
      contentWidth = width;
      showWanted();
    },
    scrolled(x: number) {
      // During a drag the view only echoes, late, what it was told.
      if (!drag) arriveAt(x);
    },
    reveal(bounds: { left: number; width: number }, glide: boolean) {
      wanted = { ...bounds, glide };
      showWanted();
    },

    /** Reports a finger's place along the strip until `release`, as it moves or the strip does. */
    grab({ x, absoluteX }: Finger, onMove: (x: number) => void) {
      drag = { viewX: x - offset, absoluteX, onMove };
      displayFrame = 0;
    },
    move({ absoluteX }: Finger) {
      if (!drag) return;
      drag.viewX += absoluteX - drag.absoluteX;
      drag.absoluteX = absoluteX;
      drag.onMove(offset + drag.viewX);
      if (!displayFrame) scrollAtEdges(performance.now());
    },
    release() {
      drag = null;
      cancelAnimationFrame(displayFrame);
    },
  };
}
