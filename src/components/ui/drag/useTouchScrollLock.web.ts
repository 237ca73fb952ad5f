import { useEffect, useEffectEvent, type RefObject } from 'react';

const EVENTS = ['touchmove', 'touchend'] as const;

/**
 * Keeps a gesture's touch from the browser, which would scroll with it, end it as a fling that
 * swallows the next tap, or end it as a click on whatever the gesture has just opened.
 */
export function useTouchScrollLock(view: RefObject<unknown>, isLocked: () => boolean) {
  const onTouch = useEffectEvent((event: TouchEvent) => {
    if (isLocked() && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const element = view.current;
    if (!(element instanceof HTMLElement)) return;
    // A touch can be cancelled only by a listener that was there when it began.
    const listener = (event: TouchEvent) => onTouch(event);
    EVENTS.forEach((name) => element.addEventListener(name, listener, { passive: false }));
    return () => EVENTS.forEach((name) => element.removeEventListener(name, listener));
  }, [view]);
}
