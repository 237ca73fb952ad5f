import { sortBy } from 'es-toolkit';
import type { LinkSpeed } from '@/lib/link/channel';
import type { MotorCommand } from '@/lib/link/protocol';
import type { Score } from '@/lib/motion/score';
import { speedLeadMs, timeToArrive, timeToWrite } from './linkTime';
import { Outlook, type Horizon } from './outlook';
import { improvePlan } from './plan';
import type { ServoTrack } from './servoTrack';

/** A round is the time that the link needs to serve every servo once. */
const PLANNED_ROUNDS = 2.5;
/** How much more a servo's swings count for each turning point that it has lost and another has not. */
const CLAIM_PER_MISS = 0.3;

interface Opening {
  nowMs: number;
  link: LinkSpeed;
  /** The lines that this write has free. */
  room: number;
}

/** For a link that is behind: plans the next few writes, and gives the first one's lines. */
export function createLookAhead(score: Score, tracks: readonly ServoTrack[]) {
  let plan: { madeAtMs: number; writes: number[] } = { madeAtMs: -Infinity, writes: [] };

  return ({ nowMs, link, room }: Opening): MotorCommand[] => {
    if (room === 0 || tracks.length === 0) return [];
    const horizon = horizonAt(score, nowMs, link);
    const passed = Math.max(1, Math.round((nowMs - plan.madeAtMs) / horizon.writeMs));
    const fewestMisses = Math.min(...tracks.map(({ misses }) => misses));
    const shares = tracks.map((track, at) => {
      const claim = 1 + CLAIM_PER_MISS * (track.misses - fewestMisses);
      const outlook = new Outlook(score, track, horizon, claim);
      const writes = Math.floor((plan.writes[at] ?? 0) / 2 ** passed) % 2 ** horizon.writes;
      return { track, outlook, writes, cost: outlook.cost(writes) };
    });
    improvePlan(shares, [room, ...laterRooms(score, nowMs, link, horizon)], link);
    plan = { madeAtMs: nowMs, writes: shares.map(({ writes }) => writes) };

    // A servo with nothing new to hear leaves its place to the one that was planned next.
    const lines: MotorCommand[] = [];
    for (const { track, outlook, writes } of sortBy(shares, [
      ({ writes }) => writes & -writes || Infinity,
    ])) {
      const sample = lines.length < room && outlook.sampleNow(writes);
      if (sample) lines.push(track.send(sample, horizon.fromMs));
    }
    return lines;
  };
}

function horizonAt({ servos, dcMotors, stepMs }: Score, nowMs: number, link: LinkSpeed): Horizon {
  const writesPerRound = Math.ceil(servos.length / link.linesPerWrite);
  return {
    fromMs: nowMs + timeToArrive(link),
    // More than a round a step would be of no use.
    writeMs: Math.max(link.writeMs, stepMs / writesPerRound),
    writes: Math.ceil(PLANNED_ROUNDS * writesPerRound),
    roundMs: timeToWrite(servos.length + dcMotors.length, link),
  };
}

/** The lines that each later write has free, since a frame's new DC speeds go first. */
function laterRooms(score: Score, nowMs: number, link: LinkSpeed, horizon: Horizon): number[] {
  const firstDueMs = nowMs + speedLeadMs(link);
  let edgeMs = score.frameFrom(firstDueMs).untilMs;
  let waiting = 0;
  return Array.from({ length: horizon.writes - 1 }, (_, at) => {
    const dueMs = Math.min(firstDueMs + (at + 1) * horizon.writeMs, score.endMs());
    for (; edgeMs <= dueMs; edgeMs = score.frameFrom(edgeMs).untilMs) {
      const before = score.speedsAt(edgeMs - 1);
      waiting += score
        .speedsAt(edgeMs)
        .filter(({ value }, dc) => value !== before[dc]?.value).length;
    }
    waiting = Math.min(waiting, score.dcMotors.length);
    const taken = Math.min(waiting, link.linesPerWrite);
    waiting -= taken;
    return link.linesPerWrite - taken;
  });
}
