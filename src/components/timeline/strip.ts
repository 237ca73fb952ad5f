import type { Timeline } from '@/lib/motion/timeline';
import type { CardLayout } from './cardLayout';
import type { StripScroller } from './stripScroller';

/** What every layer of the frame strip is given. */
export interface StripProps {
  timeline: Timeline;
  layout: CardLayout;
  scroller: StripScroller;
}

/** The cards near the screen, both ends included. */
export interface CardWindow {
  first: number;
  last: number;
}

export function indicesIn({ first, last }: CardWindow): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}
