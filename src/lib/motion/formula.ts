import { ANGLE, rangeOf, type Motor } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';

/** The servo formula, unrounded. It multiplies before it divides, so that halves stay exact. */
export function blend(from: number, to: number, elapsedMs: number, durationMs: number): number {
  return from + ((to - from) * elapsedMs) / durationMs;
}

/** What the robot is told for a student's value: rounded, clamped, and last of all reversed. */
export function toRobotValue(motor: Motor, value: number): number {
  const fitted = fitToRange(value, rangeOf(motor));
  return motor.reversed ? mirror(motor, fitted) : fitted;
}

function mirror(motor: Motor, value: number): number {
  // Subtracting from zero, unlike negating, never gives -0.
  return (motor.type === 'servo' ? ANGLE.max : 0) - value;
}
