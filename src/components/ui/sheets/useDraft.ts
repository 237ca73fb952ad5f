import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

/** How a number field tells its sheet of text that has not been judged yet. */
export interface Typing {
  /** `judge` reads the text, applies it, and returns the warning that it earned, if any. */
  begin(judge: () => string | null): void;
  end(): void;
}

const storeOf = <Value>(initial: Value) => createStore(subscribeWithSelector(() => initial));

export interface Draft<Value> {
  store: Omit<ReturnType<typeof storeOf<Value>>, 'setState'>;
  typing: Typing;
  update(change: (value: Value) => Value): void;
  /**
   * Judges any text still being typed, since pressing a button leaves a phone's field focused.
   * `warning` belongs to the last change, so that a sheet can show it after closing.
   */
  settle(): { value: Value; changed: boolean; warning: string | null };
  /** Lets the sheet close without asking. False the second time, so a double tap saves once. */
  release(): boolean;
  needsSaving(): boolean;
}

/** A sheet's working copy of `initial`. */
export function useDraft<Value>(initial: Value): Draft<Value> {
  const [draft] = useState(() => createDraft(initial));
  return draft;
}

/**
 * Renders only when this part of the draft changes, so that a slider redraws its own row alone.
 * It is held as state because zustand's own hook cannot render in a transition.
 */
export function useDraftPart<Value, Part>({ store }: Draft<Value>, partOf: (value: Value) => Part) {
  const [part, setPart] = useState(() => partOf(store.getState()));
  useEffect(() => {
    const show = (next: Part) => setPart((shown) => (shallow(shown, next) ? shown : next));
    // At once too, since the draft may have moved on while a transition was rendering.
    return store.subscribe(partOf, show, { equalityFn: shallow, fireImmediately: true });
  }, [store, partOf]);
  return part;
}

function createDraft<Value>(initial: Value): Draft<Value> {
  const store = storeOf(initial);
  let warning: string | null = null;
  let released = false;
  let waiting: (() => string | null) | null = null;

  function endTyping() {
    const judge = waiting;
    waiting = null;
    if (judge) warning = judge();
  }

  function settle() {
    endTyping();
    const value = store.getState();
    return { value, changed: JSON.stringify(value) !== JSON.stringify(initial), warning };
  }

  return {
    store,
    typing: {
      begin(judge) {
        waiting = judge;
      },
      end: endTyping,
    },
    update(change) {
      endTyping();
      warning = null;
      store.setState(change, true);
    },
    settle,
    release() {
      const first = !released;
      released = true;
      return first;
    },
    needsSaving: () => !released && settle().changed,
  };
}
