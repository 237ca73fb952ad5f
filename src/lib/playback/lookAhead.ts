import type { Port } from '@/lib/kit';
import type { LinkSpeed } from '@/lib/link/channel';
import type { MotorCommand } from '@/lib/link/protocol';
import type { Score } from '@/lib/motion/score';
import type { Motor } from '@/lib/project/model';
import { clamp } from '@/lib/range';

/** Motor lines are 7 to 10 bytes long, so a write always holds two and never three. */
const LINES_PER_WRITE = 2;
/** The share of a round trip that passes before a line takes effect. */
const OUTWARD_SHARE = 0.65;
/** A round is the time that the link needs to serve every servo once. */
const LONGEST_HOLD_ROUNDS = 1.5;
/** How long a servo may be passed over, and one that only waits for its exact target. */
const PATIENCE_ROUNDS = 5;
const RESTING_PATIENCE_ROUNDS = 2;
/** How long after the end the last line may arrive. */
const END_GRACE_MS = 350;

/** The last line that a motion wrote for each port. */
export type SentLines = ReadonlyMap<Port, { value: number; atMs: number }>;

export interface Candidate extends MotorCommand {
  /** Above zero if the servo has been passed over for too long. */
  overdueMs: number;
  /** Roughly the squared error that sending it would save. */
  gain: number;
}

export function writesFor(lineCount: number): number {
  return Math.ceil(lineCount / LINES_PER_WRITE);
}

/**
 * For a link that is behind: the best sample to write now for each servo that needs one, the most
 * useful first. A servo holds a value until its next turn, so the best sample is the one due in the
 * middle of that hold.
 */
export function rankSamples(
  score: Score,
  sent: SentLines,
  nowMs: number,
  link: LinkSpeed,
): Candidate[] {
  const arrivalMs = nowMs + link.roundTripMs * OUTWARD_SHARE;
  const roundMs = writesFor(score.servos.length) * link.writeMs;
  const holdFromMs = isTimeToClose(score, sent, arrivalMs, link) ? score.endMs() : arrivalMs;

  return outlooks(score, arrivalMs, roundMs, link)
    .flatMap(({ servo, holdMs, resting }) => {
      const { value, meanAngle } = sampleForHold(score, servo, holdFromMs, holdMs);
      const last = sent.get(servo.port);
      if (last?.value === value) return [];
      const patienceMs = (resting ? RESTING_PATIENCE_ROUNDS : PATIENCE_ROUNDS) * roundMs;
      // A servo that this motion has not yet served could be anywhere, so it counts as overdue.
      const overdueMs = last ? Math.max(0, nowMs - last.atMs - patienceMs) : nowMs + 1;
      const heldAngle = last?.value ?? score.sampleNear(servo, score.startMs);
      return [{ port: servo.port, value, overdueMs, gain: (meanAngle - heldAngle) ** 2 * holdMs }];
    })
    .sort((a, b) => b.overdueMs - a.overdueMs || b.gain - a.gain);
}

/** The sample nearest to the hold's mean angle: the middle one, unless the servo turns round. */
function sampleForHold(score: Score, servo: Motor, fromMs: number, holdMs: number) {
  const samples = [1 / 2, 1 / 6, 5 / 6].map((share) =>
    score.sampleNear(servo, fromMs + share * holdMs),
  );
  const meanAngle = samples.reduce((sum, each) => sum + each) / samples.length;
  const distance = (angle: number) => Math.abs(angle - meanAngle);
  const value = samples.reduce((best, each) => (distance(each) < distance(best) ? each : best));
  return { value, meanAngle };
}

/**
 * How long each servo can expect to hold its next value.
 * A ramp held for h at speed v has a squared error that grows as (v h)². With a fixed number of
 * lines, the sum of those is least when each servo's share of the lines follows v^(2/3).
 */
function outlooks(score: Score, arrivalMs: number, roundMs: number, { writeMs }: LinkSpeed) {
  const spanMs = Math.max(roundMs, 2 * score.stepMs);
  const demands = score.servos.map((servo) => ({
    servo,
    demand: travel(score, servo, arrivalMs, spanMs) ** (2 / 3),
  }));
  const total = demands.reduce((sum, { demand }) => sum + demand, 0);
  return demands.map(({ servo, demand }) => {
    const holdMs = demand > 0 ? (total / demand / LINES_PER_WRITE) * writeMs : Infinity;
    return {
      servo,
      resting: demand === 0,
      holdMs: clamp(holdMs, writeMs, LONGEST_HOLD_ROUNDS * roundMs),
    };
  });
}

/** Measured in two halves, so that there and back does not look like standing still. */
function travel(score: Score, servo: Motor, fromMs: number, spanMs: number): number {
  const angleAt = (share: number) => score.sampleNear(servo, fromMs + share * spanMs);
  const middle = angleAt(0.5);
  return Math.abs(middle - angleAt(0)) + Math.abs(angleAt(1) - middle);
}

/** Whether the writes that are left are all needed for the final targets and the DC zeros. */
function isTimeToClose(score: Score, sent: SentLines, arrivalMs: number, link: LinkSpeed): boolean {
  const endMs = score.endMs();
  const leftMs = endMs + END_GRACE_MS - arrivalMs;
  const needsAllTheTime = (servoCount: number) =>
    writesFor(servoCount + score.dcMotors.length) * link.writeMs > leftMs;
  if (!needsAllTheTime(score.servos.length)) return false;
  const unfinished = score.servos.filter(
    (servo) => sent.get(servo.port)?.value !== score.sampleNear(servo, endMs),
  );
  return needsAllTheTime(unfinished.length);
}
