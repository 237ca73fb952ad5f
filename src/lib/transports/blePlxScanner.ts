import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import { NAME_PREFIX } from '@/lib/kit';
import type { FoundDevice } from '@/lib/link/connectionState';
import { toLinkError } from './blePlxErrors';

/** Android scans slowly by default, and iOS reports a device once unless allowed to repeat it. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

function toFoundDevice({ id, localName, name, rssi }: Device): FoundDevice {
  const kitName = [localName, name].find((each) => each?.startsWith(NAME_PREFIX));
  // iOS reports 127 when it has no reading.
  return { id, name: kitName || localName || name, rssi: rssi !== null && rssi < 0 ? rssi : null };
}

/** The library's scan has no name filter and no end, and a second start would leak the first. */
export function createBlePlxScanner(manager: () => BleManager) {
  let finish: (() => void) | null = null;
  let locationWasOff = false;

  function stop() {
    if (!finish) return;
    finish();
    finish = null;
    // Nothing more can be done about a scan that will not stop, and its listener is gone.
    manager()
      .stopDeviceScan()
      .catch(() => {});
  }

  function start(onDevice: (device: Device) => void, onStarted = () => {}): Promise<void> {
    stop();
    return new Promise((resolve, reject) => {
      finish = resolve;
      const fail = (cause: unknown) => {
        if (finish !== resolve) return;
        const error = toLinkError(cause, 'scanFailed');
        locationWasOff = error.problem === 'locationOff';
        reject(error);
        stop();
      };
      manager()
        .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
          if (error) fail(error);
          else if (device) onDevice(device);
        })
        .then(() => {
          if (finish !== resolve) return;
          locationWasOff = false;
          onStarted();
        }, fail);
    });
  }

  return {
    stop,
    scan: ({ showAll }: { showAll: boolean }, onFound: (device: FoundDevice) => void) =>
      start((device) => {
        const found = toFoundDevice(device);
        if (showAll || found.name?.startsWith(NAME_PREFIX)) onFound(found);
      }),
    /** Only a refused scan reveals Android's Location switch, so this starts one and stops it. */
    async isLocationStillOff(): Promise<boolean> {
      if (locationWasOff && !finish) await start(() => {}, stop).catch(() => {});
      return locationWasOff;
    },
  };
}
