import type { Port } from '@/lib/kit';
import type { LinkSpeed } from '@/lib/link/channel';
import { countFitting, type MotorCommand } from '@/lib/link/protocol';
import type { Score } from '@/lib/motion/score';
import { rankSamples, writesFor } from './lookAhead';

/** A sample this late is left out, whatever held it up. */
const STALE_MS = 100;

export interface Pacer {
  /** The lines for a write that starts now, if any. */
  take(nowMs: number, link: LinkSpeed): MotorCommand[];
  isBehind(): boolean;
  /** Whether the score's last step is all handed out. Asked when `take` has just given nothing. */
  isDone(): boolean;
}

/** Chooses what to write: every line of the score while the link keeps up, else the most useful. */
export function createPacer(score: Score): Pacer {
  const sent = new Map<Port, { value: number; atMs: number }>();
  let behind = false;
  /** Lines that go out next and in order: one step's, or when behind one frame's DC changes. */
  let batch = score.linesAt(score.startMs);
  /** The time in the score that `batch` was made for. */
  let batchMs = score.startMs;
  /** Since when the link has been busy, or null: a late timer is not the link's fault. */
  let busySinceMs: number | null = score.startMs;
  let servosHadTurn = true;

  const changedSpeeds = (nowMs: number) =>
    score.speedsAt(nowMs).filter(({ port, value }) => sent.get(port)?.value !== value);

  const hasRoom = (link: LinkSpeed) =>
    writesFor(score.servos.length) * link.slowWriteMs < score.stepMs;

  function takeEveryLine(nowMs: number, link: LinkSpeed): MotorCommand[] {
    if (busySinceMs === null && score.stepAfter(batchMs) <= nowMs - STALE_MS) {
      // The thread stalled. Carry on from where the timeline is now.
      if (nowMs >= score.endMs()) return fallBehind(nowMs, link);
      batchMs = nowMs - STALE_MS;
      batch = changedSpeeds(nowMs);
    }
    while (batch.length === 0 && score.stepAfter(batchMs) <= nowMs) {
      batchMs = score.stepAfter(batchMs);
      batch = score.linesAt(batchMs);
    }
    // A link with room will catch up, so one slow moment is forgiven.
    const patienceMs = hasRoom(link) ? STALE_MS : score.stepMs;
    const waitedMs = nowMs - Math.max(batchMs, busySinceMs ?? nowMs);
    if (batch.length > 0 && waitedMs >= patienceMs) return fallBehind(nowMs, link);
    return batch.splice(0, countFitting(batch));
  }

  function fallBehind(nowMs: number, link: LinkSpeed): MotorCommand[] {
    behind = true;
    batch = [];
    batchMs = -Infinity;
    servosHadTurn = true;
    return takeMostUseful(nowMs, link);
  }

  function takeMostUseful(nowMs: number, link: LinkSpeed): MotorCommand[] {
    const samples = rankSamples(score, sent, nowMs, link);
    const ended = nowMs >= score.endMs();
    // DC changes go first, but short frames can bring so many that the servos would never be served.
    const servosFirst = !ended && !servosHadTurn && (samples[0]?.overdueMs ?? 0) > 0;
    if (batch.length === 0 && batchMs < score.endMs() && !servosFirst) {
      batch = ended ? score.speedsAt(nowMs) : changedSpeeds(nowMs);
      batchMs = nowMs;
    }
    const wanted = [...batch, ...samples];
    const lines = wanted.slice(0, countFitting(wanted));
    servosHadTurn = lines.length > batch.length || lines.length === 0;
    batch = batch.slice(lines.length);
    if (lines.length === 0 && hasRoom(link)) behind = false;
    return lines;
  }

  return {
    take(nowMs, link) {
      const lines = behind ? takeMostUseful(nowMs, link) : takeEveryLine(nowMs, link);
      for (const { port, value } of lines) sent.set(port, { value, atMs: nowMs });
      busySinceMs = lines.length > 0 ? (busySinceMs ?? nowMs) : null;
      return lines;
    },
    isBehind: () => behind,
    isDone: () => batchMs >= score.endMs(),
  };
}
