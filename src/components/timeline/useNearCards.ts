import { startTransition, useLayoutEffect, useState } from 'react';
import type { FrameRange } from '@/lib/project/model';
import type { StripProps } from './strip';
import { spanAt } from './stripLayout';

/** Scrolling is noticed in steps of this width, so that most of it renders nothing. */
const STEP = 250;
/** How far beyond each end of the view cards are drawn. */
const OVERSCAN = { still: 80, scrolling: 400 };

/** The cards worth drawing: those in view and their neighbours. Null until it is known which. */
export function useNearCards({ layout, size, scroller }: StripProps): FrameRange | null {
  const [reach, setReach] = useState<{ offset: number; beyond: number } | null>(null);

  useLayoutEffect(() => {
    let noticedAt = Infinity;
    return scroller.watch((offset, jumped) => {
      if (jumped) {
        noticedAt = Infinity;
        setReach({ offset, beyond: OVERSCAN.still });
      } else if (Math.abs(offset - noticedAt) >= STEP) {
        noticedAt = offset;
        // These cards are drawn in slices, between which the robot and the display get their turn.
        startTransition(() => setReach({ offset, beyond: OVERSCAN.scrolling }));
      }
    });
  }, [scroller]);

  return (
    reach && {
      first: spanAt(layout, reach.offset - reach.beyond),
      last: spanAt(layout, reach.offset + size.viewWidth + reach.beyond),
    }
  );
}
