import { create } from 'zustand';
import { systemClock } from '@/lib/clock';
import { createConnection } from '@/lib/link/connection';
import { DISCONNECTED, type ConnectionState } from '@/lib/link/connectionState';
import { createBluetoothTransport } from '@/lib/transports/bluetooth';
import { createPracticeRobot } from '@/lib/transports/practiceRobot';
import { changeSettings } from './settings';
import { crashReporter } from './storage';

export const useConnectionStore = create<ConnectionState>(() => DISCONNECTED);

export const practiceRobot = createPracticeRobot();

export const connection = createConnection({
  bluetooth: createBluetoothTransport(),
  practice: practiceRobot,
  clock: systemClock,
  onChange: (state) => useConnectionStore.setState(state),
  rememberDevice: (lastDeviceId) => changeSettings({ lastDeviceId }),
  onError: (error) => crashReporter.report(error),
});

export function useConnected(): boolean {
  return useConnectionStore((state) => state.status === 'connected');
}
