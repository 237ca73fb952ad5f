import type { Cancel, Clock } from '@/lib/clock';

const RETRY_MS = 2000;

type Write = () => Promise<void>;

export interface WriteQueueOptions {
  clock: Clock;
  /** True once a write has failed, and false again when every failed one has been made good. */
  onSavingFailed(failing: boolean): void;
  onError(error: unknown): void;
}

/** Runs one write at a time for each key, and repeats a failed one until it succeeds. */
export interface WriteQueue {
  /** Each of these replaces whatever write waits under the same key. */
  after(delayMs: number, key: string, write: Write): void;
  now(key: string, write: Write): void;
  flush(): Promise<void>;
  isBusy(): boolean;
}

export function createWriteQueue({
  clock,
  onSavingFailed,
  onError,
}: WriteQueueOptions): WriteQueue {
  const waiting = new Map<string, { write: Write; cancelTimer: Cancel }>();
  const running = new Map<string, Promise<void>>();
  const failed = new Set<string>();

  function after(delayMs: number, key: string, write: Write) {
    waiting.get(key)?.cancelTimer();
    waiting.set(key, { write, cancelTimer: clock.after(delayMs, () => start(key)) });
  }

  function start(key: string) {
    const attempt = running.get(key)?.then(() => tryWaiting(key)) ?? tryWaiting(key);
    const run = attempt.finally(() => {
      if (running.get(key) === run) running.delete(key);
    });
    running.set(key, run);
  }

  async function tryWaiting(key: string) {
    const next = waiting.get(key);
    if (!next) return;
    waiting.delete(key);
    next.cancelTimer();
    try {
      await next.write();
      if (failed.delete(key) && failed.size === 0) onSavingFailed(false);
    } catch (error) {
      if (!waiting.has(key)) after(RETRY_MS, key, next.write);
      if (failed.has(key)) return;
      failed.add(key);
      onError(error);
      if (failed.size === 1) onSavingFailed(true);
    }
  }

  return {
    after,
    now(key, write) {
      after(0, key, write);
      start(key);
    },
    isBusy: () => waiting.size + running.size > 0,
    async flush() {
      [...waiting.keys()].forEach(start);
      await Promise.allSettled(running.values());
    },
  };
}
