import type { Cancel } from '@/lib/clock';

export function createListeners<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener: (value: Value) => void): Cancel {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      // A listener may add or remove others: only those present before and after are told.
      for (const listener of [...listeners]) if (listeners.has(listener)) listener(value);
    },
  };
}
