import type { Cancel, Clock } from '@/lib/clock';

const SILENT_AFTER_MS = 3000;
/** A slow robot is given as many chances as a quick one. */
const SILENT_AFTER_REPLY_LIMITS = 4;
/** The pause between two HELLOs is this share of the silence so far, and at most this long. */
const ASKING = { share: 1 / 4, mostPauseMs: 5000 };

interface SilenceOptions {
  clock: Clock;
  replyLimitMs(): number;
  onSilent(): void;
  onMayAsk(): void;
}

/** Notices a robot that answers no line for 3 s, and paces the asking after it. */
export function createSilenceWatch({ clock, replyLimitMs, onSilent, onMayAsk }: SilenceOptions) {
  let quietSince: number | null = null;
  let cameBack = false;
  let cancelLimit: Cancel | undefined;
  let cancelPause: Cancel | undefined;

  function endPause() {
    cancelPause?.();
    cancelPause = undefined;
  }

  function endWait() {
    quietSince = null;
    cancelLimit?.();
    endPause();
  }

  return {
    /** A line was written that should get an OK. */
    expect() {
      if (quietSince !== null) return;
      quietSince = clock.now();
      const limitMs = Math.max(SILENT_AFTER_MS, SILENT_AFTER_REPLY_LIMITS * replyLimitMs());
      cancelLimit = clock.after(limitMs, onSilent);
    },
    /** A controller that is only busy must not have its buffer filled with HELLOs. */
    pauseAsking() {
      endPause();
      if (quietSince === null) return;
      const pauseMs = (clock.now() - quietSince - 2 * replyLimitMs()) * ASKING.share;
      if (pauseMs <= 0) return;
      cancelPause = clock.after(Math.min(pauseMs, ASKING.mostPauseMs), () => {
        endPause();
        onMayAsk();
      });
    },
    mayAsk: () => !cancelPause,
    /** It is back, and gets the time anew. Only once: on a flat battery every motor line restarts it. */
    heardHello() {
      if (cameBack || quietSince === null) return;
      cameBack = true;
      endWait();
    },
    reset() {
      cameBack = false;
      endWait();
    },
  };
}
