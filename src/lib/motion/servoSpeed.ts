import { SERVO_DEGREES_PER_SECOND } from '@/lib/kit';
import { DURATION_MS, servosOf, type Motor } from '@/lib/project/model';
import { valueAfter, type Timeline } from './timeline';

export interface Rush {
  /** The servo with the furthest to go. */
  motor: Motor;
  /** The shortest legal duration in which it gets there. */
  neededMs: number;
}

/**
 * Whether frame `index` asks a servo to turn faster than the kit's servos can.
 * With Loop on, the first frame is entered both from home and from the last frame.
 */
export function findRush(timeline: Timeline, index: number, loop: boolean): Rush | null {
  const frame = timeline.frames[index];
  if (!frame) return null;

  let worst: Rush | null = null;
  for (const motor of servosOf(timeline.motors)) {
    const target = valueAfter(timeline, motor, index);
    const degrees = Math.max(
      Math.abs(target - valueAfter(timeline, motor, index - 1)),
      Math.abs(target - valueAfter(timeline, motor, index - 1, loop)),
    );
    const steps = Math.ceil((degrees * 1000) / SERVO_DEGREES_PER_SECOND / DURATION_MS.step);
    const neededMs = steps * DURATION_MS.step;
    if (neededMs > (worst?.neededMs ?? frame.durationMs)) worst = { motor, neededMs };
  }
  return worst;
}
