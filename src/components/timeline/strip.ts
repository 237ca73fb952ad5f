import type { StripLayout } from './stripLayout';
import type { StripScroller } from './stripScroller';
import type { StripSize } from './stripSize';

/** What every layer of the frame strip is given. */
export interface StripProps {
  layout: StripLayout;
  size: StripSize;
  scroller: StripScroller;
}
