import { PORTS, RECEIVE_BUFFER_BYTES } from '@/lib/kit';
import { ANGLE, SPEED } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';
import { createPretendController } from '@/lib/transports/pretendController';

const BITS_PER_BYTE = 10;
const RESTART_MS = 1500;
const FIRMWARE_VERSION = '1.2';

/** What lies at the far end of a Bluetooth module's serial line. It keeps its own time. */
export interface Board {
  /** These bytes start down the line at `atMs`, behind any that are still on their way. */
  receive(text: string, atMs: number): void;
  /** Runs up to `atMs`, and gives the bytes that have reached the module since the last call. */
  runUntil(atMs: number): string;
  /** Whether it will say nothing more until it hears something. */
  isIdle(): boolean;
}

export interface Arrival {
  /** As the controller read it, without its ending. */
  line: string;
  atMs: number;
}

export interface BoardOptions {
  baud?: number;
  /** How long it blocks for each line, as in `delay()`. */
  lineMs?: number;
  /** It replies and then blocks, so a line after a pause looks quick. */
  repliesFirst?: boolean;
  /** It is deaf while it replies, as on SoftwareSerial. */
  halfDuplex?: boolean;
  /** It makes what it can of a damaged line, as `toInt()` does. */
  lenient?: boolean;
  /** The share of bytes, each way, that are lost or have a bit flipped. Needs `random`. */
  noise?: number;
  random?(): number;
  /** Stands between the board and its controller. Null is no reply. */
  answer?(line: string, run: (line: string) => string): string | null;
}

function readLeniently(line: string): string {
  const [, start, command, value] = /^(([SD]),[SM]\d).*,(.*)$/.exec(line) ?? [];
  if (!start) return line.trim();
  return `${start},${fitToRange(parseInt(value) || 0, command === 'S' ? ANGLE : SPEED)}`;
}

/** One direction of the serial line. Each byte waits in `bytes` with the time at which it is across. */
function createWire(byteMs: number, { noise = 0, random }: BoardOptions) {
  const bytes: { char: string; atMs: number }[] = [];
  let freeAtMs = -Infinity;
  const flip = (char) => String.fromCharCode(char.charCodeAt(0) ^ (1 << Math.floor(random() * 8)));
  return {
    bytes,
    nextAtMs: () => bytes[0]?.atMs ?? Infinity,
    send(text: string, fromMs: number) {
      for (const char of text) {
        const atMs = (freeAtMs = Math.max(freeAtMs, fromMs) + byteMs);
        if (!noise || random() >= noise) bytes.push({ char, atMs });
        else if (random() < 0.5) bytes.push({ char: flip(char), atMs });
      }
      return freeAtMs;
    },
  };
}

/** The pretend controller on an Arduino's serial port, byte by byte and with an Arduino's faults. */
export function createPretendBoard(options: BoardOptions = {}) {
  const { baud = Infinity, lineMs = 0, answer = (line, run) => run(line) } = options;
  const byteMs = (BITS_PER_BYTE * 1000) / baud;
  const [inward, outward] = [createWire(byteMs, options), createWire(byteMs, options)];
  const arrivals: Arrival[] = [];
  let controller = createPretendController(FIRMWARE_VERSION);
  let buffer = '';
  let unfinished = '';
  let busyUntilMs = -Infinity;
  let deaf = { fromMs: 0, untilMs: 0 };
  let nowMs = -Infinity;

  const run = (line: string) => controller.run(options.lenient ? readLeniently(line) : line);

  function carryOut(line: string) {
    arrivals.push({ line, atMs: nowMs });
    const reply = answer(line, run);
    busyUntilMs = nowMs + lineMs;
    if (reply === null) return;
    const fromMs = options.repliesFirst ? nowMs : busyUntilMs;
    const untilMs = outward.send(`${reply}\n`, fromMs);
    if (!options.halfDuplex) return;
    deaf = { fromMs, untilMs: untilMs + byteMs };
    busyUntilMs += untilMs - fromMs;
  }

  function takeByte() {
    const { char, atMs } = inward.bytes.shift();
    const unheard = atMs > deaf.fromMs && atMs < deaf.untilMs;
    if (!unheard && buffer.length < RECEIVE_BUFFER_BYTES) buffer += char;
  }

  function readByte() {
    const [char, line] = [buffer[0], unfinished];
    buffer = buffer.slice(1);
    unfinished = char === '\n' ? '' : line + char;
    if (char === '\n') carryOut(line);
  }

  function work(untilMs: number) {
    for (;;) {
      const readsAtMs = buffer ? Math.max(nowMs, busyUntilMs) : Infinity;
      const nextMs = Math.min(readsAtMs, inward.nextAtMs());
      nowMs = Math.min(nextMs, untilMs);
      if (nextMs > untilMs) return;
      if (nextMs === readsAtMs) readByte();
      else takeByte();
    }
  }

  return {
    receive: (text: string, atMs: number) => void inward.send(text, atMs),
    runUntil(atMs: number) {
      work(atMs);
      let text = '';
      while (outward.nextAtMs() <= atMs) text += outward.bytes.shift().char;
      return text;
    },
    isIdle: () => !buffer && inward.bytes.length + outward.bytes.length === 0,

    /** Every line that it has read. */
    arrivals,
    /** Hands a line straight to the controller. */
    run,
    valueOf: (port) => controller.motors.get(port),
    turning: () => PORTS.dc.filter((port) => controller.motors.get(port) !== 0),
    /** Bytes that were sent to it and that it has yet to read. */
    unreadBytes: (atMs: number) =>
      buffer.length + inward.bytes.filter((byte) => byte.atMs > atMs).length,
    /** It reads nothing until then, so its buffer can overflow. */
    blockUntil: (atMs: number) => void (busyUntilMs = atMs),
    /** As when servos drain the battery: deaf for a while, with the link still up. */
    restart(atMs: number) {
      work(atMs);
      controller = createPretendController(FIRMWARE_VERSION);
      buffer = unfinished = '';
      outward.bytes.length = 0;
      deaf = { fromMs: atMs, untilMs: atMs + RESTART_MS };
    },
  };
}
