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
