import type { Cancel, Clock } from '@/lib/clock';
import type { MotorCommand } from '../protocol';

const CHECK_MS = 1000;
const CHECKS_UNTIL_SILENT = 3;

export interface SilenceWatch {
  sent(commands: readonly MotorCommand[]): void;
  reset(): void;
}

/**
 * Notices a robot that answers nothing for 3 s. A motion with nothing more to say has its last
 * write repeated meanwhile, so that one lost reply is not taken for a flat battery.
 */
export function createSilenceWatch(
  clock: Clock,
  repeat: (commands: readonly MotorCommand[]) => void,
  onSilent: () => void,
): SilenceWatch {
  let lastWrite: readonly MotorCommand[] = [];
  let cancelCheck: Cancel | undefined;

  function scheduleCheck(count: number) {
    const writeBefore = lastWrite;
    cancelCheck = clock.after(CHECK_MS, () => {
      if (count === CHECKS_UNTIL_SILENT) return onSilent();
      scheduleCheck(count + 1);
      if (lastWrite === writeBefore) repeat(lastWrite);
    });
  }

  return {
    sent(commands) {
      lastWrite = commands;
      if (!cancelCheck) scheduleCheck(1);
    },
    reset() {
      cancelCheck?.();
      cancelCheck = undefined;
    },
  };
}
