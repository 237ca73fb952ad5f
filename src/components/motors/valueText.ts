import type { Motor } from '@/lib/project/model';

/** An angle or a speed, as it reads in every language. */
export function valueText(motor: Motor, value: number): string {
  return `${Math.round(value)}${motor.type === 'servo' ? '°' : '%'}`;
}
