import { NAME_PREFIX } from '@/lib/kit';
import { LinkError, type RobotTransport } from '@/lib/link/transport';
import { createSerialLink } from './serialLink';
import { SERIAL_SERVICES } from './serialPort';
import { isNotFound, webPeripheral } from './webPeripheral';

/** Chrome reports a block with the same error name as a closed chooser, so the words decide. */
const BLOCKED = /denied|disabled|disallowed/i;

/** Opens the browser's chooser. Null if the student closes it without picking. */
async function choose(bluetooth: Bluetooth, showAll: boolean): Promise<BluetoothDevice | null> {
  const which = showAll ? { acceptAllDevices: true } : { filters: [{ namePrefix: NAME_PREFIX }] };
  try {
    // A service that is not named here stays out of reach.
    return await bluetooth.requestDevice({ ...which, optionalServices: SERIAL_SERVICES });
  } catch (cause) {
    if (BLOCKED.test(String(cause))) throw new LinkError('permissionDenied', { cause });
    if (isNotFound(cause)) return null;
    throw new LinkError('scanFailed', { cause });
  }
}

/** Bluetooth in a browser. `bluetooth` is missing in Safari, in Firefox and over plain HTTP. */
export function createWebBluetoothTransport(
  bluetooth: Bluetooth | undefined,
  { isSecureContext } = { isSecureContext: true },
): RobotTransport {
  // Only the chooser hands out devices, so a reconnect needs the object from the first time.
  const picked = new Map<string, BluetoothDevice>();
  let endScan = () => {};

  async function pick(showAll: boolean) {
    if (!bluetooth) throw new LinkError('noBluetooth');
    const stopped = new Promise<null>((resolve) => (endScan = () => resolve(null)));
    // A page cannot close the chooser. It can only stop waiting for it.
    return Promise.race([choose(bluetooth, showAll), stopped]);
  }

  return {
    usesChooser: true,
    async checkRadio() {
      if (!bluetooth) return isSecureContext ? 'noBluetooth' : 'needsHttps';
      // False for a policy's block and for a missing adapter. It says nothing of the radio's switch.
      return (await bluetooth.getAvailability()) ? null : 'blocked';
    },
    // Browsers do not tell a page when the radio is switched.
    onRadioChange: () => () => {},
    async scan({ showAll }, onFound) {
      endScan();
      const device = await pick(showAll);
      if (!device) return;
      picked.set(device.id, device);
      onFound({ id: device.id, name: device.name ?? null, rssi: null });
    },
    stopScan: () => endScan(),
    ...createSerialLink((deviceId) => webPeripheral(picked.get(deviceId))),
  };
}
