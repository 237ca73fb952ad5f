import { useImperativeHandle, useRef } from 'react';
import { cssClass, likeView } from '../layout/cssClass.web';
import type { MovingViewProps } from './moving';

/** No moving view takes touches itself, and CSS has no `box-none`. */
const UNTOUCHED = cssClass({ pointerEvents: 'none' });

/** A browser has one thread, so an animated style would only add work and a frame's delay. */
export function MovingView({ ref, motion, gliding, testID, style, children }: MovingViewProps) {
  const view = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      moveTo(to) {
        const transform = motion === 'slide' ? `translateX(${to}px)` : `rotate(${to}deg)`;
        if (view.current) view.current.style.transform = transform;
      },
    }),
    [motion],
  );
  return (
    <div ref={view} data-testid={testID} data-gliding={gliding} {...likeView(style, UNTOUCHED)}>
      {children}
    </div>
  );
}
