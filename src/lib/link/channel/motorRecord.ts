import type { Port } from '@/lib/kit';
import { isDcPort, type MotorCommand } from '../protocol';

export interface MotorRecord {
  lastSent(port: Port): number | undefined;
  /** A zero for each DC motor that was given a speed and is not known to have stopped since. */
  zeros(): MotorCommand[];
  sent(command: MotorCommand): void;
  confirmed(command: MotorCommand): void;
}

/** What this connection has told each motor. */
export function createMotorRecord(): MotorRecord {
  const values = new Map<Port, number>();
  const turning = new Set<Port>();
  return {
    lastSent: (port) => values.get(port),
    zeros: () => [...turning].map((port) => ({ port, value: 0 })),
    sent({ port, value }) {
      values.set(port, value);
      if (isDcPort(port) && value !== 0) turning.add(port);
    },
    confirmed({ port, value }) {
      if (value === 0 && values.get(port) === 0) turning.delete(port);
    },
  };
}
