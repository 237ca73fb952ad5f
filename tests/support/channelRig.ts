import { createChannel } from '@/lib/link/channel';
import { createVirtualClock } from './virtualClock';

/** A channel over a transport that answers only when told to. Replace `onWrite` to make it fail. */
export function channelRig() {
  const clock = createVirtualClock();
  const listeners = new Set();
  const rig = {
    clock,
    listeners,
    writes: [],
    events: [],
    ended: 0,
    onWrite: async () => {},
    lines: () => rig.writes.join('').split('\n').slice(0, -1),
    reply: (...lines) => lines.forEach((line) => listeners.forEach((hear) => hear(line))),
    /** Answers each line inside its write, so before that resolves. */
    answerWith(replyTo) {
      rig.onWrite = async (text) => {
        rig.reply(...text.split('\n').slice(0, -1).map(replyTo).filter(Boolean));
      };
    },
    /** Runs a motion that has these writes to make, each given as `{ M1: 60, S1: 90 }`. */
    feed(...writes) {
      rig.channel.setFeed({
        take: () => Object.entries(writes.shift() ?? {}).map(([port, value]) => ({ port, value })),
        onEnd: () => rig.ended++,
      });
    },
  };
  const transport = {
    write(text) {
      rig.writes.push(text);
      return rig.onWrite(text);
    },
    onLine(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  rig.channel = createChannel(transport, clock, (event) => rig.events.push(event));
  return rig;
}

export const servoWrites = (count) =>
  Array.from({ length: count }, (_, index) => ({ S1: 100 + (index % 80), S2: 100 }));
