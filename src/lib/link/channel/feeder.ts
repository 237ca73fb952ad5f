import type { Clock } from '@/lib/clock';
import type { Port } from '@/lib/kit';
import { isDcPort, type Command } from '../protocol';
import { KEEP_ALIVE_MS, type MotorRecord } from './motorRecord';
import type { LinkSpeed } from './outbox';
import type { Feed } from './types';

/** Holds the running motion, and shares the link between it and the values that are sent again. */
export function createFeeder(clock: Clock, motors: MotorRecord) {
  let feed: Feed | null = null;
  let begun = false;
  let repeatedLast = false;
  let gaveLinesAt = 0;

  const speedOf = (port: Port, inMs = 0) => (begun ? feed?.speedOf?.(port, inMs) : undefined);

  function choose(link: LinkSpeed): Command[] | null {
    // They take turns, since on a slow robot the repeats alone could fill the link.
    const due = repeatedLast ? [] : motors.repeats(speedOf, false);
    repeatedLast = due.length > 0;
    const room = link.linesPerWrite - due.length;
    const fresh = feed && room > 0 ? feed.take(link, room) : [];
    if (due.length > 0) {
      return [
        ...due.filter(({ port }) => !fresh?.some((line) => line.port === port)),
        ...(fresh ?? []),
      ];
    }
    if (fresh?.length) return fresh;

    const spare = motors.repeats(speedOf, true);
    // Angles can be made good after the motion, but a closing zero must have its tries before STOP.
    if (!fresh && !spare.some(({ port }) => isDcPort(port))) return null;
    // A restart would go unnoticed while a motion has nothing to say.
    const isQuiet = spare.length === 0 && begun && clock.now() - gaveLinesAt >= KEEP_ALIVE_MS;
    return isQuiet ? ['HELLO'] : spare;
  }

  return {
    feed: () => feed,
    /** Whether a motion has been asked for lines, and so is under way. */
    isMoving: () => begun,
    speedOf,

    /** Gives the feed that it replaces. */
    replace(next: Feed | null): Feed | null {
      const ended = feed;
      feed = next;
      begun = false;
      return ended;
    },

    /** The next write's lines, or null if the motion is complete. */
    take(link: LinkSpeed): Command[] | null {
      if (feed && !begun) {
        begun = true;
        gaveLinesAt = clock.now();
        motors.beginMotion();
      }
      const lines = choose(link);
      if (lines?.length) gaveLinesAt = clock.now();
      return lines && lines.slice(0, link.linesPerWrite);
    },
  };
}
