import type { RefObject } from 'react';
import type { View } from 'react-native';

// Keys and focus are the browser's concern: see keyboard.web.ts.

export function useKeyPress(_matches: (event: KeyboardEvent) => boolean, _onPress: () => void) {}

export function useHasTabbed(): boolean {
  return false;
}

export const KEEP_FOCUS = {};

export function useFocusWhileOpen(_view: RefObject<View | null>) {}
