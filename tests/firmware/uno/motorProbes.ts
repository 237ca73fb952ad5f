import { PORTS, type Port } from '@/lib/kit';
import type { Chip } from './chip';

/** Watches a chip, and reports the angle or speed that a motor is being given. */
export type MotorProbe = (chip: Chip, report: (port: Port, value: number) => void) => void;

/** As firmware/README.md wires the reference sketch. */
export const SERVO_PINS = { S1: 2, S2: 3, S3: 4, S4: 5, S5: 6, S6: 7, S7: 8, S8: 9 };
export const DC_PINS = { M1: [10, 11], M2: [14, 15], M3: [16, 17], M4: [18, 19] };

const PULSE_AT_0_US = 544;
const PULSE_AT_180_US = 2400;
const DC_PERIOD_MS = 6.4;

export interface Pulse {
  startMs: number;
  widthUs: number;
}

export function onPulse(chip: Chip, pin: number, listener: (pulse: Pulse) => void) {
  let startMs = 0;
  chip.onEdge(pin, (high) => {
    if (high) startMs = chip.nowMs();
    else listener({ startMs, widthUs: (chip.nowMs() - startMs) * 1000 });
  });
}

/** Gives a function that tells for how long the pin has been high since it was last asked. */
function highTimeMeter(chip: Chip, pin: number) {
  let highMs = 0;
  let highSinceMs: number | null = null;
  function settle(high: boolean) {
    if (highSinceMs !== null) highMs += chip.nowMs() - highSinceMs;
    highSinceMs = high ? chip.nowMs() : null;
  }
  chip.onEdge(pin, settle);
  return () => {
    settle(highSinceMs !== null);
    const measuredMs = highMs;
    highMs = 0;
    return measuredMs;
  };
}

/** Reads angles from the widths of pulses, and speeds from the duty of a driver's two inputs. */
export const atPins: MotorProbe = (chip, report) => {
  for (const port of PORTS.servo) {
    onPulse(chip, SERVO_PINS[port], ({ widthUs }) => {
      const share = (widthUs - PULSE_AT_0_US) / (PULSE_AT_180_US - PULSE_AT_0_US);
      report(port, share * 180);
    });
  }

  // A motor evens out single periods, and so does this.
  const windowMs = 8 * DC_PERIOD_MS;
  for (const port of PORTS.dc) {
    const [forwardMs, backwardMs] = DC_PINS[port].map((pin) => highTimeMeter(chip, pin));
    const measure = () => {
      report(port, ((forwardMs() - backwardMs()) / windowMs) * 100);
      chip.at(chip.nowMs() + windowMs, measure);
    };
    measure();
  }
};

const GPIOR0 = 0x3e;
const GPIOR1 = 0x4a;

/** Reads what `setMotor` in careless/tutorial.h writes. */
export const atSpareRegisters: MotorProbe = ({ cpu }, report) => {
  const ports = [...PORTS.servo, ...PORTS.dc];
  cpu.writeHooks[GPIOR0] = (index) => report(ports[index], cpu.dataView.getInt16(GPIOR1, true));
};
