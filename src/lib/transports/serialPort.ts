import { SERIAL_MODULES } from '@/lib/kit';
import type { Task } from '@/lib/link/task';

/** A characteristic as both Bluetooth libraries can present it. UUIDs are full and in lower case. */
export interface Characteristic {
  service: string;
  uuid: string;
  writesWithResponse: boolean;
  writesWithoutResponse: boolean;
  notifies: boolean;
  write(text: string, withResponse: boolean): Promise<unknown>;
  /** Passes on what the device sends until `link` ends, and ends `link` if that breaks down. */
  listen(link: Task, onText: (text: string) => void): Promise<unknown>;
}

export interface SerialPort {
  toRobot: Characteristic;
  fromRobot: Characteristic;
}

export const SERIAL_SERVICES = SERIAL_MODULES.map(({ service }) => service);

/**
 * The serial port among a device's characteristics, or null if it has none that the kit profile
 * knows. Anything outside the profile is left alone: writing to it could reconfigure the module.
 */
export function chooseSerialPort(offered: readonly Characteristic[]): SerialPort | null {
  for (const { service, write, notify } of SERIAL_MODULES) {
    const find = (uuids: string[]) =>
      uuids.flatMap((uuid) => offered.filter((c) => c.service === service && c.uuid === uuid));
    // Some boards swap the two, so the properties decide and the profile only breaks a tie.
    const toRobot = find([write, notify]).find(
      (c) => c.writesWithResponse || c.writesWithoutResponse,
    );
    const fromRobot = find([notify, write]).find((c) => c.notifies);
    if (toRobot && fromRobot) return { toRobot, fromRobot };
  }
  return null;
}
