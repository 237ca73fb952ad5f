import type { Cancel, Clock } from '@/lib/clock';
import type { Channel } from '@/lib/link/channel';
import type { MotorCommand } from '@/lib/link/protocol';
import { createSteadyFlag } from './steadyFlag';

/** Something that the player runs: it hands out lines when the link has room for them. */
export interface Motion {
  /** One write's worth of lines, or nothing. */
  take(): MotorCommand[];
  /** How long until there may be something new to take. */
  waitMs(): number;
  /** Asked when `take` has just given nothing. */
  isDone(): boolean;
  isBehind(): boolean;
}

interface MotionListener {
  onLinkBehind(behind: boolean): void;
  /** The motion finished, was stopped, or gave way to another. */
  onEnd(): void;
}

/** Makes the motion the channel's feed, and wakes the channel whenever something falls due. */
export function runMotion(
  motion: Motion,
  channel: Channel,
  clock: Clock,
  { onLinkBehind, onEnd }: MotionListener,
): void {
  const steady = createSteadyFlag();
  let cancelTick: Cancel | undefined;

  function scheduleTick() {
    cancelTick = clock.after(motion.waitMs(), () => {
      scheduleTick();
      onLinkBehind(steady(motion.isBehind(), clock.now()));
      channel.flush();
    });
  }

  scheduleTick();
  channel.setFeed({
    take() {
      const lines = motion.take();
      if (lines.length === 0 && motion.isDone()) channel.setFeed(null);
      return lines;
    },
    onEnd() {
      cancelTick?.();
      onEnd();
    },
  });
}
