import type { LinkSpeed } from '@/lib/link/channel';
import type { Outlook } from './outlook';

/** A quicker link asks more often and loses less by a poor choice, so only every second write is looked at. */
const SLOW_WRITE_MS = 75;
/** A saving smaller than this is rounding. */
const LEAST_SAVING = 1e-3;

/** One servo's part in a plan. */
export interface Share {
  readonly outlook: Outlook;
  /** The writes that serve it, one to a bit. */
  writes: number;
  cost: number;
}

/**
 * Improves who is served in which write, where `rooms` gives the lines that each write has free.
 * One pass is enough, since the plan moves up by one and is improved again.
 */
export function improvePlan(shares: readonly Share[], rooms: readonly number[], link: LinkSpeed) {
  const isHasty = link.writeMs < SLOW_WRITE_MS;
  // With one line a write, neighbours alone are too few to trade with.
  const reach = link.linesPerWrite === 1 ? shares.length : 1;
  for (let write = rooms.length - 1; write >= 0; write--) {
    if (isHasty && write % 2 === 1 && write < rooms.length - 1) continue;
    shareOut(shares, 1 << write, rooms[write] ?? 0);
    const last = Math.min(write + reach, rooms.length - 1);
    for (let later = write + 1; later <= last; later++) trade(shares, 1 << write, 1 << later);
  }
}

/** Gives a write to the servos that it saves the most. */
function shareOut(shares: readonly Share[], write: number, room: number) {
  const bids = shares.map((share) => {
    const isServed = (share.writes & write) !== 0;
    const otherwise = share.outlook.cost(share.writes ^ write);
    return { share, isServed, otherwise, saving: (otherwise - share.cost) * (isServed ? 1 : -1) };
  });
  bids.sort((a, b) => b.saving - a.saving);
  bids.forEach(({ share, isServed, otherwise, saving }, rank) => {
    if (isServed === (rank < room && saving > LEAST_SAVING)) return;
    share.writes ^= write;
    share.cost = otherwise;
  });
}

/** Lets two servos change places between two writes. */
function trade(shares: readonly Share[], write: number, later: number) {
  const both = write | later;
  for (const early of shares) {
    for (const late of shares) {
      if ((early.writes & both) !== write) break;
      if ((late.writes & both) !== later) continue;
      const earlyCost = early.outlook.cost(early.writes ^ both);
      const lateCost = late.outlook.cost(late.writes ^ both);
      if (earlyCost + lateCost > early.cost + late.cost - LEAST_SAVING) continue;
      early.writes ^= both;
      early.cost = earlyCost;
      late.writes ^= both;
      late.cost = lateCost;
    }
  }
}
