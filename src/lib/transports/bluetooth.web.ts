import type { RobotTransport } from '@/lib/link/transport';
import { createWebBluetoothTransport } from './webBluetooth';

export function createBluetoothTransport(): RobotTransport {
  return createWebBluetoothTransport(navigator.bluetooth, window);
}
