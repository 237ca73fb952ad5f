import { orderBy, sortBy } from 'es-toolkit';
import type { LinkSpeed } from '@/lib/link/channel';
import { timeToArrive, timeToWrite } from './linkTime';
import type { Candidate } from './lookAhead';

/** Writes that DC motors may take first. */
const SPARE_WRITES = 2;
/** How much more a servo's swing counts for each turning point that it has lost and others have not. */
const WEIGHT_PER_MISS = 0.3;

const deadlineOf = ({ deadlineMs = Infinity }: Candidate) => deadlineMs;

/**
 * Turning points that are near their deadlines go first, then what is due, then what saves the most
 * error. If not all of them can be in time, the smallest swings are left to lapse.
 */
export function inSendingOrder(
  candidates: Candidate[],
  nowMs: number,
  link: LinkSpeed,
): Candidate[] {
  const areInTime = (turns: Candidate[], afterWrites: number) => {
    const fromMs = nowMs + timeToArrive(link) + (afterWrites - 1) * link.writeMs;
    return turns.every((turn, at) => fromMs + timeToWrite(at + 1, link) < deadlineOf(turn));
  };
  const ranked = orderBy(candidates, ['isDue', 'gain'], ['desc']);
  const turns = sortBy(
    ranked.filter((each) => deadlineOf(each) < Infinity),
    [deadlineOf],
  );
  if (areInTime(turns, SPARE_WRITES)) return ranked;

  const fewestMisses = Math.min(...turns.map(({ track }) => track.misses));
  const weightOf = ({ value, track }: Candidate) =>
    Math.abs(value - track.held) * (1 + WEIGHT_PER_MISS * (track.misses - fewestMisses));
  const kept = orderBy(turns, [weightOf], ['desc']).reduce<Candidate[]>((before, turn) => {
    const more = turns.filter((each) => each === turn || before.includes(each));
    return areInTime(more, 0) ? more : before;
  }, []);
  return [...new Set([...kept, ...ranked])];
}
