import type { RobotTransport } from '@/lib/link/transport';
import { blePlxPeripheral } from './blePlxPeripheral';
import { createBlePlxRadio } from './blePlxRadio';
import { createBlePlxScanner } from './blePlxScanner';
import { createSerialLink } from './serialLink';

/** Bluetooth on a phone or tablet, through react-native-ble-plx. */
export function createBluetoothTransport(): RobotTransport {
  const radio = createBlePlxRadio();
  const scanner = createBlePlxScanner(radio.manager);
  return {
    usesChooser: false,
    async checkRadio({ prompt }) {
      const problem = await radio.check(prompt);
      // A prompted check leads to a scan, which finds out about Location for itself.
      if (problem || prompt) return problem;
      return (await scanner.isLocationStillOff()) ? 'locationOff' : null;
    },
    onRadioChange: radio.onChange,
    scan: scanner.scan,
    stopScan: scanner.stop,
    ...createSerialLink((deviceId) => blePlxPeripheral(radio.manager(), deviceId)),
  };
}
