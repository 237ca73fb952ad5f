import type { Cancel, Clock } from '@/lib/clock';

const HANG_MS = 2000;
const PAUSE_AFTER_REJECTION_MS = 50;
const MAX_REJECTIONS_IN_A_ROW = 5;

export interface Writer {
  isBusy(): boolean;
  /** `done` hears whether the text went out, as soon as the next write may start. */
  write(text: string, done: (written: boolean) => void): void;
  close(): void;
}

/** Keeps one write in flight: iOS confuses overlapping writes, and browsers reject them. */
export function createWriter(
  write: (text: string) => Promise<void>,
  clock: Clock,
  onBroken: () => void,
): Writer {
  let busy = false;
  let closed = false;
  let rejections = 0;
  let cancelTimer: Cancel | undefined;

  return {
    isBusy: () => busy,
    write(text, done) {
      const finish = (written: boolean) => {
        busy = false;
        done(written);
      };
      const settle = (written: boolean) => {
        if (closed) return;
        cancelTimer?.();
        rejections = written ? 0 : rejections + 1;
        if (written) finish(true);
        else if (rejections === MAX_REJECTIONS_IN_A_ROW) onBroken();
        else cancelTimer = clock.after(PAUSE_AFTER_REJECTION_MS, () => finish(false));
      };
      busy = true;
      cancelTimer = clock.after(HANG_MS, onBroken);
      try {
        write(text).then(
          () => settle(true),
          () => settle(false),
        );
      } catch {
        settle(false);
      }
    },
    close() {
      closed = true;
      cancelTimer?.();
    },
  };
}
