/**
 * The kit profile: everything the app believes about the hardware.
 * Only the ports are documented by the kit. The rest are assumptions, so the handshake, and not a
 * name or a UUID, decides whether a device is a robot.
 */

export const PORTS = {
  servo: ['S1', 'S2', 'S3', 'S4', 'S5', 'S6', 'S7', 'S8'],
  dc: ['M1', 'M2', 'M3', 'M4'],
} as const;

export type MotorType = keyof typeof PORTS;
export type Port = (typeof PORTS)[MotorType][number];

export const SERVO_DEGREES_PER_SECOND = 360;

/** An Arduino's serial buffer holds this much and silently drops the rest. */
export const RECEIVE_BUFFER_BYTES = 63;

/** What fits in one Bluetooth LE write at the smallest MTU. */
export const WRITE_BYTES = 20;

/** How the name that the kit's module advertises begins. */
export const NAME_PREFIX = 'E3';

/** A Bluetooth module's serial port, as full UUIDs in lower case, which both libraries need. */
export interface SerialModule {
  service: string;
  write: string;
  notify: string;
}

const fullUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** The modules that such kits are usually built with. The first one that a device offers is used. */
export const SERIAL_MODULES: readonly SerialModule[] = [
  // HM-10, its clones, and JDY. FFE2 is left out, since it can be a configuration channel.
  { service: fullUuid('ffe0'), write: fullUuid('ffe1'), notify: fullUuid('ffe1') },
  // Nordic UART
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // Microchip transparent UART
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  // Bluno
  { service: fullUuid('dfb0'), write: fullUuid('dfb1'), notify: fullUuid('dfb1') },
];
