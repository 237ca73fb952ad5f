import type { Cancel, Clock } from '@/lib/clock';
import type { Channel, Feed } from '@/lib/link/channel';

/** Something that the player runs: it hands out lines when the link has room for them. */
export interface Motion extends Omit<Feed, 'onEnd'> {
  /** How long until there may be something new to take. */
  waitMs(): number;
}

interface MotionListener {
  onTick(): void;
  /** The motion finished, was stopped, or gave way to another. */
  onEnd(): void;
}

/** Makes the motion the channel's feed, and wakes the channel whenever something falls due. */
export function runMotion(
  { take, speedOf, waitMs }: Motion,
  channel: Channel,
  clock: Clock,
  { onTick, onEnd }: MotionListener,
): void {
  let cancelTick: Cancel | undefined;

  function scheduleTick() {
    cancelTick = clock.after(waitMs(), () => {
      scheduleTick();
      channel.flush();
      onTick();
    });
  }

  scheduleTick();
  channel.setFeed({
    take,
    speedOf,
    onEnd() {
      cancelTick?.();
      onEnd();
    },
  });
}
