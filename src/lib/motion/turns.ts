import type { Motor } from '@/lib/project/model';
import type { Score } from './score';

/** A turning point: a frame's target at which a servo turns round or comes to rest. */
export interface Turn {
  /** As the robot is told it. */
  value: number;
  atMs: number;
  /** When the move towards it begins, or the first frame of the search if that is later. */
  fromMs: number;
}

/** A servo's turning points after `fromMs`, up to the end of the frame that plays at `untilMs`. */
export function turnsBetween(score: Score, servo: Motor, fromMs: number, untilMs: number): Turn[] {
  const turns: Turn[] = [];
  let frame = score.frameFrom(fromMs);
  let moveFromMs = frame.fromMs;
  let direction = score.directionIn(servo, frame);
  while (frame.fromMs <= untilMs && frame.fromMs < score.endMs()) {
    const atMs = frame.untilMs;
    frame = score.frameFrom(atMs);
    const nextDirection = score.directionIn(servo, frame);
    if (nextDirection === direction) continue;
    if (direction !== 0)
      turns.push({ value: score.angleAt(servo, atMs), atMs, fromMs: moveFromMs });
    direction = nextDirection;
    moveFromMs = atMs;
  }
  return turns;
}
