import { setImmediate as promisesSettled } from 'node:timers/promises';
import type { Clock } from '@/lib/clock';

export interface VirtualClock extends Clock {
  /** Runs every timer due in the next `ms`, in order, letting promises settle after each. */
  advance(ms: number): Promise<void>;
  /** Lets time pass with no timer run, as when the JavaScript thread is blocked. */
  stall(ms: number): void;
  pendingTimers(): number;
}

/** With `displayFrameMs`, timers with a delay fire only on display frames, as they do on Android. */
export function createVirtualClock({ displayFrameMs = 0, startMs = 0 } = {}): VirtualClock {
  let now = startMs;
  let timers: { dueAt: number; run: () => void }[] = [];

  const firingTime = (time: number) =>
    displayFrameMs ? Math.ceil(time / displayFrameMs) * displayFrameMs : time;

  return {
    now: () => now,
    after(delayMs, run) {
      const timer = { dueAt: delayMs > 0 ? firingTime(now + delayMs) : now, run };
      const later = timers.findIndex(({ dueAt }) => dueAt > timer.dueAt);
      timers.splice(later < 0 ? timers.length : later, 0, timer);
      return () => {
        timers = timers.filter((each) => each !== timer);
      };
    },
    async advance(ms) {
      const end = now + ms;
      await promisesSettled();
      for (let next = timers[0]; next && next.dueAt <= end; next = timers[0]) {
        timers.shift();
        now = Math.max(now, next.dueAt);
        next.run();
        await promisesSettled();
      }
      now = Math.max(now, end);
    },
    stall(ms) {
      now += ms;
    },
    pendingTimers: () => timers.length,
  };
}
