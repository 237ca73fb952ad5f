import { restOf, valueIn } from '@/lib/project/model';
import type { Timeline } from './timeline';

export function movesAnything({ motors, storedFrames }: Timeline): boolean {
  return storedFrames.some((frame) =>
    motors.some((motor) => {
      const { hold, target } = valueIn(frame, motor);
      return !hold && target !== restOf(motor);
    }),
  );
}
