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

export const usePracticeStore = create(() => ({ silent: false }));

export function silencePracticeRobot(silent: boolean) {
  practiceRobot.setSilent(silent);
  usePracticeStore.setState({ silent });
}

/** It must simply work, whatever fault was last tried on it. */
export function startPractising() {
  silencePracticeRobot(false);
  void connection.connectPractice();
}

export function useConnected(): boolean {
  return useConnectionStore((state) => state.status === 'connected');
}
