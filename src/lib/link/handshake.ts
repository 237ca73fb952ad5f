import type { Clock } from '@/lib/clock';
import type { Channel } from './channel';
import { parseReply } from './protocol';
import { timedStep, type Task } from './task';
import type { RobotTransport } from './transport';

const LIMIT = { ms: 3000, problem: 'notARobot' } as const;

/** A module's own connection notice can spoil the first HELLO, or notifications may start late. */
const REPEATS_AT_MS = [1000, 2000];

/** Greets the device, and gives its firmware version once it has answered as a robot does. */
export async function shakeHands(
  task: Task,
  clock: Clock,
  transport: Pick<RobotTransport, 'onLine'>,
  channel: Pick<Channel, 'greet'>,
): Promise<string> {
  const cleanUps = REPEATS_AT_MS.map((ms) => clock.after(ms, channel.greet));
  const greet = () =>
    new Promise<string>((resolve) => {
      cleanUps.push(
        transport.onLine((line) => {
          const reply = parseReply(line);
          if (reply?.type === 'handshake') resolve(reply.firmwareVersion);
        }),
      );
      channel.greet();
    });
  try {
    return await timedStep(task, clock, LIMIT, greet);
  } finally {
    for (const cleanUp of cleanUps) cleanUp();
  }
}
