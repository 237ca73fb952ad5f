import { SERVO_DEGREES_PER_SECOND } from '@/lib/kit';
import { DURATION_MS, servosOf, type Motor } from '@/lib/project/model';
import type { Timeline } from './timeline';
import { turnInto, waysInto, type WayIn } from './waysIn';

export interface TooFast {
  /** The servo with the furthest to go, and the way in by which it has that far. */
  motor: Motor;
  wayIn: WayIn;
  /** The shortest legal duration in which it gets there. */
  neededMs: number;
}

/** Whether frame `index`, by any way in, asks a servo to turn faster than the kit's servos can. */
export function findTooFast(timeline: Timeline, index: number, loop: boolean): TooFast | null {
  const frame = timeline.storedFrames[index];
  if (!frame) return null;

  let worst: TooFast | null = null;
  for (const wayIn of waysInto(timeline, index, loop)) {
    for (const motor of servosOf(timeline.motors)) {
      const degrees = Math.abs(turnInto(timeline, motor, index, wayIn));
      const steps = Math.ceil((degrees * 1000) / SERVO_DEGREES_PER_SECOND / DURATION_MS.step);
      const neededMs = steps * DURATION_MS.step;
      if (neededMs > (worst?.neededMs ?? frame.durationMs)) worst = { motor, wayIn, neededMs };
    }
  }
  return worst;
}
