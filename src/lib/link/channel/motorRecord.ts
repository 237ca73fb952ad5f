import type { Port } from '@/lib/kit';
import { isDcPort, type MotorCommand } from '../protocol';

export interface MotorRecord {
  lastSent(port: Port): number | undefined;
  /** A zero for each DC motor that was given a speed and is not known to have stopped since. */
  zeros(): MotorCommand[];
  sent(command: MotorCommand): void;
  /** Whether this is the zero on which a turning motor's stop depends. */
  isAwaitedZero(command: MotorCommand): boolean;
  confirmed(command: MotorCommand): void;
}

/** What this connection has told each motor. */
export function createMotorRecord(): MotorRecord {
  const values = new Map<Port, number>();
  const turning = new Set<Port>();
  const isAwaitedZero = ({ port, value }: MotorCommand) =>
    value === 0 && values.get(port) === 0 && turning.has(port);

  return {
    lastSent: (port) => values.get(port),
    zeros: () => [...turning].map((port) => ({ port, value: 0 })),
    sent({ port, value }) {
      values.set(port, value);
      if (isDcPort(port) && value !== 0) turning.add(port);
    },
    isAwaitedZero,
    confirmed(command) {
      if (isAwaitedZero(command)) turning.delete(command.port);
    },
  };
}
