import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

function useKeyDown(handle: (event: KeyboardEvent) => void) {
  const onKeyDown = useEffectEvent(handle);
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    // In the capture phase, because text inputs keep their key events to themselves.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}

export function useKeyPress(matches: (event: KeyboardEvent) => boolean, onPress: () => void) {
  useKeyDown((event) => {
    // While pinyin is being composed, keys belong to the input method.
    if (event.isComposing || !matches(event)) return;
    event.preventDefault();
    onPress();
  });
}

/** Turns true as Tab first goes down, which is before the focus moves. */
export function useHasTabbed(): boolean {
  const [tabbed, setTabbed] = useState(false);
  useKeyDown(({ key }) => key === 'Tab' && setTabbed(true));
  return tabbed;
}

/** As on a phone. A field that lost its focus would read text that Cancel is about to drop. */
export const KEEP_FOCUS = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/** Moves the focus into `view`, and back to where it was when the view closes. */
export function useFocusWhileOpen(view: RefObject<View | null>) {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (!(document.activeElement instanceof HTMLInputElement)) view.current?.focus();
    return () => {
      // The screen behind may be inert until the next frame.
      requestAnimationFrame(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body) {
          opener.focus({ preventScroll: true });
        }
      });
    };
  }, [opener, view]);
}
