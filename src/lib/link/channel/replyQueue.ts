import type { Clock } from '@/lib/clock';
import type { Command } from '../protocol';

/** Shorter than two STOP retries, so that the last try's answer is never given to an older line. */
const REPLY_LIFETIME_MS = 500;

export interface Outgoing {
  readonly command: Command;
  readonly onWritten?: () => void;
  readonly onAccepted?: () => void;
  readonly onRefused?: () => void;
}

export interface ReplyQueue {
  /** Call before the write, since a reply can overtake it; then call the result when it ends. */
  expect(lines: readonly Outgoing[]): (written: boolean) => void;
  /** The line that a reply which has just arrived belongs to. */
  match(): Outgoing | undefined;
}

/**
 * Replies name no line, so they are matched in order. A lost reply makes later lines look
 * unanswered, which is the safe way to be wrong.
 */
export function createReplyQueue(clock: Clock): ReplyQueue {
  let owed: { line: Outgoing; expiresAt: number }[] = [];

  const dropExpired = () => (owed = owed.filter(({ expiresAt }) => expiresAt > clock.now()));

  return {
    expect(lines) {
      const entries = lines.map((line) => ({ line, expiresAt: Infinity }));
      dropExpired().push(...entries);
      return (written) => {
        const expiresAt = written ? clock.now() + REPLY_LIFETIME_MS : -Infinity;
        for (const entry of entries) entry.expiresAt = expiresAt;
      };
    },
    match: () => dropExpired().shift()?.line,
  };
}
