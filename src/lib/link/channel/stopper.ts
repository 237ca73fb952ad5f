import type { Command, MotorCommand } from '../protocol';
import type { Account } from './ledger';
import type { StopOptions } from './types';

/** After this many STOPs with no word from the robot, the student is told. */
const UNANSWERED_TRIES = 3;
/** With a robot that does answer, but never so that STOP is known to have arrived. */
const MOST_TRIES = 12;

interface Stop extends StopOptions {
  /** Those that are yet to be written. */
  zeros: MotorCommand[];
  /** The next write is STOP, whatever is unanswered. */
  urgent: boolean;
}

/**
 * Brings the robot to a stop that it has confirmed. The last line is always STOP, since a damaged
 * zero can be accepted as a speed.
 */
export function createStopper(onOutcome: (delivered: boolean) => void) {
  let stop: (Stop & { tries: number; unanswered: number; reported: boolean }) | null = null;
  let callers: ((delivered: boolean) => void)[] = [];

  function answerCallers(delivered: boolean) {
    for (const resolve of callers) resolve(delivered);
    callers = [];
  }

  function report(delivered: boolean) {
    answerCallers(delivered);
    onOutcome(delivered);
  }

  return {
    isStopping: () => stop !== null,
    isUrgent: () => stop?.urgent ?? false,

    /** Stops that overlap share the outcome of the latest. */
    begin(next: Stop): Promise<boolean> {
      // Taps count as tries, or a student who keeps tapping would never be warned.
      const unanswered = stop && !stop.reported ? stop.unanswered : 0;
      const urgent = next.hurried || (next.urgent && unanswered < UNANSWERED_TRIES);
      stop = { ...next, urgent, tries: 0, unanswered, reported: false };
      return new Promise((resolve) => callers.push(resolve));
    },

    /** The zeros, and once they are answered the closing STOP. */
    take(mostLines: number, isAwaiting: boolean): Command[] {
      if (stop?.zeros.length) return stop.zeros.splice(0, mostLines);
      return isAwaiting ? [] : ['STOP'];
    },

    writingStop() {
      if (!stop) return;
      stop.urgent = false;
      stop.unanswered++;
    },

    wroteStop(isUnanswered: boolean) {
      if (stop && ++stop.tries < UNANSWERED_TRIES) stop.urgent ||= stop.hurried && isUnanswered;
    },

    stopRejected() {
      if (!stop) return;
      stop.urgent = true;
      stop.unanswered = Math.max(0, stop.unanswered - 1);
    },

    /** The stop stays open after the report, so a robot that comes back is stopped after all. */
    timedOut() {
      if (!stop || stop.reported) return;
      stop.urgent = stop.unanswered < UNANSWERED_TRIES && stop.tries < MOST_TRIES;
      stop.reported = !stop.urgent;
      if (stop.reported) report(false);
    },

    heard() {
      if (!stop) return;
      stop.urgent ||= stop.reported && stop.unanswered >= UNANSWERED_TRIES;
      stop.unanswered = 0;
    },

    learn({ lines, complete }: Account) {
      if (!stop || stop.urgent) return;
      const last = lines.findLast(({ command }) => command !== 'HELLO');
      const confirmed = complete && last?.command === 'STOP' && last.reply?.type === 'ok';
      const delivered = confirmed && stop.zeros.length === 0;
      if (!delivered && stop.tries < MOST_TRIES) return;
      stop = null;
      report(delivered);
    },

    close() {
      stop = null;
      answerCallers(false);
    },
  };
}
