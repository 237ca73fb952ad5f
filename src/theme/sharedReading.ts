import { once } from 'es-toolkit';
import { createStore, useStore } from 'zustand';

/** A hook for a system setting. One listener serves the app, where React Native's hooks add one each. */
export function sharedReading<Value>(read: () => Value, listen: (onChange: () => void) => void) {
  const store = once(() =>
    createStore<Value>((set) => {
      listen(() => set(read(), true));
      return read();
    }),
  );
  return function useReading() {
    return useStore(store());
  };
}
