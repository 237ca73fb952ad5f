import { AVRUSART, usart0Config } from 'avr8js';
import { range } from 'es-toolkit';
import { CLOCK_HZ, type Chip } from './chip';

const BIT_MS = 1000 / 9600;
/** A start bit, eight of data with the lowest first, and a stop bit. */
const BITS = range(10);
export const BYTE_MS = BITS.length * BIT_MS;

/**
 * Wires the module to the chip. `onByte` gets each of the chip's bytes when it has crossed, and the
 * result starts one on its way to the chip.
 */
export type SerialPort = (chip: Chip, onByte: (byte: number) => void) => (byte: number) => void;

export const hardwareSerial: SerialPort = (chip, onByte) => {
  const usart = new AVRUSART(chip.cpu, usart0Config, CLOCK_HZ);
  usart.onByteTransmit = (byte) => chip.at(chip.nowMs() + BYTE_MS, () => onByte(byte));

  // Unlike the real chip, avr8js forgets a waiting byte when the sending side writes UCSRB.
  // So a byte is handed over only when its interrupt can take it at once.
  function handOver(byte: number) {
    if (chip.cpu.interruptsEnabled) usart.writeByte(byte, true);
    else chip.cpu.addClockEvent(() => handOver(byte), 1);
  }
  return (byte) => chip.at(chip.nowMs() + BYTE_MS, () => handOver(byte));
};

const RX_PIN = 2;
const TX_PIN = 3;

export const softwareSerial: SerialPort = (chip, onByte) => {
  const afterBits = (bits: number, run: () => void) => chip.at(chip.nowMs() + bits * BIT_MS, run);
  let level = 1;
  let sampling = false;

  chip.onEdge(TX_PIN, (high) => {
    level = Number(high);
    if (high || sampling) return;
    sampling = true;
    let bits = 0;
    for (const bit of BITS) afterBits(bit + 0.5, () => (bits |= level << bit));
    afterBits(BITS.length - 0.5, () => (sampling = false));
    afterBits(BITS.length, () => onByte((bits >> 1) & 0xff));
  });

  chip.setPin(RX_PIN, true);
  return (byte) => {
    const bits = (0x100 | byte) << 1;
    for (const bit of BITS) afterBits(bit, () => chip.setPin(RX_PIN, Boolean((bits >> bit) & 1)));
  };
};
