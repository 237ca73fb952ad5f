import type { RefObject } from 'react';

/** On a phone an active gesture already holds the scroll view still: see the .web twin. */
export function useTouchScrollLock(_view: RefObject<unknown>, _isLocked: () => boolean) {}
