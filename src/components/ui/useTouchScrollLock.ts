import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone an active gesture already holds the scroll view still: see the .web twin. */
export function useTouchScrollLock(_view: RefObject<View | null>, _isLocked: () => boolean) {}
