import type { Channel } from './channel';
import { createTask, type Task } from './task';
import type { RobotTransport } from './transport';

/** A scan, or an attempt to connect together with the connection that it becomes. */
export interface Activity {
  readonly task: Task;
  readonly transport: RobotTransport;
  /** Whether this is the reconnect after a drop, rather than something the student asked for. */
  readonly automatic: boolean;
  /** Set once the robot has answered the handshake. */
  channel?: Channel;
}

/** Holds the one activity under way. Starting another overtakes it. */
export function createActivitySlot() {
  let current: Activity | null = null;

  /** Ends the activity. A connected robot is stopped first, unless it is `unreachable`. */
  function clear({ unreachable = false } = {}) {
    if (!current) return;
    const { task, channel } = current;
    current = null;
    if (channel && !unreachable) void channel.stop().then(() => task.end());
    else task.end();
  }

  return {
    current: () => current,
    clear,
    begin(transport: RobotTransport, { automatic = false } = {}): Activity {
      clear();
      current = { task: createTask(), transport, automatic };
      return current;
    },
  };
}
