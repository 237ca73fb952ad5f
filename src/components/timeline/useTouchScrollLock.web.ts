import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps the browser from taking over, as a scroll, the touch that is dragging a card. */
export function useTouchScrollLock(view: RefObject<View | null>, locked: boolean) {
  const onTouchMove = useEffectEvent((event: TouchEvent) => {
    if (locked && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    // A touch can be cancelled only by a listener that was there when it began.
    const listener = (event: TouchEvent) => onTouchMove(event);
    element.addEventListener('touchmove', listener, { passive: false });
    return () => element.removeEventListener('touchmove', listener);
  }, [view]);
}
