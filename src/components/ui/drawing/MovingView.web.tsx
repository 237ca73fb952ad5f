import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { MovingViewProps } from './moving';

/** A browser has one thread, so an animated style would only add work and a frame's delay. */
export function MovingView({ ref, motion, ...props }: MovingViewProps) {
  const view = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      moveTo(to) {
        const transform = motion === 'slide' ? `translateX(${to}px)` : `rotate(${to}deg)`;
        if (view.current instanceof HTMLElement) view.current.style.transform = transform;
      },
    }),
    [motion],
  );
  return <View ref={view} {...props} />;
}
