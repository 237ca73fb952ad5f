import { sumBy } from 'es-toolkit';
import type { LinkSpeed } from '@/lib/link/channel';
import type { Score } from '@/lib/motion/score';
import { clamp } from '@/lib/range';
import { timeToArrive, timeToWrite } from './linkTime';
import type { OpenTurn, Sample, ServoTrack } from './servoTrack';

/** A round is the time that the link needs to serve every servo once. */
const LONGEST_HOLD_ROUNDS = 1.5;
/** How long a servo may be passed over, and one that this motion has not yet served. */
const PATIENCE_ROUNDS = { served: 5, unserved: 2 };
/** A turning point this near is sent in place of a sample, since no second line would come in time. */
const TURN_REACH_HOLDS = 1.1;
/** Of the turning points that fall together, this share is to arrive by their time. */
const PUNCTUAL_SHARE = 0.75;
/** How long after the end the last line may arrive. */
const END_GRACE_MS = 300;

export interface Candidate extends Sample {
  track: ServoTrack;
  /** It goes ahead of any that would save more error. */
  isDue: boolean;
  /** Roughly the squared error that sending it now would save. Below zero if it is early. */
  gain: number;
}

interface Outlook {
  track: ServoTrack;
  turns: OpenTurn[];
  /** How long the servo can expect to hold its next value. */
  holdMs: number;
}

/**
 * For a link that is behind: the best value to write now for each servo that needs one. That is its
 * next turning point once that is near, and until then the sample due in the middle of its hold.
 */
export function findCandidates(
  score: Score,
  tracks: readonly ServoTrack[],
  nowMs: number,
  link: LinkSpeed,
): Candidate[] {
  const arrivalMs = nowMs + timeToArrive(link);
  const outlooks = outlooksOf(score, tracks, arrivalMs, link);
  const closingLines = sumBy(outlooks, ({ turns }) => turns.length) + score.dcMotors.length;
  const isClosing = arrivalMs + timeToWrite(closingLines, link) > score.endMs() + END_GRACE_MS;

  function isTurnDue({ atMs }: OpenTurn): boolean {
    const rivals = outlooks.filter(({ turns }) => (turns[0]?.atMs ?? Infinity) <= atMs);
    return isClosing || atMs <= arrivalMs + PUNCTUAL_SHARE * timeToWrite(rivals.length, link);
  }

  function isOverdue({ servedAtMs }: ServoTrack): boolean {
    const rounds = PATIENCE_ROUNDS[servedAtMs === null ? 'unserved' : 'served'];
    return nowMs - (servedAtMs ?? score.startMs) > rounds * timeToWrite(tracks.length, link);
  }

  function choose({ track, turns: [turn], holdMs }: Outlook): (Sample & { isDue: boolean }) | null {
    const atMs = score.stepNear(arrivalMs + holdMs / 2);
    if (turn && arrivalMs >= turn.fromMs) {
      const isDue = isTurnDue(turn);
      if (isDue || turn.atMs <= Math.max(atMs, arrivalMs + TURN_REACH_HOLDS * holdMs))
        return { ...turn, isDue };
    }
    const mayFill = atMs < (turn?.atMs ?? Infinity) && nowMs >= track.busyUntilMs;
    const sample = (mayFill && stepForward(score, track, atMs)) || firstSample(track);
    return sample && { ...sample, isDue: isOverdue(track) };
  }

  return outlooks.flatMap((outlook) => {
    const sample = choose(outlook);
    if (!sample) return [];
    const { track, holdMs } = outlook;
    const ideal = score.angleAt(track.servo, arrivalMs + link.writeMs / 2 + holdMs / 6);
    const saving = (ideal - track.held) ** 2 - (ideal - sample.value) ** 2;
    return [{ ...sample, track, gain: saving * Math.sqrt(holdMs) }];
  });
}

/** The sample at `atMs`, unless reaching it would be a step against its frame's direction. */
function stepForward(
  score: Score,
  { servo, held, reachedMs }: ServoTrack,
  atMs: number,
): Sample | null {
  const value = score.angleAt(servo, atMs);
  const direction = score.directionIn(servo, score.frameFrom(atMs - 1));
  return atMs > reachedMs && (value - held) * direction > 0 ? { value, atMs } : null;
}

/** A servo that this motion has not yet served could be anywhere, even if it is to rest. */
function firstSample({ servedAtMs, held, reachedMs }: ServoTrack): Sample | null {
  return servedAtMs === null ? { value: held, atMs: reachedMs } : null;
}

/**
 * A ramp held for h at speed v has a squared error that grows as (v h)². With a fixed number of
 * lines, the sum of those is least when each servo's share of the lines follows v^(2/3).
 */
function outlooksOf(
  score: Score,
  tracks: readonly ServoTrack[],
  arrivalMs: number,
  link: LinkSpeed,
): Outlook[] {
  const roundMs = timeToWrite(tracks.length, link);
  const everyMotorMs = timeToWrite(tracks.length + score.dcMotors.length, link);
  const spanMs = Math.max(roundMs, 2 * score.stepMs);
  const demands = tracks.map((track) => {
    const angleAt = (share: number) => score.angleAt(track.servo, arrivalMs + share * spanMs);
    const middle = angleAt(0.5);
    // Measured in two halves, so that there and back does not look like standing still.
    const degrees = Math.abs(middle - angleAt(0)) + Math.abs(angleAt(1) - middle);
    return { track, demand: degrees ** (2 / 3) };
  });
  const totalMs = (sumBy(demands, ({ demand }) => demand) * link.writeMs) / link.linesPerWrite;
  return demands.map(({ track, demand }) => ({
    track,
    turns: track.openTurns(arrivalMs, everyMotorMs),
    holdMs: clamp(
      demand > 0 ? totalMs / demand : Infinity,
      link.writeMs,
      LONGEST_HOLD_ROUNDS * roundMs,
    ),
  }));
}
