import * as avr8js from 'avr8js';

// Read once: vitest turns each use of an import into a look-up, too slow for the loop below.
const { avrInstruction, AVRIOPort, AVRTimer, CPU, PinState } = avr8js;

export const CLOCK_HZ = 16_000_000;
const CYCLES_PER_MS = CLOCK_HZ / 1000;
const FLASH_BYTES = 32_768;
const RAM_BYTES = 2048;

/** An Uno's ATmega328P from power-on. Pins have their Arduino numbers, with A0 as 14. */
export interface Chip {
  readonly cpu: avr8js.CPU;
  nowMs(): number;
  at(atMs: number, run: () => void): void;
  runUntil(atMs: number): void;
  setPin(pin: number, high: boolean): void;
  onEdge(pin: number, listener: (high: boolean) => void): void;
}

export function createChip(
  image: Uint8Array,
  timers: readonly avr8js.AVRTimerConfig[],
  startMs: number,
): Chip {
  const flash = new Uint8Array(FLASH_BYTES);
  flash.set(image);
  const cpu = new CPU(new Uint16Array(flash.buffer), RAM_BYTES);
  for (const timer of timers) new AVRTimer(cpu, timer);
  const ports = [
    { firstPin: 0, port: new AVRIOPort(cpu, avr8js.portDConfig) },
    { firstPin: 8, port: new AVRIOPort(cpu, avr8js.portBConfig) },
    { firstPin: 14, port: new AVRIOPort(cpu, avr8js.portCConfig) },
  ];

  const cycleAt = (atMs: number) => Math.round((atMs - startMs) * CYCLES_PER_MS);

  function locate(pin: number) {
    const { port, firstPin } = ports.findLast((each) => each.firstPin <= pin)!;
    return { port, bit: pin - firstPin };
  }

  return {
    cpu,
    nowMs: () => startMs + cpu.cycles / CYCLES_PER_MS,
    at: (atMs, run) => cpu.addClockEvent(run, cycleAt(atMs) - cpu.cycles),
    runUntil: (atMs) => runToCycle(cpu, cycleAt(atMs)),
    setPin(pin, high) {
      const { port, bit } = locate(pin);
      port.setPin(bit, high);
    },
    onEdge(pin, listener) {
      const { port, bit } = locate(pin);
      let wasHigh = false;
      port.addListener(() => {
        const high = port.pinState(bit) === PinState.High;
        if (high !== wasHigh) listener((wasHigh = high));
      });
    },
  };
}

function runToCycle(cpu: avr8js.CPU, cycle: number) {
  while (cpu.cycles < cycle) {
    avrInstruction(cpu);
    cpu.tick();
  }
}
