import { once } from 'es-toolkit';
import { createContext, use, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * A hook for a setting that hundreds of components read, and the provider that listens for them all.
 * Outside the provider the hook gives the setting, but does not follow it.
 */
export function sharedReading<Value>(read: () => Value, listen: (onChange: () => void) => void) {
  const Reading = createContext<Value | null>(null);
  const store = once(() =>
    createStore<{ value: Value }>((set) => {
      listen(() => set({ value: read() }));
      return { value: read() };
    }),
  );
  function useReading() {
    return use(Reading) ?? store().getState().value;
  }
  function Provider({ children }: { children: ReactNode }) {
    return <Reading value={useStore(store()).value}>{children}</Reading>;
  }
  return [useReading, Provider] as const;
}
