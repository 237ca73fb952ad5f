import type { Port } from '@/lib/kit';
import type { MotorCommand } from '../protocol';
import type { LinkSpeed } from './outbox';

export type ChannelEvent =
  /** The robot keeps answering ERR for this port. Comes once in a motion, which goes on. */
  | { type: 'refused'; port: Port }
  /** The robot has taken a motion's first line for this port. */
  | { type: 'accepted'; port: Port }
  /** No line was answered for 3 s. The channel has already begun to stop. */
  | { type: 'silent' }
  /** A robot that was silent has answered again. */
  | { type: 'answering' }
  /** A write hung, or writes keep failing. The channel has closed itself. */
  | { type: 'broken' }
  /** The outcome of a stop, whoever asked for it. One that failed may be delivered later. */
  | { type: 'stopped'; delivered: boolean };

/** A running motion. It is asked at the moment of each write, so nothing goes stale in a queue. */
export interface Feed {
  /** At most `room` lines to write now, or null once the motion is complete. */
  take(link: LinkSpeed, room: number): MotorCommand[] | null;
  /** The speed that a DC motor should have `inMs` from now. A feed with none waits for a silent robot. */
  speedOf?(port: Port, inMs: number): number;
  /** The channel has let go of it: it is complete, replaced or stopped, or the link is gone. */
  onEnd(): void;
}

export interface StopOptions {
  /** Timers may not run again, so the tries follow each other without waiting. */
  hurried: boolean;
}

/** Everything written to the robot over one connection, and the replies to it. */
export interface Channel {
  greet(): void;
  /** Ends any motion, and sends STOP and zeros. True once the robot confirms it. Never rejects. */
  stop(options?: StopOptions): Promise<boolean>;
  /** Whether a DC motor may be turning, as far as we know. Still valid after `close`. */
  mayBeTurning(): boolean;
  /** Whether the robot has confirmed that the last motion is over. */
  isAtRest(): boolean;
  /** The link is gone: ends any motion and pending stop, and writes and emits nothing more. */
  close(): void;
  /** Replaces the motion. The new one is first asked once the old one's wheels have stopped. */
  setFeed(feed: Feed | null): void;
  /** Tells the channel that the feed has something new. */
  flush(): void;
  lastSent(port: Port): number | undefined;
}
