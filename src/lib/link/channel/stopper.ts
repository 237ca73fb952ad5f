import type { Cancel, Clock } from '@/lib/clock';
import type { Command, MotorCommand } from '../protocol';
import type { Outgoing } from './replyQueue';

const TRIES = 3;
const RETRY_MS = 300;

interface StopperOptions {
  clock: Clock;
  send(lines: Outgoing[]): void;
  /** False once a new motion runs, which another STOP would spoil. */
  mayRetry(): boolean;
  onOutcome(delivered: boolean): void;
}

export interface Stopper {
  /** Stops that overlap share the outcome of the latest. */
  stop(zeros: readonly MotorCommand[]): Promise<boolean>;
  close(): void;
}

/** Sends STOP and the zeros after it, and repeats STOP until the robot has answered. */
export function createStopper({ clock, send, mayRetry, onOutcome }: StopperOptions): Stopper {
  let callers: ((delivered: boolean) => void)[] = [];
  let round = 0;
  let cancelRetry: Cancel | undefined;

  function endRound() {
    round++;
    cancelRetry?.();
  }

  function settle(delivered: boolean) {
    endRound();
    for (const resolve of callers) resolve(delivered);
    callers = [];
  }

  function report(delivered: boolean) {
    settle(delivered);
    onOutcome(delivered);
  }

  function awaitAnswer(triesLeft: number) {
    cancelRetry = clock.after(RETRY_MS, () => {
      if (triesLeft === 0) report(false);
      else if (mayRetry()) attempt(['STOP'], triesLeft - 1);
      else awaitAnswer(triesLeft - 1);
    });
  }

  function attempt(commands: readonly Command[], triesLeft: number) {
    const ownRound = round;
    let unaccepted = commands.length;
    send(
      commands.map((command) => ({
        command,
        onWritten() {
          if (round === ownRound && command === 'STOP') awaitAnswer(triesLeft);
        },
        // Every line has to be accepted: one OK alone could be a zero's, with STOP lost.
        onAccepted() {
          if (round === ownRound && --unaccepted === 0) report(true);
        },
      })),
    );
  }

  return {
    stop: (zeros) =>
      new Promise((resolve) => {
        endRound();
        callers.push(resolve);
        attempt(['STOP', ...zeros], TRIES - 1);
      }),
    close: () => settle(false),
  };
}
