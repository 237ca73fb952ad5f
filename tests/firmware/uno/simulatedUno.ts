import { readFileSync } from 'node:fs';
import { timer0Config, timer1Config, timer2Config } from 'avr8js';
import { PORTS, type Port } from '@/lib/kit';
import type { Board } from '../../support/pretendBoard';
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

/** Null is a servo that gets no pulses. */
type MotorValues = Partial<Record<Port, number | null>>;

interface MotorChange {
  atMs: number;
  port: Port;
  value: number | null;
}

/** How long the bootloader keeps a restarted board from its sketch. */
export const RESTART_MS = 1500;

export interface SimulatedUno extends Board {
  /** Resets the chip, as a dip in its supply does. The module stays connected. */
  restart(): void;
  chip(): Chip;
  /** Every port's angle or speed, as far as the board has run. */
  motors(): MotorValues;
  readonly changes: readonly MotorChange[];
}

/** An Uno that runs a compiled sketch from `startMs`, wired to a module at 9600 baud. */
export function createSimulatedUno(sketch: Sketch, startMs = 0): SimulatedUno {
  const { serialPort, probe, timers } = WIRING[sketch];
  const image = readFileSync(new URL(`../images/${sketch}.bin`, import.meta.url));
  const motors: MotorValues = {};
  const changes: MotorChange[] = [];
  const waiting: { byte: number; leavesMs: number }[] = [];
  let nowMs = startMs;
  let lineFreeMs = startMs;
  let said = '';
  let chip: Chip;
  let sendToChip: (byte: number) => void;

  function record(atMs: number, port: Port, value: number | null) {
    if (motors[port] === value) return;
    motors[port] = value;
    changes.push({ atMs, port, value });
  }

  function boot(deafMs: number) {
    for (const port of PORTS.servo) record(nowMs, port, null);
    for (const port of PORTS.dc) record(nowMs, port, 0);
    chip = createChip(image, timers, nowMs + deafMs);
    sendToChip = serialPort(chip, (byte) => (said += String.fromCharCode(byte)));
    // Adding 0 turns -0 into 0.
    probe(chip, (port, value) => record(chip.nowMs(), port, Math.round(value) + 0));
  }

  boot(0);

  return {
    receive(text: string, atMs: number) {
      for (const byte of Buffer.from(text, 'latin1')) {
        const leavesMs = Math.max(lineFreeMs, atMs);
        waiting.push({ byte, leavesMs });
        lineFreeMs = leavesMs + BYTE_MS;
      }
    },
    runUntil(atMs: number) {
      while (waiting.length > 0 && waiting[0].leavesMs <= atMs) {
        const { byte, leavesMs } = waiting.shift()!;
        chip.runUntil(leavesMs);
        const hasStarted = chip.cpu.cycles > 0;
        if (hasStarted) sendToChip(byte);
      }
      chip.runUntil(atMs);
      nowMs = atMs;
      const text = said;
      said = '';
      return text;
    },
    isIdle: () => false,
    restart: () => boot(RESTART_MS),
    chip: () => chip,
    motors: () => ({ ...motors }),
    changes,
  };
}
