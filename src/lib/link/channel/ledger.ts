import { sumBy } from 'es-toolkit';
import type { Clock } from '@/lib/clock';
import { lineOf, type Command, type Reply } from '../protocol';

/** A lost HELLO takes the next one's reply, so those of a long silence must not pile up. */
const HELLO_LIFETIME_MS = 5000;

export interface Line {
  readonly command: Command;
  readonly writtenAt: number;
  /** False once its time is up. It may be answered all the same. */
  awaited: boolean;
  reply?: Reply;
}

/** What became of the lines that were written since the last such account. */
export interface Account {
  lines: readonly Line[];
  /** There were as many replies as lines. Only then is each reply known to be its line's own. */
  complete: boolean;
}

const isHello = ({ command }: Line) => command === 'HELLO';

function mayAnswer(reply: Reply, line: Line): boolean {
  return reply.type === 'error' || isHello(line) === (reply.type === 'handshake');
}

/**
 * The record of unanswered lines. Replies name no line, so each goes to the oldest that it could
 * answer, however late: no OK can reach a later line, such as STOP. A lost line leaves the record
 * only when a HELLO behind it is answered, since that reply is like no other.
 */
export function createLedger(clock: Clock) {
  let unanswered: Line[] = [];
  let unaccounted: Line[] = [];

  const awaited = () => unanswered.filter((line) => line.awaited);
  const isInStep = () => unanswered.every((line) => line.awaited || isHello(line));

  return {
    /** Whether the next reply is still known to be for the oldest awaited line. */
    isInStep,
    awaitedBytes: () => sumBy(awaited(), ({ command }) => lineOf(command).length),
    awaits: (command: 'HELLO' | 'STOP') => awaited().some((line) => line.command === command),
    hasRefusal: () => unaccounted.some(({ reply }) => reply?.type === 'error'),
    unaccountedMs: () => clock.now() - (unaccounted[0]?.writtenAt ?? clock.now()),

    /** Call before the write, since a reply can overtake it. */
    add(commands: readonly Command[]) {
      const writtenAt = clock.now();
      const lines = commands.map((command) => ({ command, writtenAt, awaited: true }));
      const isKept = (line: Line) =>
        !isHello(line) || writtenAt - line.writtenAt < HELLO_LIFETIME_MS;
      unanswered = [...unanswered.filter(isKept), ...lines];
      unaccounted.push(...lines);
    },

    /** The reply goes to the oldest line, though it is most likely for one that is still awaited. */
    credit(reply: Reply): { oldest: Line; likeliest: Line } | null {
      const likeliest = awaited().find((line) => mayAnswer(reply, line));
      if (likeliest) likeliest.awaited = false;
      const at = unanswered.findIndex((line) => mayAnswer(reply, line));
      const oldest = unanswered.splice(0, at + 1).at(-1);
      if (!oldest) return null;
      oldest.reply = reply;
      return { oldest, likeliest: likeliest ?? oldest };
    },

    stopAwaiting() {
      for (const line of unanswered) line.awaited = false;
    },

    /** Gives an account once no line that could move anything is open. */
    settle(): Account | null {
      if (unaccounted.length === 0 || awaited().length > 0 || !isInStep()) return null;
      const lines = unaccounted;
      unaccounted = [];
      return { lines, complete: lines.every(({ reply }) => reply) };
    },
  };
}
