import type { Cancel, Clock } from '@/lib/clock';
import { RECEIVE_BUFFER_BYTES, WRITE_BYTES } from '@/lib/kit';
import { lineOf, type Command, type Reply } from '../protocol';
import { createLedger, type Account } from './ledger';
import { createLinkMeter, type LinkTimes } from './linkMeter';
import { createWriter } from './writer';
import { createWriteSize } from './writeSize';

const STOP_BYTES = lineOf('STOP').length;
/** Kept free in the robot's buffer, for STOP and for asking after a reply that is late. */
const RESERVED_BYTES = STOP_BYTES + 3 * lineOf('HELLO').length;
/** A lost line shows only when the writes pause and the replies are counted, so they do this often. */
const COUNT_EVERY_MS = 750;

export interface LinkSpeed extends LinkTimes {
  readonly linesPerWrite: number;
}

interface OutboxOptions {
  clock: Clock;
  write(text: string): Promise<void>;
  onWritten(commands: readonly Command[], written: boolean): void;
  onTimeout(): void;
  onAccount(account: Account): void;
  /** Follows each of those, and whatever else may have made room for a write. */
  onChange(): void;
  onBroken(): void;
}

/** Writes lines, waits for their replies, and knows when the robot has room for more. */
export function createOutbox(options: OutboxOptions) {
  const { clock, onChange } = options;
  const ledger = createLedger(clock);
  const meter = createLinkMeter(clock);
  const size = createWriteSize(() => meter.times().roundTripMs);
  const writer = createWriter({ ...options, onDone, onRested: onChange });
  let inFlight: readonly Command[] = [];
  let cancelLimit: Cancel | undefined;

  const isAwaiting = () => ledger.awaitedBytes() > 0;

  function onDone(written: boolean) {
    // A rejected write may have reached the robot all the same, so its lines stay on record.
    if (!written) ledger.stopAwaiting();
    options.onWritten(inFlight, written);
    update();
  }

  function timeOut() {
    ledger.stopAwaiting();
    meter.timedOut();
    options.onTimeout();
    update();
  }

  function update() {
    cancelLimit?.();
    if (isAwaiting() && !writer.isWriting())
      cancelLimit = clock.after(meter.replyLimitMs(), timeOut);
    const account = ledger.settle();
    if (account) {
      meter.accounted();
      size.learn(account);
      options.onAccount(account);
    }
    onChange();
  }

  const mayOverlap = () =>
    size.lines() > 1 &&
    ledger.isInStep() &&
    !ledger.awaits('HELLO') &&
    !ledger.hasRefusal() &&
    ledger.awaitedBytes() + WRITE_BYTES + RESERVED_BYTES <= RECEIVE_BUFFER_BYTES &&
    ledger.unaccountedMs() < COUNT_EVERY_MS;

  return {
    isAwaiting,
    awaitsStop: () => ledger.awaits('STOP'),
    isInStep: ledger.isInStep,
    replyLimitMs: meter.replyLimitMs,
    takeTrial: size.take,
    speed: (): LinkSpeed => ({ ...meter.times(), linesPerWrite: size.lines() }),
    /** STOP waits for no reply. */
    hasRoomForStop: () =>
      writer.isReadyIfUrgent() && ledger.awaitedBytes() + STOP_BYTES <= RECEIVE_BUFFER_BYTES,
    hasRoom() {
      const hasRoom = writer.isReady() && (!isAwaiting() || mayOverlap());
      if (hasRoom) meter.readyAgain();
      return hasRoom;
    },
    write(commands: readonly Command[]) {
      cancelLimit?.();
      inFlight = commands;
      ledger.add(commands);
      meter.wrote();
      writer.write(commands.map(lineOf).join(''));
    },
    hear(reply: Reply) {
      const credited = ledger.credit(reply);
      if (!credited) return;
      meter.answered(credited.likeliest.writtenAt, credited.oldest.writtenAt);
      update();
    },
    close() {
      writer.close();
      ledger.stopAwaiting();
      cancelLimit?.();
    },
  };
}
