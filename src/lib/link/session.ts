import type { Clock } from '@/lib/clock';
import { createChannel, type Channel, type ChannelEvent } from './channel';
import type { ConnectionReport } from './connectionReport';
import { shakeHands } from './handshake';
import type { MessageLog } from './messageLog';
import { timedStep, waitAtMost, type Task } from './task';
import { LinkError, type RobotTransport } from './transport';

const CONNECT_LIMIT = { ms: 10_000, problem: 'connectFailed' } as const;
const DISCONNECT_LIMIT_MS = 2000;

export interface Session {
  channel: Channel;
  firmwareVersion: string;
}

interface SessionOptions {
  clock: Clock;
  report: ConnectionReport;
  messages: MessageLog;
  onError(error: unknown): void;
}

/**
 * A session is one link to one robot, from connecting to hanging up. It lasts as long as its task,
 * and ends that task if the link is lost. Each waits for the one before it to have hung up.
 */
export function createSessions({ clock, report, messages, onError }: SessionOptions) {
  let released = Promise.resolve();

  function openChannel(task: Task, transport: RobotTransport, deviceId: string): Channel {
    const lose = () => task.end(new LinkError('connectFailed'));
    let refusedBefore = false;

    function write(lines: string) {
      for (const line of lines.trimEnd().split('\n')) messages.add('sent', line);
      return transport.write(lines);
    }

    function warnIfMoving() {
      if (channel.mayBeMoving()) report.notStopped(deviceId);
    }

    function onEvent(event: ChannelEvent) {
      switch (event.type) {
        case 'broken':
          return lose();
        case 'silent':
          return report.raise('checkBattery');
        case 'answering':
          report.dismiss('checkBattery');
          return report.stopped(deviceId);
        case 'stopped':
          return event.delivered ? report.stopped(deviceId) : warnIfMoving();
        case 'refused':
          onError(new Error(`The robot refused a line: ERR,${event.code}`));
          if (!refusedBefore) report.raise('lineRefused');
          refusedBefore = true;
      }
    }

    // Ahead of the channel's own listener, so that a reply is logged before what it sets off.
    task.onEnd(transport.onLine((line) => messages.add('received', line)));
    task.onEnd(transport.onDrop(lose));
    const channel = createChannel({ write, onLine: transport.onLine }, clock, onEvent);
    task.onEnd(() => {
      channel.close();
      warnIfMoving();
    });
    return channel;
  }

  return {
    /** Connects and shakes hands. If that fails, the caller ends `task`. */
    async open(task: Task, transport: RobotTransport, deviceId: string): Promise<Session> {
      await task.step(() => released);
      task.throwIfOver();
      const hangUp = () => waitAtMost(clock, DISCONNECT_LIMIT_MS, transport.disconnect());
      released = new Promise((resolve) => task.onEnd(() => resolve(hangUp())));
      const channel = openChannel(task, transport, deviceId);
      await timedStep(task, clock, CONNECT_LIMIT, () => transport.connect(deviceId));
      return { channel, firmwareVersion: await shakeHands(task, clock, transport, channel) };
    },
    /** Resolves once the latest session has ended and hung up. */
    released: () => released,
  };
}
