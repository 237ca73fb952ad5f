import { useRef, useState } from 'react';
import { createStore } from 'zustand';
import { useSheetExit } from './useSheetExit';

/** @deprecated Keep the value in state, and use `useSheetExit`. */
export function useDraft<Value>(initial: Value) {
  const [store] = useState(() => createStore(() => initial));
  const changed = () => store.getState() !== store.getInitialState();
  const released = useRef(false);
  const exit = useSheetExit(() => !released.current && changed());
  return {
    store,
    exit,
    update: (change: (value: Value) => Value) => store.setState(change, true),
    settle: () => ({ value: store.getState(), changed: changed() }),
    release: () => !released.current && (released.current = true),
  };
}
