import type { Clock } from '@/lib/clock';
import type { Port } from '@/lib/kit';
import { parseReply, type MotorCommand } from '../protocol';
import type { RobotTransport } from '../transport';
import type { LinkSpeed } from './linkMeter';
import { createMotorRecord } from './motorRecord';
import { createOutbox } from './outbox';
import type { Outgoing } from './replyQueue';
import { createSilenceWatch } from './silenceWatch';
import { createStopper } from './stopper';

export type { LinkSpeed };

export type ChannelEvent =
  /** An ERR reply. Motion continues. */
  | { type: 'refused'; code: string }
  /** Nothing answered for 3 s of motion. The channel has already begun to stop. */
  | { type: 'silent' }
  /** A robot that was silent, or missed a stop, has accepted a motion's line again. */
  | { type: 'answering' }
  /** A write hung, or writes keep failing. The channel has closed itself. */
  | { type: 'broken' }
  /** The outcome of a stop, whoever asked for it. */
  | { type: 'stopped'; delivered: boolean };

/** A running motion. It is asked at the moment of each write, so nothing goes stale in a queue. */
export interface Feed {
  /** What to write now: at most one write's worth, or nothing. */
  take(): MotorCommand[];
  /** The channel has let go of this feed: it was replaced or stopped, or the link is gone. */
  onEnd(): void;
}

/** Everything written to the robot over one connection, and the replies to it. */
export interface Channel {
  greet(): void;
  /** Ends any motion, then sends STOP and zeros. True once the robot has answered. Never rejects. */
  stop(): Promise<boolean>;
  /** Whether a DC motor may be turning, as far as we know. Still valid after `close`. */
  mayBeMoving(): boolean;
  /** The link is gone: ends any motion and pending stop, and writes and emits nothing more. */
  close(): void;
  /** Starts a motion, after zeros for any left running. Null says that a motion is complete. */
  setFeed(feed: Feed | null): void;
  /** Tells the channel that the feed has something new. */
  flush(): void;
  lastSent(port: Port): number | undefined;
  speed(): LinkSpeed;
}

export function createChannel(
  transport: Pick<RobotTransport, 'write' | 'onLine'>,
  clock: Clock,
  onEvent: (event: ChannelEvent) => void,
): Channel {
  let feed: Feed | null = null;
  let closed = false;
  // A spoilt HELLO may be answered by ERR, which is nothing to tell the student.
  let onlyGreeted = true;
  let wentQuiet = false;

  const motors = createMotorRecord();
  const outbox = createOutbox({
    clock,
    write: (text) => transport.write(text),
    pull: () => motionLines(feed?.take() ?? []),
    onWrite(lines) {
      for (const { command } of lines) {
        if (command !== 'HELLO') onlyGreeted = false;
        if (typeof command !== 'string') motors.sent(command);
      }
    },
    onBroken() {
      close();
      onEvent({ type: 'broken' });
    },
  });
  const stopper = createStopper({
    clock,
    send: outbox.send,
    mayRetry: () => feed === null,
    onOutcome(delivered) {
      if (delivered) motors.zeros().forEach(motors.confirmed);
      else wentQuiet = true;
      onEvent({ type: 'stopped', delivered });
    },
  });
  const silence = createSilenceWatch(clock, sendMotion, () => {
    void stop();
    wentQuiet = true;
    onEvent({ type: 'silent' });
  });
  const stopListening = transport.onLine((line) => {
    const reply = parseReply(line);
    if (closed || onlyGreeted || !reply || reply.type === 'handshake') return;
    silence.reset();
    outbox.answered(reply.type === 'ok');
    if (reply.type === 'error') onEvent({ type: 'refused', code: reply.code });
  });

  function motionLines(commands: readonly MotorCommand[]): Outgoing[] {
    if (commands.length > 0) silence.sent(commands);
    return commands.map((command) => {
      const line = { command, onAccepted: () => accepted(command) };
      // A garbled zero would leave its motor running, so it gets a second chance.
      const onRefused = () => outbox.send(motors.isAwaitedZero(command) ? [line] : []);
      return { ...line, onRefused };
    });
  }

  function accepted(command: MotorCommand) {
    motors.confirmed(command);
    if (wentQuiet) onEvent({ type: 'answering' });
    wentQuiet = false;
  }

  function sendMotion(commands: readonly MotorCommand[]) {
    outbox.send(motionLines(commands));
  }

  /** The motion hears last, so that whatever its owner does next finds the channel in order. */
  function endMotionWith<Result>(action: () => Result): Result {
    const ended = feed;
    feed = null;
    silence.reset();
    outbox.clear();
    const result = action();
    ended?.onEnd();
    return result;
  }

  function stop(): Promise<boolean> {
    if (closed) return Promise.resolve(false);
    return endMotionWith(() => stopper.stop(motors.zeros()));
  }

  function setFeed(next: Feed | null) {
    if (closed) return next?.onEnd();
    const ended = feed;
    feed = next;
    if (next) sendMotion(ended || wentQuiet ? motors.zeros() : []);
    ended?.onEnd();
  }

  function close() {
    if (closed) return;
    closed = true;
    endMotionWith(() => {
      stopListening();
      outbox.close();
      stopper.close();
    });
  }

  return {
    greet: () => outbox.send([{ command: 'HELLO' }]),
    stop,
    mayBeMoving: () => motors.zeros().length > 0,
    close,
    setFeed,
    flush: outbox.flush,
    lastSent: motors.lastSent,
    speed: outbox.speed,
  };
}
