import { LAYOUTS } from './fakeRobotModules';
import { createPretendBoard } from './pretendBoard';

const PACKET_BYTES = 20;

/** What a healthy robot reads as the app connects: the last three try several lines in one write. */
export const CONNECTING_LINES = ['HELLO', 'STOP', 'HELLO', 'HELLO', 'HELLO'];

export type Step = 'connect' | 'discover' | 'subscribe' | 'write' | 'disconnect';

/** The pretend board behind a serial module, for both Bluetooth fakes. Any field may be set later. */
export function createFakeRobot({ module = 'jdy', ...overrides } = {}) {
  const faults = new Map<Step, (() => Promise<void>)[]>();
  const addFault = (step, fault) => faults.set(step, [...(faults.get(step) ?? []), fault]);
  let central = null;
  const board = createPretendBoard({
    answer(line) {
      robot.lines.push(line);
      const reply = robot.answer(line);
      return robot.silent ? null : reply;
    },
  });

  function passOnReplies() {
    const replies = board.runUntil(performance.now()).replaceAll('\n', '\r\n');
    const askedBy = central;
    const send = () => central === askedBy && robot.notify(replies);
    if (replies && robot.replyDelayMs > 0) setTimeout(send, robot.replyDelayMs);
    else send();
  }

  const robot = {
    id: 'C4:BE:84:00:1A:2B',
    name: 'E3-Robot',
    localName: null,
    rssi: -58,
    characteristics: LAYOUTS[module],
    inRange: true,
    silent: false,
    /** With no delay, a reply arrives before its write resolves. */
    replyDelayMs: 0,
    /** Carries out a line and gives its reply, or null for none. */
    answer: board.run,
    /** What a write does. It resolves when this does: replace it to model a link. */
    onWrite: (text, _mode: { withResponse: boolean }): void | Promise<void> => robot.receive(text),

    /** Every line that the controller has read, without its ending. */
    lines: [],
    /** Every write to any characteristic: `{ text, uuid, withResponse }`. */
    writes: [],
    /** The DC ports that are running. Losing the link does not stop them. */
    get turning() {
      return new Set(board.turning());
    },
    connectAttempts: 0,
    isConnected: () => central !== null,

    /** Bytes reach the controller. */
    receive(text) {
      board.receive(text, performance.now());
      passOnReplies();
    },
    /** The controller stops reading until the result is called, so its buffer can overflow. */
    stopReading() {
      board.blockUntil(Infinity);
      return () => {
        board.blockUntil(0);
        passOnReplies();
      };
    },
    /** Raw text goes to the app, in packets. */
    notify(text) {
      for (let at = 0; at < text.length; at += PACKET_BYTES) {
        central?.onPacket(text.slice(at, at + PACKET_BYTES));
      }
    },
    drop() {
      const dropped = central;
      central = null;
      dropped?.onDrop();
    },
    /** The next time that this step comes, it fails. */
    fail(step: Step, times = 1) {
      while (times-- > 0) addFault(step, () => Promise.reject(new Error(`${step} failed`)));
    },
    /** The next time that this step comes, it waits until the result is called. */
    hang(step: Step): () => void {
      let release;
      const released = new Promise<void>((resolve) => (release = resolve));
      addFault(step, () => released);
      return release;
    },
    clearFaults: () => faults.clear(),

    /** The side that a Bluetooth fake talks to. */
    radio: {
      pass: async (step: Step) => faults.get(step)?.shift()?.(),
      attach(handlers: { onPacket(text: string): void; onDrop(): void }) {
        central = handlers;
      },
      detach() {
        central = null;
      },
      /** Writes are never split: what does not fit one packet is lost. */
      async write(characteristic, whole, withResponse) {
        if (!characteristic[withResponse ? 'write' : 'writeWithoutResponse']) {
          throw new Error('This characteristic does not offer that kind of write');
        }
        const writtenBy = central;
        await robot.radio.pass('write');
        if (central !== writtenBy) throw new Error('The link ended during the write');
        const text = whole.slice(0, PACKET_BYTES);
        robot.writes.push({ text, uuid: characteristic.uuid, withResponse });
        if (characteristic.takesLines) await robot.onWrite(text, { withResponse });
      },
    },
    ...overrides,
  };
  return robot;
}

export type FakeRobot = ReturnType<typeof createFakeRobot>;
