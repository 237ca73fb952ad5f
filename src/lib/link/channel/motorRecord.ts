import type { Port } from '@/lib/kit';
import { isDcPort, type MotorCommand } from '../protocol';

export interface MotorRecord {
  lastSent(port: Port): number | undefined;
  /** The DC ports given a speed and not known to have stopped since. */
  turningPorts(): Port[];
  sent(command: MotorCommand): void;
  /** The robot has taken this port's line, or a STOP. */
  confirmed(port: Port): void;
}

/** What this connection has told each motor. */
export function createMotorRecord(): MotorRecord {
  const values = new Map<Port, number>();
  const turning = new Set<Port>();
  return {
    lastSent: (port) => values.get(port),
    turningPorts: () => [...turning],
    sent({ port, value }) {
      values.set(port, value);
      if (isDcPort(port) && value !== 0) turning.add(port);
    },
    confirmed(port) {
      if (values.get(port) === 0) turning.delete(port);
    },
  };
}
