import type { Cancel, Clock } from '@/lib/clock';
import { RECEIVE_BUFFER_BYTES, WRITE_BYTES } from '@/lib/kit';
import { lineOf } from '../protocol';

const STOP_BYTES = lineOf('STOP').length;

/** After this long with no write and no reply, whatever is unanswered has lost its reply. */
const QUIET_MS = 150;

export interface ReceiveBuffer {
  /** Whether a full write fits and still leaves room for STOP. */
  fitsWrite(): boolean;
  fitsStop(): boolean;
  writeStarted(lines: readonly string[]): void;
  writeEnded(): void;
  /** Frees the oldest line, and tells when it was written. */
  answered(): number | undefined;
  close(): void;
}

/** Our estimate of what sits in the robot's receive buffer: every line not yet answered. */
export function createReceiveBuffer(clock: Clock, onEmptied: () => void): ReceiveBuffer {
  let held: { bytes: number; writtenAt: number }[] = [];
  let writing = false;
  // Once full it has to empty. Otherwise lost replies would shrink it for as long as a loop plays.
  let draining = false;
  let cancelQuiet: Cancel | undefined;

  const freeBytes = () => held.reduce((free, { bytes }) => free - bytes, RECEIVE_BUFFER_BYTES);

  function restartQuietTimer() {
    cancelQuiet?.();
    if (writing || held.length === 0) return;
    cancelQuiet = clock.after(QUIET_MS, () => {
      held = [];
      onEmptied();
    });
  }

  return {
    fitsWrite() {
      draining = draining ? held.length > 0 : freeBytes() < WRITE_BYTES + STOP_BYTES;
      return !draining;
    },
    fitsStop: () => freeBytes() >= STOP_BYTES,
    writeStarted(lines) {
      held.push(...lines.map((line) => ({ bytes: line.length, writtenAt: clock.now() })));
      writing = true;
      restartQuietTimer();
    },
    writeEnded() {
      writing = false;
      restartQuietTimer();
    },
    answered() {
      const oldest = held.shift();
      restartQuietTimer();
      return oldest?.writtenAt;
    },
    close: () => cancelQuiet?.(),
  };
}
