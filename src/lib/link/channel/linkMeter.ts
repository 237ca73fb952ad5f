import type { Clock } from '@/lib/clock';
import { clamp } from '@/lib/range';

/** How many of the latest measurements count. */
const MEMORY = 9;
const REPLY_LIMIT_MS = { min: 300, max: 2000 };

export interface LinkTimes {
  /** From one write until the next may start, on average. */
  readonly writeMs: number;
  /** The same at its usual worst, which is what a link that is kept busy settles at. */
  readonly slowWriteMs: number;
  /** From a write until its reply. */
  readonly roundTripMs: number;
}

/** Measures the link from its own traffic. Until there is some, the link counts as instant. */
export function createLinkMeter(clock: Clock) {
  const writes: number[] = [];
  const roundTrips: number[] = [];
  const waits: number[] = [];
  let wroteAt: number | undefined;
  let answeredAt = -Infinity;
  /** Until the replies are counted, a quick answer to a retry may be a slow one to the first try. */
  let possibleWaitMs = 0;

  function record(measurements: number[], since: number) {
    if (measurements.push(clock.now() - since) > MEMORY) measurements.shift();
  }

  return {
    times(): LinkTimes {
      // The slowest is left out, since one stall says nothing about the next write.
      const usual = ascending(writes).slice(0, Math.max(1, writes.length - 1));
      return {
        writeMs: usual.reduce((sum, each) => sum + each / usual.length, 0),
        slowWriteMs: usual.at(-1) ?? 0,
        roundTripMs: ascending(roundTrips)[(roundTrips.length - 1) >> 1] ?? 0,
      };
    },
    /** How long this robot's next reply is worth waiting for. */
    replyLimitMs: () =>
      clamp(2 * Math.max(possibleWaitMs, ...waits), REPLY_LIMIT_MS.min, REPLY_LIMIT_MS.max),
    wrote() {
      wroteAt = clock.now();
    },
    readyAgain() {
      if (wroteAt !== undefined) record(writes, wroteAt);
      wroteAt = undefined;
    },
    /** Waiting in vain says nothing about the link's speed. */
    timedOut() {
      wroteAt = undefined;
    },
    answered(writtenAt: number, earliestAt: number) {
      record(roundTrips, writtenAt);
      record(waits, Math.max(writtenAt, answeredAt));
      possibleWaitMs = clock.now() - Math.max(earliestAt, answeredAt);
      answeredAt = clock.now();
    },
    accounted() {
      possibleWaitMs = 0;
    },
  };
}

function ascending(values: readonly number[]): number[] {
  return [...values].sort((a, b) => a - b);
}
