import type { Cancel, Clock } from '@/lib/clock';

const HANG_MS = 2000;
const PAUSE_AFTER_REJECTION_MS = 50;
const MOST_PAUSES_IN_A_ROW = 4;
/** How many rejections an urgent write gets through without a pause. */
const URGENT_TRIES = 20;

interface WriterOptions {
  clock: Clock;
  write(text: string): Promise<void>;
  onDone(written: boolean): void;
  onRested(): void;
  onBroken(): void;
}

/** Keeps one write in flight: iOS confuses overlapping writes, and browsers reject them. */
export function createWriter({ clock, write, onDone, onRested, onBroken }: WriterOptions) {
  let state: 'ready' | 'writing' | 'pausing' | 'closed' = 'ready';
  let rejections = 0;
  let pauses = 0;
  let cancelTimer: Cancel | undefined;

  function pause() {
    state = 'pausing';
    rejections++;
    cancelTimer = clock.after(PAUSE_AFTER_REJECTION_MS, () => {
      state = 'ready';
      pauses++;
      onRested();
    });
  }

  function finish(written: boolean) {
    if (state === 'closed') return;
    cancelTimer?.();
    state = 'ready';
    if (written) rejections = pauses = 0;
    else if (pauses === MOST_PAUSES_IN_A_ROW) return onBroken();
    else pause();
    onDone(written);
  }

  return {
    isWriting: () => state === 'writing',
    isReady: () => state === 'ready',
    /** STOP sits out no pause, since Android freezes timers when the app leaves the foreground. */
    isReadyIfUrgent: () => state === 'ready' || (state === 'pausing' && rejections < URGENT_TRIES),
    write(text: string) {
      cancelTimer?.();
      state = 'writing';
      cancelTimer = clock.after(HANG_MS, onBroken);
      new Promise((resolve) => resolve(write(text))).then(
        () => finish(true),
        () => finish(false),
      );
    },
    close() {
      state = 'closed';
      cancelTimer?.();
    },
  };
}
