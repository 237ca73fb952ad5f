import { SERVO_DEGREES_PER_SECOND } from '@/lib/kit';
import type { MotorCommand } from '@/lib/link/protocol';
import type { Score } from '@/lib/motion/score';
import { turnsBetween, type Turn } from '@/lib/motion/turns';
import type { Motor } from '@/lib/project/model';

/** How far ahead turning points are looked for, and how late one may be. */
const HORIZON_ROUNDS = 2;
const LEAST_HORIZON_MS = 100;

export interface Sample {
  value: number;
  atMs: number;
  /** Only a turning point has one. It is given up if it cannot reach the robot by then. */
  deadlineMs?: number;
}

export type OpenTurn = Turn & Required<Sample>;

export type ServoTrack = ReturnType<typeof createServoTrack>;

/** How far along the score one servo has been sent. It only ever goes forwards. */
export function createServoTrack(score: Score, servo: Motor) {
  const track = {
    servo,
    /** The angle that it holds. Until it is first served, the one that it should. */
    held: score.angleAt(servo, score.startMs),
    /** Everything up to this time in the score has been sent or left out. */
    reachedMs: score.startMs,
    isServed: false,
    /** Until then it is still on its way to a turning point. */
    busyUntilMs: -Infinity,
    /** Its turning points that were given up, and when the latest was due. */
    misses: 0,
    lastMissMs: -Infinity,

    send({ value, atMs, deadlineMs }: Sample, arrivalMs: number): MotorCommand {
      const turningMs = (1000 * Math.abs(value - track.held)) / SERVO_DEGREES_PER_SECOND;
      if (deadlineMs !== undefined) track.busyUntilMs = arrivalMs + turningMs;
      track.held = value;
      track.reachedMs = Math.max(track.reachedMs, atMs);
      track.isServed = true;
      return { port: servo.port, value };
    },

    /** The sample at `atMs`, unless that would be no step, or one against its frame's direction. */
    stepForward(atMs: number): Sample | null {
      const value = score.angleAt(servo, atMs);
      const direction = score.directionIn(servo, score.frameFrom(atMs - 1));
      return atMs > track.reachedMs && (value - track.held) * direction > 0
        ? { value, atMs }
        : null;
    },

    firstSample(): Sample | null {
      return track.isServed ? null : { value: track.held, atMs: track.reachedMs };
    },

    /** Gives up the turning points that would arrive too late, and lists the next few. */
    openTurns(arrivalMs: number, roundMs: number): OpenTurn[] {
      const horizonMs = HORIZON_ROUNDS * roundMs + LEAST_HORIZON_MS;
      const turns = turnsBetween(score, servo, track.reachedMs, arrivalMs + horizonMs).map(
        (turn, at, all) => ({
          ...turn,
          deadlineMs: deadlineBefore(all[at + 1], roundMs, horizonMs),
        }),
      );
      for (let turn = turns[0]; turn; turn = turns[0]) {
        if (turn.value !== track.held) {
          if (arrivalMs < turn.deadlineMs) return turns;
          track.misses++;
          track.lastMissMs = turn.atMs;
        }
        track.reachedMs = turn.atMs;
        turns.shift();
      }
      // Or the search would grow with every frame for which a servo rests.
      const { fromMs } = score.frameFrom(Math.min(arrivalMs - horizonMs, score.endMs()));
      track.reachedMs = Math.max(track.reachedMs, fromMs);
      return [];
    },
  };
  return track;
}

/**
 * A turning point may be late as long as that leaves time for the next. Where the link has no such
 * time, only until the servo should be a quarter of the way back, or the robot would lag.
 */
function deadlineBefore(next: Turn | undefined, roundMs: number, mostLateMs: number): number {
  if (!next) return Infinity;
  const moveMs = next.atMs - next.fromMs;
  return next.fromMs + Math.min(mostLateMs, roundMs <= moveMs ? moveMs : moveMs / 4);
}
