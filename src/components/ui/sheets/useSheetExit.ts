import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { guardBrowserExits } from './browserExits';
import { useGoBack } from './useGoBack';

export interface SheetExit {
  /** A way out was held back, and the student is being asked. */
  asking: boolean;
  stay(): void;
  /** Closes the sheet without asking. False the second time, so that a double tap saves once. */
  leave(): boolean;
}

/** Holds back every other way out of a sheet while it has changes. */
export function useSheetExit(hasChanges: () => boolean): SheetExit {
  const navigation = useNavigation();
  const close = useGoBack();
  const [asking, setAsking] = useState(false);
  const left = useRef(false);
  const mustStay = useEffectEvent(() => !left.current && hasChanges());

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!mustStay()) return;
        event.preventDefault();
        setAsking(true);
      }),
    [navigation],
  );
  useEffect(
    () =>
      guardBrowserExits(
        () => mustStay(),
        () => setAsking(true),
      ),
    [],
  );

  return {
    asking,
    stay: () => setAsking(false),
    leave() {
      if (left.current) return false;
      left.current = true;
      close();
      return true;
    },
  };
}
