import { startTransition, useLayoutEffect, useState } from 'react';
import type { FrameRange } from '@/lib/project/model';
import type { StripProps } from './strip';
import { spanAt } from './stripLayout';

/** Scrolling is noticed in steps of this width, so that most of it renders nothing. */
const STEP = 100;
/** Cards are drawn at least this far beyond each end of the view, once those in it have been. */
const OVERSCAN = 300;

/** The cards worth drawing: those in view, and then their neighbours. Null until it is known which. */
export function useNearCards({ layout, size, scroller }: StripProps): FrameRange | null {
  const [reach, setReach] = useState<{ offset: number; beyond: number } | null>(null);

  useLayoutEffect(() => {
    let step = NaN;
    return scroller.watch((offset, jumped) => {
      if (jumped) setReach({ offset, beyond: 0 });
      else if (step === Math.round(offset / STEP)) return;
      step = Math.round(offset / STEP);
      // These cards are drawn in slices, between which the robot and the display get their turn.
      startTransition(() => setReach({ offset, beyond: OVERSCAN }));
    });
  }, [scroller]);

  return (
    reach && {
      first: spanAt(layout, reach.offset - reach.beyond),
      last: spanAt(layout, reach.offset + size.viewWidth + reach.beyond),
    }
  );
}
