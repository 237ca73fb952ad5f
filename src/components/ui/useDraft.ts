import { useState } from 'react';

/** How a number field tells its sheet of text that has not been judged yet. */
export interface Typing {
  /** `judge` reads the text, applies it, and returns the warning that it earned, if any. */
  begin(judge: () => string | null): void;
  end(): void;
}

export interface Draft<Value> {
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
export function useDraft<Value>(initial: Value): [Value, Draft<Value>] {
  const [value, setValue] = useState(initial);
  const [draft] = useState(() => createDraft(initial, setValue));
  return [value, draft];
}

function createDraft<Value>(initial: Value, show: (value: Value) => void): Draft<Value> {
  let value = initial;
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
    return { value, changed: JSON.stringify(value) !== JSON.stringify(initial), warning };
  }

  return {
    typing: {
      begin(judge) {
        waiting = judge;
      },
      end: endTyping,
    },
    update(change) {
      endTyping();
      warning = null;
      value = change(value);
      show(value);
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
