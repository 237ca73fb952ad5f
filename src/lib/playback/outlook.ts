import type { Score } from '@/lib/motion/score';
import type { OpenTurn, Sample, ServoTrack } from './servoTrack';

// Costs are squared degrees of error, summed over the writes for which the error lasts.

/** For each degree of its swing, a lost turning point costs more than any error could. */
const MISS_COST = 1e6;
/** One that is put off beyond the horizon, or until just before its deadline, may still be in time. */
const PUT_OFF_COST = 1e5;
const CLOSE_CALL_COST = 2e4;
/** These two grow with the square of the wait, so that a small error is not put off for ever. */
const LATE_TURN_COST = 40;
const UNSERVED_COST = 1;
/** How long after the end the last line should arrive. */
const END_GRACE_MS = 250;
/** How far off an arrival time may be. */
const DOUBT_WRITES = 1 / 4;

/** The next few writes. A set of them is a number, whose lowest bit is the write that starts now. */
export interface Horizon {
  /** When the first reaches the robot. */
  fromMs: number;
  writeMs: number;
  writes: number;
  /** The time that the link needs to serve every motor once. */
  roundMs: number;
}

/** A stretch of a servo's way, from one turning point to the next. Its times are in writes. */
interface Leg {
  /** The turning point that it starts with. The first leg has none: it is under way. */
  turn?: OpenTurn;
  angle: number;
  start: number;
  end: number;
  /** When its turning point may arrive. */
  earliest: number;
  deadline: number;
  skipCost: number;
  /** While a cost is being worked out, the least with which the servo can be on this leg. */
  least: number;
}

/**
 * What lies ahead of one servo, and what it would cost to serve it in some writes and not others.
 * A class, since one is made for each servo at every write.
 */
export class Outlook {
  private readonly legs: [Leg, ...Leg[]];
  /** The formula's angle, summed up to each write. */
  private readonly sums = [0];
  private readonly busyUntil: number;
  private readonly overtimeFrom: number;
  private readonly waitCost: number;

  /** A higher `claim` makes this servo's turning points dearer to give up. */
  constructor(
    private readonly score: Score,
    private readonly track: ServoTrack,
    private readonly horizon: Horizon,
    claim: number,
  ) {
    const { fromMs, writeMs, writes, roundMs } = horizon;
    this.busyUntil = this.inWrites(track.busyUntilMs);
    this.overtimeFrom = this.inWrites(score.endMs() + END_GRACE_MS);
    // A servo that this motion has not yet served could be anywhere, even if it is to rest.
    this.waitCost = track.isServed ? 0 : UNSERVED_COST * this.inWrites(score.startMs) ** 2;

    let leg = this.legFrom({ value: track.held, atMs: track.reachedMs });
    this.legs = [leg];
    for (const turn of track.openTurns(fromMs, roundMs)) {
      const next = this.legFrom(turn, turn);
      if (next.earliest >= writes) break;
      if (Math.min(next.deadline, this.overtimeFrom) <= writes) {
        next.skipCost = MISS_COST * claim * Math.abs(next.angle - leg.angle);
      }
      leg.end = next.start;
      this.legs.push((leg = next));
    }

    let sum = 0;
    for (const angle of score.anglesFrom(track.servo, fromMs + writeMs / 2, writeMs, writes)) {
      this.sums.push((sum += angle));
    }
  }

  /** With the best value in each of these writes. */
  cost(writes: number): number {
    const first = this.firstOf(writes);
    const waiting = this.holdCost(this.track.held, 0, first) + this.waitCost * first;
    return waiting + this.costFrom(this.legs[0], writes);
  }

  /** The best value to write now, given these later writes, if any is of use. */
  sampleNow(writes: number): Sample | null {
    const { score, track, horizon } = this;
    const [leg, next] = this.legs;
    const later = writes & ~1;
    const until = this.firstOf(later);
    const atMs = score.stepNear(horizon.fromMs + (until / 2) * horizon.writeMs);
    const isBeforeTurn = this.inWrites(atMs) < leg.end;
    const byTurn = next ? this.turnCost(next, 0, until) + this.costFrom(next, later) : Infinity;
    if (next?.turn && byTurn < Infinity) {
      const byFill = this.fillCost(leg, 0, until) + this.costFrom(leg, later);
      if (!isBeforeTurn || byTurn <= byFill) return next.turn;
    }
    return (isBeforeTurn && this.busyUntil <= 0 && track.stepForward(atMs)) || track.firstSample();
  }

  /** Tries every way to spread the turning points over these writes, in order. */
  private costFrom(first: Leg, writes: number): number {
    const { legs } = this;
    for (let at = 0; at < legs.length; at++) legs[at]!.least = Infinity;
    first.least = 0;
    for (let left = writes, from = this.firstOf(left); ;) {
      const until = this.firstOf(left & (left - 1));
      let before = Infinity;
      for (let at = 0; at < legs.length; at++) {
        const leg = legs[at]!;
        const byTurn =
          left && before < Infinity ? before + this.turnCost(leg, from, until) : Infinity;
        before = Math.min(leg.least, before + leg.skipCost);
        if (left) leg.least = Math.min(byTurn, before + this.fillCost(leg, from, until));
      }
      if (!left) return before;
      left &= left - 1;
      from = until;
    }
  }

  private turnCost(leg: Leg, from: number, until: number): number {
    if (from < leg.earliest || from >= leg.deadline) return Infinity;
    return (
      this.holdCost(leg.angle, from, until) +
      (from > leg.start ? LATE_TURN_COST * (from - leg.start) ** 2 : 0) +
      (from + DOUBT_WRITES > leg.deadline ? CLOSE_CALL_COST : 0) +
      (from > this.overtimeFrom ? PUT_OFF_COST : 0)
    );
  }

  /** Within a leg the best value is the hold's mean. Beside it, nothing is sent. */
  private fillCost(leg: Leg, from: number, until: number): number {
    const middle = (from + until) / 2;
    const isWithin = middle > leg.start && middle < leg.end && from >= this.busyUntil;
    const sum = this.sums[until]! - this.sums[from]!;
    return isWithin ? (sum * sum) / (from - until) : this.holdCost(leg.angle, from, until);
  }

  /** Leaves out the formula's own squares, which are the same for every choice. */
  private holdCost(angle: number, from: number, until: number): number {
    return angle * (angle * (until - from) - 2 * (this.sums[until]! - this.sums[from]!));
  }

  private legFrom({ value, atMs }: Sample, turn?: OpenTurn): Leg {
    const start = this.inWrites(atMs);
    return {
      turn,
      angle: value,
      start,
      end: Infinity,
      earliest: this.inWrites(turn?.fromMs ?? atMs) + DOUBT_WRITES,
      deadline: this.inWrites(turn?.deadlineMs ?? atMs),
      skipCost: start < this.horizon.writes ? PUT_OFF_COST : 0,
      least: Infinity,
    };
  }

  private inWrites(timeMs: number): number {
    return (timeMs - this.horizon.fromMs) / this.horizon.writeMs;
  }

  private firstOf(writes: number): number {
    return writes ? 31 - Math.clz32(writes & -writes) : this.horizon.writes;
  }
}
