import type { Command } from '../protocol';
import type { Account } from './ledger';

/** Motor lines are 7 to 10 bytes long, so a write always has room for two and never for three. */
const MOST_LINES = 2;
/** A slower robot would only queue a second line, and STOP would wait behind it. */
const SLOWEST_ROUND_TRIP_MS = 200;
/** Noise can spoil one. */
const FIRST_TRIALS = 2;
/**
 * How many lines must go well before another trial, by the setbacks in a row. It rises steeply,
 * since a robot that pauses before it replies can pass every trial and still be deaf meanwhile.
 */
const PROBATION_LINES = { first: 8, growth: 32, mostIfOnlySlow: 128 };
/** A setback after this many lines that shared the link does not follow on from the last. */
const PROVEN_LINES = 100;

/**
 * Finds out whether this robot takes two lines in a write. One that is deaf while it replies loses
 * the second, so the trial is made with HELLO, which moves nothing.
 */
export function createWriteSize(roundTripMs: () => number) {
  let stage: 'single' | 'onTrial' | 'failedTrial' | 'double' = 'single';
  let trialsLeft = FIRST_TRIALS;
  let probationLines = 0;
  let goodLines = 0;
  let sharedLines = 0;

  const isQuick = () => roundTripMs() <= SLOWEST_ROUND_TRIP_MS;

  function setBack(lostNothing: boolean) {
    const isFirst = probationLines === 0 || sharedLines >= PROVEN_LINES;
    probationLines = isFirst ? PROBATION_LINES.first : PROBATION_LINES.growth * probationLines;
    if (lostNothing) probationLines = Math.min(probationLines, PROBATION_LINES.mostIfOnlySlow);
    sharedLines = 0;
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
      // Three, since a second motor line is longer than a second HELLO.
      return ['HELLO', 'HELLO', 'HELLO'];
    },

    learn({ lines, complete }: Account) {
      const wentWell = complete && lines.every(({ reply }) => reply?.type !== 'error');
      // A line that fails on its own shows noise or a restart, which explains the setbacks as well.
      const failedAlone = stage === 'single' && !wentWell && lines[0]?.command !== 'HELLO';
      if (failedAlone) probationLines = Math.min(probationLines, PROBATION_LINES.first);
      if (stage === 'onTrial') stage = wentWell ? 'double' : 'failedTrial';
      if (stage === 'double') trialsLeft = Infinity;
      const isGood = wentWell && isQuick();
      if (stage === 'double' && !isGood) setBack(wentWell);
      goodLines = isGood ? goodLines + lines.length : 0;
      if (stage === 'double' && lines.length > 1) sharedLines += lines.length;
    },
  };
}
