import { onPulse, type Pulse } from './uno/motorProbes';
import { createSimulatedUno, type Sketch } from './uno/simulatedUno';

/** Long enough for a few lines, their replies and a whole reading of every motor. */
export const SETTLE_MS = 200;

/** A sketch that has just started, with the test at the other end of its serial line. */
export function switchOn(sketch: Sketch) {
  const uno = createSimulatedUno(sketch);
  let nowMs = 0;
  const wait = (ms: number) => uno.runUntil((nowMs += ms));
  wait(1);
  return {
    ...uno,
    wait,
    /** Gives all that the sketch says in the time after. */
    send(text: string, waitMs = SETTLE_MS) {
      uno.receive(text, nowMs);
      return wait(waitMs);
    },
    pulsesOn(pin: number) {
      const pulses: Pulse[] = [];
      onPulse(uno.chip(), pin, (pulse) => pulses.push(pulse));
      return pulses;
    },
  };
}
