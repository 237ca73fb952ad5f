import { BleError, BleErrorCode } from 'react-native-ble-plx';
import type { LinkProblem } from '@/lib/link/connectionState';
import { LinkError } from '@/lib/link/transport';

const CAUSES: Partial<Record<BleErrorCode, LinkProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'noBluetooth',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'radioOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Names the cause of a library error. One without a cause of its own is blamed on `step`. */
export function toLinkError(error: unknown, step: 'scanFailed' | 'connectFailed'): LinkError {
  const cause = error instanceof BleError ? CAUSES[error.errorCode] : undefined;
  return new LinkError(cause ?? step, { cause: error });
}
