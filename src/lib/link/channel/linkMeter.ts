import type { Clock } from '@/lib/clock';

/** How many of the latest measurements count. */
const MEMORY = 9;

export interface LinkSpeed {
  /** From one write until the next may start, on average. */
  readonly writeMs: number;
  /** The same at its usual worst, which is what a link that is kept busy settles at. */
  readonly slowWriteMs: number;
  /** From a write until its reply. */
  readonly roundTripMs: number;
}

export interface LinkMeter {
  speed(): LinkSpeed;
  wrote(): void;
  readyAgain(): void;
  answered(writtenAt: number): void;
}

/** Measures the link from its own traffic. Until there is some, the link counts as instant. */
export function createLinkMeter(clock: Clock): LinkMeter {
  const writes: number[] = [];
  const roundTrips: number[] = [];
  let wroteAt: number | undefined;

  function record(measurements: number[], since: number) {
    if (measurements.push(clock.now() - since) > MEMORY) measurements.shift();
  }

  return {
    speed() {
      // The slowest is left out, since one stall says nothing about the next write.
      const usual = ascending(writes).slice(0, Math.max(1, writes.length - 1));
      return {
        writeMs: usual.reduce((sum, each) => sum + each / usual.length, 0),
        slowWriteMs: usual.at(-1) ?? 0,
        roundTripMs: ascending(roundTrips)[roundTrips.length >> 1] ?? 0,
      };
    },
    wrote() {
      wroteAt = clock.now();
    },
    readyAgain() {
      if (wroteAt !== undefined) record(writes, wroteAt);
      wroteAt = undefined;
    },
    answered: (writtenAt) => record(roundTrips, writtenAt),
  };
}

function ascending(values: readonly number[]): number[] {
  return [...values].sort((a, b) => a - b);
}
