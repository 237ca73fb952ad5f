import type { Port } from '@/lib/kit';
import type { LinkSpeed } from '@/lib/link/channel';
import type { MotorCommand } from '@/lib/link/protocol';
import type { Score } from '@/lib/motion/score';
import { turnsBetween } from '@/lib/motion/turns';
import type { Motor } from '@/lib/project/model';
import { timeToWrite } from './linkTime';
import { findCandidates } from './lookAhead';
import { inSendingOrder } from './sendingOrder';
import { createServoTrack, type ServoTrack } from './servoTrack';

/** A sample this late is left out, whatever held it up. */
const STALE_MS = 100;

export interface Pacer {
  /** At most `room` lines for a write that starts now. */
  take(nowMs: number, link: LinkSpeed, room: number): MotorCommand[];
  /** When the latest turning point that had to be given up was due. */
  lastMissMs(): number;
  /** Whether the score's last step is all handed out. Asked when `take` has just given nothing. */
  isDone(): boolean;
}

/**
 * Chooses what to write: every line of the score while the link keeps up, else the most useful.
 * The `placed` servos have just been sent the pose that the score starts from.
 */
export function createPacer(score: Score, placed: readonly Motor[] = []): Pacer {
  const tracks = score.servos.map((servo) => createServoTrack(score, servo));
  const trackOf = (port: Port) => tracks.find(({ servo }) => servo.port === port);
  const speeds = new Map<Port, number>();
  let behind = false;
  /** Lines that go out next and in order: one step's, or when behind one frame's DC changes. */
  let batch = score
    .linesAt(score.startMs)
    .filter((line) => !placed.some(({ port }) => port === line.port));
  /** The time in the score that `batch` was made for. */
  let batchMs = score.startMs;
  /** Since when the link has been busy, or null: a late timer is not the link's fault. */
  let busySinceMs: number | null = score.startMs;
  let servosHadWrite = true;

  for (const track of tracks) if (placed.includes(track.servo)) track.servedAtMs = score.startMs;

  const changedSpeeds = (nowMs: number) =>
    score.speedsAt(nowMs).filter(({ port, value }) => speeds.get(port) !== value);

  const hasRoom = (link: LinkSpeed) =>
    timeToWrite(tracks.length, link, link.slowWriteMs) < score.stepMs;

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
    const patienceMs = hasRoom(link) ? STALE_MS : score.stepMs;
    const waitedMs = nowMs - Math.max(batchMs, busySinceMs ?? nowMs);
    if (batch.length > 0 && waitedMs >= patienceMs) return fallBehind(nowMs, link, room);
    return takeFromBatch(nowMs, room);
  }

  function fallBehind(nowMs: number, link: LinkSpeed, room: number): MotorCommand[] {
    behind = true;
    batch = [];
    batchMs = -Infinity;
    servosHadWrite = true;
    return takeMostUseful(nowMs, link, room);
  }

  function takeMostUseful(nowMs: number, link: LinkSpeed, room: number): MotorCommand[] {
    const samples = inSendingOrder(findCandidates(score, tracks, nowMs, link), nowMs, link);
    const ended = nowMs >= score.endMs();
    // DC changes go first, but short frames can bring so many that the servos would never be served.
    const servosFirst = !ended && !servosHadWrite && samples.some(({ isDue }) => isDue);
    if (batch.length === 0 && batchMs < score.endMs() && !servosFirst) {
      batch = ended ? score.speedsAt(nowMs) : changedSpeeds(nowMs);
      batchMs = nowMs;
    } else if (batch.length > 0) {
      // On a slow robot a frame can end while its speeds still wait.
      batch = score.speedsAt(nowMs).filter((dc) => batch.some(({ port }) => port === dc.port));
    }
    const dcLines = takeFromBatch(nowMs, room);
    const servoLines = samples
      .slice(0, room - dcLines.length)
      .map((sample) => sample.track.send(sample, nowMs));
    const lines = [...dcLines, ...servoLines];
    servosHadWrite = servoLines.length > 0 || lines.length === 0;
    if (lines.length === 0 && hasRoom(link)) behind = false;
    return lines;
  }

  return {
    take(nowMs, link, room) {
      const lines = (behind ? takeMostUseful : takeEveryLine)(nowMs, link, room);
      busySinceMs = lines.length > 0 ? (busySinceMs ?? nowMs) : null;
      return lines;
    },
    lastMissMs: () => Math.max(...tracks.map((track) => track.lastMissMs)),
    isDone: () => batchMs >= score.endMs(),
  };
}
