import type { Clock } from '@/lib/clock';

/** How many of the latest measurements count. */
const MEMORY = 9;

export interface LinkSpeed {
  /** From one write until the next may start. */
  readonly writeMs: number;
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
    speed: () => ({ writeMs: median(writes), roundTripMs: median(roundTrips) }),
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

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
