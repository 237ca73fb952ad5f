export interface Throttle {
  /** Runs `action` at once if the last one was long enough ago. Otherwise only the newest waits. */
  run(action: () => void): void;
  /** Runs whatever waits, now. */
  flush(): void;
}

export function createThrottle(everyMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waiting: (() => void) | undefined;

  function flush() {
    const action = waiting;
    clearTimeout(timer);
    timer = waiting = undefined;
    action?.();
  }

  function release() {
    const busy = waiting !== undefined;
    flush();
    if (busy) timer = setTimeout(release, everyMs);
  }

  return {
    run(action) {
      waiting = action;
      if (timer === undefined) release();
    },
    flush,
  };
}
