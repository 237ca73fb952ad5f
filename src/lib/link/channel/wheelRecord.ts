import type { Port } from '@/lib/kit';
import { isDcPort, type MotorCommand } from '../protocol';
import type { Account } from './ledger';

/** Which DC motors may be turning, for all that the robot's replies prove. */
export function createWheelRecord() {
  const turning = new Set<Port>();
  /** Given a speed since the last account. */
  const starting = new Set<Port>();
  let driven = false;

  return {
    zeros: (): MotorCommand[] =>
      [...new Set([...turning, ...starting])].map((port) => ({ port, value: 0 })),
    /** Whether any may have been set going since the last stop began. */
    wereDriven: () => driven,
    stopping: () => void (driven = false),

    sent({ port, value }: MotorCommand) {
      if (!isDcPort(port) || value === 0) return;
      starting.add(port);
      driven = true;
    },

    learn({ lines, complete }: Account, isStopping: boolean) {
      starting.clear();
      for (const { command, reply } of lines) {
        const confirmed = complete && reply?.type === 'ok';
        if (command === 'STOP' && confirmed) turning.clear();
        if (typeof command === 'string' || !isDcPort(command.port)) continue;
        if (confirmed && command.value === 0) turning.delete(command.port);
        else if (confirmed || !complete) turning.add(command.port);
        // A zero that lost its ending can be read with the next line's number.
        driven ||= !complete && !isStopping;
      }
    },
  };
}
