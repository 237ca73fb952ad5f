import type { Clock } from '@/lib/clock';
import { countFitting, lineOf } from '../protocol';
import { createLinkMeter, type LinkSpeed } from './linkMeter';
import { createReceiveBuffer } from './receiveBuffer';
import { createReplyQueue, type Outgoing } from './replyQueue';
import { createWriter } from './writer';

interface OutboxOptions {
  clock: Clock;
  write(text: string): Promise<void>;
  /** Asked for one write's worth of lines whenever there is room and nothing waits. */
  pull(): Outgoing[];
  onWrite(lines: readonly Outgoing[]): void;
  onBroken(): void;
}

export interface Outbox {
  /** These lines go before any that are pulled. */
  send(lines: readonly Outgoing[]): void;
  /** Drops what waits, and gives up on the write in flight should it be rejected. */
  clear(): void;
  /** Starts the next write, if the link has room for one. */
  flush(): void;
  answered(accepted: boolean): void;
  speed(): LinkSpeed;
  close(): void;
}

/** Decides when the next write may start, and pairs replies with the lines written. */
export function createOutbox({ clock, write, pull, onWrite, onBroken }: OutboxOptions): Outbox {
  const writer = createWriter(write, clock, onBroken);
  const buffer = createReceiveBuffer(clock, flush);
  const replies = createReplyQueue(clock);
  const meter = createLinkMeter(clock);
  let waiting: Outgoing[] = [];
  let retryIfRejected: readonly Outgoing[] = [];
  let closed = false;

  function nextLines(): Outgoing[] {
    if (waiting[0]?.command === 'STOP') return waiting.splice(0, buffer.fitsStop() ? 1 : 0);
    if (!buffer.fitsWrite()) return [];
    meter.readyAgain();
    if (waiting.length === 0) return pull();
    return waiting.splice(0, countFitting(waiting.map(({ command }) => command)));
  }

  function flush() {
    if (closed || writer.isBusy()) return;
    const lines = nextLines();
    if (lines.length === 0) return;

    const texts = lines.map(({ command }) => lineOf(command));
    // HELLO gets the handshake or nothing, never an OK.
    const answerable = lines.filter(({ command }) => command !== 'HELLO');
    const writeEnded = replies.expect(answerable);
    buffer.writeStarted(answerable.map(({ command }) => lineOf(command)));
    meter.wrote();
    retryIfRejected = lines;
    onWrite(lines);
    writer.write(texts.join(''), (written) => {
      writeEnded(written);
      buffer.writeEnded();
      if (written) for (const line of lines) line.onWritten?.();
      else waiting.unshift(...retryIfRejected);
      flush();
    });
  }

  return {
    send(lines) {
      waiting.push(...lines);
      flush();
    },
    clear() {
      waiting = [];
      retryIfRejected = [];
    },
    flush,
    answered(accepted) {
      const writtenAt = buffer.answered();
      if (writtenAt !== undefined) meter.answered(writtenAt);
      const line = replies.match();
      if (accepted) line?.onAccepted?.();
      else line?.onRefused?.();
      flush();
    },
    speed: meter.speed,
    close() {
      closed = true;
      writer.close();
      buffer.close();
    },
  };
}
