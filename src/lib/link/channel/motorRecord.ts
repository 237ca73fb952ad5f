import type { Clock } from '@/lib/clock';
import type { Port } from '@/lib/kit';
import { isDcPort, type MotorCommand } from '../protocol';
import type { Account } from './ledger';
import type { ChannelEvent } from './types';

/** How often one value is sent without being confirmed. Noise seldom spoils so many in a row. */
const MOST_TRIES = 4;
/** Firmware may take a longer silence for a lost app. */
export const KEEP_ALIVE_MS = 1000;
/** A speed that changes this soon need not be kept alive. */
const SOON_MS = 250;
/** On a full link a servo in doubt waits this long, since its next sample would serve as well. */
const SERVO_PATIENCE_MS = 400;

type SpeedOf = (port: Port, inMs?: number) => number | undefined;

interface Wanted extends MotorCommand {
  sentAt: number;
  retries: number;
  /** Since when the robot may hold some other value. */
  doubtedAt: number | null;
}

const isDoubted = ({ doubtedAt }: Wanted) => doubtedAt !== null;

export type MotorRecord = ReturnType<typeof createMotorRecord>;

/** The value that each motor is meant to have, and whether the robot has confirmed it. */
export function createMotorRecord(clock: Clock, onEvent: (event: ChannelEvent) => void) {
  const wanted = new Map<Port, Wanted>();
  /** ERR replies in a row, within this motion. */
  const refusals = new Map<Port, number>();

  const mayRetry = ({ doubtedAt, retries }: Wanted, patienceMs = 0) =>
    doubtedAt !== null && clock.now() - doubtedAt >= patienceMs && 1 + retries < MOST_TRIES;
  const isGivenUp = (motor: Wanted) => isDoubted(motor) && !mayRetry(motor);

  const speeds = () => [...wanted.values()].filter(({ port }) => isDcPort(port));
  /** A new speed must not wait behind one that is only kept alive. */
  const isChanging = (speedOf: SpeedOf) =>
    speeds().some(({ port, value }) => value !== speedOf(port));

  function isSpeedDue(motor: Wanted, speedOf: SpeedOf): boolean {
    const { port, value, sentAt } = motor;
    const isOld = value !== 0 && clock.now() - sentAt >= KEEP_ALIVE_MS;
    const isDue =
      mayRetry(motor) || (isOld && value === speedOf(port, SOON_MS) && !isChanging(speedOf));
    return isDue && value === speedOf(port);
  }

  function doubt(motors: Iterable<Wanted | undefined>) {
    for (const motor of motors) if (motor) motor.doubtedAt ??= clock.now();
  }

  function accepted({ port, value }: MotorCommand, isMoving: boolean) {
    const motor = wanted.get(port);
    // After the motion the tries run out, or a poor link could keep the motors in doubt for ever.
    if (motor?.value === value && isMoving) motor.retries = 0;
    // A robot that refuses every speed may still take a zero.
    if (isDcPort(port) && value === 0) return;
    if (!refusals.has(port)) onEvent({ type: 'accepted', port });
    refusals.set(port, 0);
  }

  function refused({ port }: MotorCommand) {
    const count = (refusals.get(port) ?? 0) + 1;
    refusals.set(port, count);
    // The first may come from a controller that has restarted. More are about this port alone.
    doubt(count === 1 ? wanted.values() : [wanted.get(port)]);
    if (count === MOST_TRIES) onEvent({ type: 'refused', port });
  }

  return {
    sent({ port, value }: MotorCommand) {
      const before = wanted.get(port);
      // A value that the timeline itself repeats has not failed.
      const retries = before?.value === value ? before.retries + (isDoubted(before) ? 1 : 0) : 0;
      wanted.set(port, { port, value, sentAt: clock.now(), retries, doubtedAt: null });
    },

    overruled: (port: Port) => doubt([wanted.get(port)]),

    learn({ lines, complete }: Account, isMoving: boolean) {
      if (!complete) return doubt(wanted.values());
      for (const { command, reply } of lines) {
        const isRefused = reply?.type === 'error';
        if (typeof command === 'string') doubt(isRefused ? wanted.values() : []);
        else if (isRefused) refused(command);
        else accepted(command, isMoving);
      }
    },

    /** Values to send again, speeds first. A speed that the motion has left behind is not one. */
    repeats(speedOf: SpeedOf, linkIsIdle: boolean): MotorCommand[] {
      const isDue = (motor: Wanted) =>
        isDcPort(motor.port)
          ? isSpeedDue(motor, speedOf)
          : mayRetry(motor, linkIsIdle ? 0 : SERVO_PATIENCE_MS);
      const rank = (motor: Wanted) => (isDcPort(motor.port) && mayRetry(motor) ? 0 : 1);
      return [...wanted.values()]
        .filter(isDue)
        .sort((a, b) => rank(a) - rank(b) || a.sentAt - b.sentAt);
    },

    /** Whether this value has had all its tries in vain. */
    hasGivenUp({ port, value }: MotorCommand) {
      const motor = wanted.get(port);
      return motor?.value === value && isGivenUp(motor);
    },

    /** Each motion has its own tries. A value that had none left waits until a motion asks for it. */
    beginMotion() {
      refusals.clear();
      for (const motor of wanted.values()) {
        if (isGivenUp(motor)) wanted.delete(motor.port);
        else motor.retries = 0;
      }
    },
    forgetAll: () => wanted.clear(),
    forgetSpeeds: () => speeds().forEach(({ port }) => wanted.delete(port)),
  };
}
