import type { Port } from '@/lib/kit';
import type { LinkSpeed } from '@/lib/link/channel';
import { isDcPort, type MotorCommand } from '@/lib/link/protocol';
import type { Score } from '@/lib/motion/score';
import { turnsBetween } from '@/lib/motion/turns';
import type { Motor } from '@/lib/project/model';
import { speedLeadMs, timeToWrite } from './linkTime';
import { createLookAhead } from './lookAhead';
import { createServoTrack, type ServoTrack } from './servoTrack';

/** A sample this late is left out, whatever held it up. */
const STALE_MS = 100;

export interface Pacer {
  /** At most `room` lines for a write that starts now. */
  take(nowMs: number, link: LinkSpeed, room: number): MotorCommand[];
  /** When the latest turning point that had to be given up was due. */
  lastMissMs(): number;
  /** Whether the score's last step is all handed out. Asked when `take` has just given nothing. */
  isDone(nowMs: number): boolean;
}

/**
 * Chooses what to write: every line of the score while the link keeps up, else the most useful.
 * The `placed` servos have just been sent the pose that the score starts from.
 */
export function createPacer(score: Score, placed: readonly Motor[] = []): Pacer {
  const tracks = score.servos.map((servo) => createServoTrack(score, servo));
  const trackOf = (port: Port) => tracks.find(({ servo }) => servo.port === port);
  const lookAhead = createLookAhead(score, tracks);
  const speeds = new Map<Port, number>();
  let behind = false;
  /** Lines that go out next and in order: one step's, or when behind one frame's DC changes. */
  let batch = score.linesAt(score.startMs);
  /** The time in the score that `batch` was made for. */
  let batchMs = score.startMs;
  /** Since when the link has been busy, or null: a late timer is not the link's fault. */
  let busySinceMs: number | null = score.startMs;
  /** When behind, the time whose speeds are due. It never goes back, though the lead may shrink. */
  let dueMs = score.startMs;
  let servosHadWrite = true;

  for (const track of tracks) track.isServed = placed.includes(track.servo);

  const changedSpeeds = (nowMs: number) =>
    score.speedsAt(nowMs).filter(({ port, value }) => speeds.get(port) !== value);

  /** By the frame's mean step, since one that the step does not divide ends with a short one. */
  function hasRoom(nowMs: number, link: LinkSpeed): boolean {
    const { fromMs, untilMs } = score.frameFrom(nowMs);
    const steps = Math.ceil((untilMs - fromMs) / score.stepMs);
    return steps * timeToWrite(tracks.length, link, link.slowWriteMs) < untilMs - fromMs;
  }

  const owesTurn = ({ servo, reachedMs }: ServoTrack, byMs: number) =>
    turnsBetween(score, servo, reachedMs, byMs).some(({ atMs }) => atMs <= byMs);

  function takeFromBatch(nowMs: number, room: number): MotorCommand[] {
    const lines = batch.splice(0, room);
    for (const { port, value } of lines) {
      const track = trackOf(port);
      if (track) track.send({ value, atMs: batchMs }, nowMs);
      else speeds.set(port, value);
    }
    return lines;
  }

  function takeEveryLine(nowMs: number, link: LinkSpeed, room: number): MotorCommand[] {
    const staleMs = nowMs - STALE_MS;
    if (busySinceMs === null && score.stepAfter(batchMs) <= staleMs) {
      // The thread stalled. Carry on from where the timeline is now.
      const missedMore = nowMs >= score.endMs() || tracks.some((track) => owesTurn(track, staleMs));
      if (missedMore) return fallBehind(nowMs, link, room);
      batchMs = staleMs;
      batch = changedSpeeds(nowMs);
    }
    while (batch.length === 0 && score.stepAfter(batchMs) <= nowMs) {
      batchMs = score.stepAfter(batchMs);
      // A servo that was sent ahead while the link was behind waits for the timeline.
      batch = score
        .linesAt(batchMs)
        .filter(({ port }) => (trackOf(port)?.reachedMs ?? 0) < batchMs);
    }
    // A link with room will catch up, so one slow moment is forgiven.
    const patienceMs = hasRoom(nowMs, link)
      ? STALE_MS
      : Math.min(score.stepAfter(batchMs) - batchMs, score.stepMs);
    const waitedMs = nowMs - Math.max(batchMs, busySinceMs ?? nowMs);
    if (batch.length > 0 && waitedMs >= patienceMs) return fallBehind(nowMs, link, room);
    return takeFromBatch(nowMs, room);
  }

  function fallBehind(nowMs: number, link: LinkSpeed, room: number): MotorCommand[] {
    behind = true;
    batch = batch.filter(({ port }) => isDcPort(port));
    servosHadWrite = true;
    return takeMostUseful(nowMs, link, room);
  }

  /** The rest of a frame's speeds follow, or a rover would swerve, unless that frame is long over. */
  function speedsStillOwed(nowMs: number): MotorCommand[] {
    const isStale = batchMs < score.endMs() && nowMs - STALE_MS >= score.frameFrom(batchMs).untilMs;
    const owed = isStale
      ? score.speedsAt(dueMs).filter(({ port, value }) => value !== (speeds.get(port) ?? 0))
      : score.speedsAt(batchMs);
    return owed.filter((dc) => batch.some(({ port }) => port === dc.port));
  }

  function takeMostUseful(nowMs: number, link: LinkSpeed, room: number): MotorCommand[] {
    dueMs = Math.max(dueMs, nowMs + speedLeadMs(link));
    const ended = dueMs >= score.endMs();
    // DC changes go first, but short frames can bring so many that the servos would never be served.
    if (batch.length === 0 && !servosHadWrite && !ended) {
      servosHadWrite = true;
      const samples = lookAhead({ nowMs, link, room });
      if (samples.length > 0) return samples;
    }
    if (batch.length > 0) batch = speedsStillOwed(nowMs);
    if (batch.length === 0) {
      batch = ended && batchMs < score.endMs() ? score.speedsAt(dueMs) : changedSpeeds(dueMs);
      batchMs = dueMs;
    }
    const dcLines = takeFromBatch(nowMs, room);
    const lines = [...dcLines, ...lookAhead({ nowMs, link, room: room - dcLines.length })];
    servosHadWrite = dcLines.length < room;
    if (lines.length === 0 && !ended && hasRoom(nowMs, link)) {
      behind = false;
      batchMs = nowMs;
    }
    return lines;
  }

  const isDone = (nowMs: number) => Math.min(nowMs, batchMs) >= score.endMs();

  /** Loop may go off when a servo has already been sent on into the next pass. */
  function takeLastPose(nowMs: number, room: number): MotorCommand[] {
    const atMs = score.endMs();
    return tracks
      .map((track) => ({ track, value: score.angleAt(track.servo, atMs) }))
      .filter(({ track, value }) => track.held !== value)
      .slice(0, room)
      .map(({ track, value }) => track.send({ value, atMs }, nowMs));
  }

  return {
    take(nowMs, link, room) {
      const lines = (behind ? takeMostUseful : takeEveryLine)(nowMs, link, room);
      if (lines.length === 0 && isDone(nowMs)) return takeLastPose(nowMs, room);
      busySinceMs = lines.length > 0 ? (busySinceMs ?? nowMs) : null;
      return lines;
    },
    lastMissMs: () => Math.max(...tracks.map((track) => track.lastMissMs)),
    isDone,
  };
}
