import { readFileSync } from 'node:fs';
import { timer0Config, timer1Config, timer2Config } from 'avr8js';
import { PORTS, type Port } from '@/lib/kit';
import { createChip, type Chip } from './chip';
import { atPins, atSpareRegisters } from './motorProbes';
import { BYTE_MS, hardwareSerial, softwareSerial } from './serialPorts';

// A timer is costly to simulate, so each sketch gets only those that it uses.
const CARELESS = { serialPort: hardwareSerial, probe: atSpareRegisters, timers: [timer0Config] };
const WIRING = {
  reference: {
    serialPort: hardwareSerial,
    probe: atPins,
    timers: [timer0Config, timer1Config, timer2Config],
  },
  plain: CARELESS,
  softwareSerial: { ...CARELESS, serialPort: softwareSerial },
  delay: CARELESS,
};

export type Sketch = keyof typeof WIRING;

export interface MotorChange {
  atMs: number;
  port: Port;
  /** Null for a servo that gets no pulses. */
  value: number | null;
}

/** How long the bootloader keeps a restarted board from its sketch. */
export const RESTART_MS = 1500;

export type SimulatedUno = ReturnType<typeof createSimulatedUno>;

/** An Uno whose sketch starts at time 0, wired to a module at 9600 baud. A board for the link model. */
export function createSimulatedUno(sketch: Sketch) {
  const { serialPort, probe, timers } = WIRING[sketch];
  const image = readFileSync(new URL(`../images/${sketch}.bin`, import.meta.url));
  const motors: Partial<Record<Port, number | null>> = {};
  const changes: MotorChange[] = [];
  const waiting: { byte: number; startMs: number }[] = [];
  let lineFreeMs = 0;
  let said = '';
  let chip: Chip;
  let sendToChip: (byte: number) => void;

  function record(atMs: number, port: Port, value: number | null) {
    if (motors[port] === value) return;
    motors[port] = value;
    changes.push({ atMs, port, value });
  }

  function boot(atMs: number, deafMs: number) {
    for (const port of PORTS.servo) record(atMs, port, null);
    for (const port of PORTS.dc) record(atMs, port, 0);
    chip = createChip(image, timers, atMs + deafMs);
    sendToChip = serialPort(chip, (byte) => (said += String.fromCharCode(byte)));
    // Adding 0 turns -0 into 0.
    probe(chip, (port, value) => record(chip.nowMs(), port, Math.round(value) + 0));
  }

  function advance(atMs: number) {
    while (waiting.length > 0 && waiting[0].startMs <= atMs) {
      const { byte, startMs } = waiting.shift()!;
      chip.runUntil(startMs);
      if (chip.cpu.cycles > 0) sendToChip(byte);
    }
    chip.runUntil(atMs);
  }

  boot(0, 0);

  return {
    receive(text: string, atMs: number) {
      for (const byte of Buffer.from(text, 'latin1')) {
        const startMs = Math.max(lineFreeMs, atMs);
        waiting.push({ byte, startMs });
        lineFreeMs = startMs + BYTE_MS;
      }
    },
    runUntil(atMs: number) {
      advance(atMs);
      const text = said;
      said = '';
      return text;
    },
    isIdle: () => false,

    /** Resets the chip, as a dip in its supply does. The module stays connected. */
    restart(atMs: number) {
      advance(atMs);
      boot(atMs, RESTART_MS);
    },
    chip: () => chip,
    /** Every port's angle or speed, as far as the board has run. */
    motors: () => ({ ...motors }),
    changes: changes as readonly MotorChange[],
  };
}
