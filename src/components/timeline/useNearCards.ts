import { startTransition, useLayoutEffect, useState } from 'react';
import type { FrameRange } from '@/lib/project/model';
import { clamp } from '@/lib/range';
import { playhead } from '@/store/playhead';
import type { StripProps } from './strip';
import { spanAt } from './stripLayout';

/** How far beyond each end of the view cards are drawn. */
const OVERSCAN = {
  still: 80,
  /** Scrolling renders nothing until this little is left, and then draws as far as `ahead`. */
  least: 150,
  ahead: 400,
  /** Cards that were passed stay for this far, since a finger often turns back. */
  kept: 800,
};

const AT_START = { from: 0, to: OVERSCAN.still };

/** The cards worth drawing: those in view and their neighbours. Null until it is known which. */
export function useNearCards({ layout, size, scroller }: StripProps): FrameRange | null {
  // The offsets between which the view is full. A project opens at its start, so needs one render.
  const [drawn, setDrawn] = useState(() =>
    playhead.live.getState().elapsedMs === 0 ? AT_START : null,
  );

  useLayoutEffect(() => {
    let [from, to] = [0, 0];
    return scroller.watch((offset, jumped) => {
      const { still, least, ahead, kept } = OVERSCAN;
      if (jumped) {
        from = offset - still;
        to = offset + still;
        setDrawn(offset === 0 ? AT_START : { from, to });
      } else if (offset - from < least || to - offset < least) {
        from = clamp(from, offset - kept, offset - ahead);
        to = clamp(to, offset + ahead, offset + kept);
        // These cards are drawn in slices, between which the robot and the display get their turn.
        startTransition(() => setDrawn({ from, to }));
      }
    });
  }, [scroller]);

  return (
    drawn && { first: spanAt(layout, drawn.from), last: spanAt(layout, drawn.to + size.viewWidth) }
  );
}
