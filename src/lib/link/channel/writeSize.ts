import type { Command } from '../protocol';
import type { Account } from './ledger';

/** Motor lines are 7 to 10 bytes long, so a write always has room for two and never for three. */
const MOST_LINES = 2;
/** A slower robot would only queue a second line, and STOP would wait behind it. */
const SLOWEST_ROUND_TRIP_MS = 200;
/** Noise can spoil one. */
const FIRST_TRIALS = 2;
/** How many lines must go well before another trial. Each setback asks for four times as many. */
const PROBATION_LINES = { min: 8, max: 128 };

/**
 * Finds out whether this robot takes two lines in a write. One that is deaf while it replies loses
 * the second, so the trial is made with HELLO, which moves nothing.
 */
export function createWriteSize(roundTripMs: () => number) {
  let stage: 'single' | 'onTrial' | 'failedTrial' | 'double' = 'single';
  let trialsLeft = FIRST_TRIALS;
  let probationLines = 0;
  let goodLines = 0;

  const isQuick = () => roundTripMs() <= SLOWEST_ROUND_TRIP_MS;

  function setBack() {
    const wasLongAgo = goodLines > 4 * probationLines;
    probationLines = Math.min(wasLongAgo ? 0 : 4 * probationLines, PROBATION_LINES.max);
    probationLines ||= PROBATION_LINES.min;
    stage = 'single';
  }

  return {
    lines: () => (stage === 'double' ? MOST_LINES : 1),

    /** Its own lines for the next write, if any. */
    take(): Command[] {
      if (stage === 'failedTrial') {
        // What is left of the lost line would spoil the next, so let that be a harmless one.
        stage = 'single';
        return ['HELLO'];
      }
      if (stage !== 'single' || trialsLeft === 0 || goodLines < probationLines) return [];
      if (!isQuick()) return [];
      stage = 'onTrial';
      trialsLeft--;
      return ['HELLO', 'HELLO'];
    },

    learn({ lines, complete }: Account) {
      const wentWell = complete && lines.every(({ reply }) => reply?.type !== 'error');
      if (stage === 'onTrial') stage = wentWell ? 'double' : 'failedTrial';
      if (stage === 'double') trialsLeft = Infinity;
      const isGood = wentWell && isQuick();
      if (stage === 'double' && !isGood) setBack();
      goodLines = isGood ? goodLines + lines.length : 0;
    },
  };
}
