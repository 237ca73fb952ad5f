import type { Clock } from '@/lib/clock';
import type { Port } from '@/lib/kit';
import type { Channel } from '@/lib/link/channel';
import { countFitting, type MotorCommand } from '@/lib/link/protocol';
import type { Motion } from './motion';

/** Until stopped, keeps servos on a changing pose: each gets its newest angle, at most once a step. */
export function startFollowing(
  pose: () => readonly MotorCommand[],
  channel: Channel,
  clock: Clock,
  stepMs: number,
): Motion {
  const dueAt = new Map<Port, number>();

  const dueAtOf = ({ port }: MotorCommand) => dueAt.get(port) ?? 0;
  const isDue = (command: MotorCommand) => dueAtOf(command) <= clock.now();

  return {
    take() {
      const moved = pose()
        .filter((command) => isDue(command) && channel.lastSent(command.port) !== command.value)
        .sort((a, b) => dueAtOf(a) - dueAtOf(b));
      const lines = moved.slice(0, countFitting(moved));
      for (const { port } of lines) dueAt.set(port, clock.now() + stepMs);
      return lines;
    },
    waitMs: () => stepMs,
    isDone: () => false,
    isBehind: () => false,
  };
}
