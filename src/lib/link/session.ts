import type { Clock } from '@/lib/clock';
import type { Port } from '@/lib/kit';
import { createChannel, type Channel, type ChannelEvent } from './channel';
import type { ConnectionReport } from './connectionReport';
import { shakeHands } from './handshake';
import type { MessageLog } from './messageLog';
import { parseReply } from './protocol';
import { timedStep, waitAtMost, type Task } from './task';
import { LinkError, type RobotTransport } from './transport';

const CONNECT_LIMIT = { ms: 10_000, problem: 'connectFailed' } as const;
const DISCONNECT_LIMIT_MS = 2000;

/** What outlasts a dropped link. */
export interface Robot {
  deviceId: string;
  lastSent: Map<Port, number>;
}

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

  function openChannel(
    task: Task,
    transport: RobotTransport,
    { deviceId, lastSent }: Robot,
  ): Channel {
    const lose = () => task.end(new LinkError('connectFailed'));
    let lastLine = '';

    function write(lines: string) {
      for (lastLine of lines.trimEnd().split('\n')) messages.add('sent', lastLine);
      return transport.write(lines);
    }

    function log(line: string) {
      messages.add('received', line);
      // A spoilt HELLO may be answered by ERR, which is no fault.
      const isFault = parseReply(line)?.type === 'error' && lastLine !== 'HELLO';
      if (isFault) onError(new Error(`The robot refused a line: ${line}`));
    }

    function onEvent(event: ChannelEvent) {
      switch (event.type) {
        case 'broken':
          return lose();
        case 'silent':
          return report.raise('checkBattery');
        case 'answering':
          return report.dismiss('checkBattery');
        case 'stopped':
          return event.delivered ? report.stopped(deviceId) : report.notStopped(deviceId);
        case 'refused':
          return report.raise(event.port);
        case 'accepted':
          return report.dismiss(event.port);
      }
    }

    // Ahead of the channel's own listener, so that a reply is logged before what it sets off.
    task.onEnd(transport.onLine(log));
    task.onEnd(transport.onDrop(lose));
    const channel = createChannel({ write, onLine: transport.onLine }, clock, onEvent, lastSent);
    task.onEnd(() => {
      channel.close();
      report.linkEnded();
      if (channel.mayBeTurning()) report.notStopped(deviceId);
    });
    return channel;
  }

  return {
    /** Connects and shakes hands. If that fails, the caller ends `task`. */
    async open(task: Task, transport: RobotTransport, robot: Robot): Promise<Session> {
      await task.step(() => released);
      task.throwIfOver();
      const hangUp = () => waitAtMost(clock, DISCONNECT_LIMIT_MS, transport.disconnect());
      released = new Promise((resolve) => task.onEnd(() => resolve(hangUp())));
      const channel = openChannel(task, transport, robot);
      await timedStep(task, clock, CONNECT_LIMIT, () => transport.connect(robot.deviceId));
      return { channel, firmwareVersion: await shakeHands(task, clock, transport, channel) };
    },
    /** Resolves once the latest session has ended and hung up. */
    released: () => released,
  };
}
