export type Cancel = () => void;

/** Time is handed to whatever needs it, so tests and the benchmark can run on a virtual clock. */
export interface Clock {
  /** Milliseconds from an arbitrary origin. Never runs backwards. */
  now(): number;
  after(delayMs: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
