import type { Cancel, Clock } from '@/lib/clock';
import type { ConnectionState, FoundDevice } from './connectionState';
import type { Task } from './task';
import type { RobotTransport } from './transport';

export const SCAN_SECONDS = 10;

type Progress = Pick<ConnectionState, 'devices' | 'scanSecondsLeft'>;

interface ScanOptions {
  transport: RobotTransport;
  clock: Clock;
  showAll: boolean;
  onProgress(progress: Progress): void;
}

/** Scans for 10 s, or until a chooser closes, and gives the devices in order of discovery. */
export async function runScan(
  task: Task,
  { transport, clock, showAll, onProgress }: ScanOptions,
): Promise<FoundDevice[]> {
  const found = new Map<string, FoundDevice>();
  const startedAt = clock.now();
  const msLeft = () => Math.max(0, startedAt + SCAN_SECONDS * 1000 - clock.now());
  let cancelTick: Cancel | undefined;

  function publish() {
    onProgress({ devices: [...found.values()], scanSecondsLeft: Math.ceil(msLeft() / 1000) });
  }

  function scheduleTick() {
    cancelTick = clock.after(msLeft() % 1000 || 1000, () => {
      if (msLeft() === 0) transport.stopScan();
      else scheduleTick();
      publish();
    });
  }

  function onFound(device: FoundDevice) {
    const known = found.get(device.id);
    // Not every advertisement carries the name or a reading.
    const name = device.name ?? known?.name ?? null;
    found.set(device.id, { id: device.id, name, rssi: device.rssi ?? known?.rssi ?? null });
    // A classroom sends hundreds of repeats a second, so changes wait for the next tick.
    if (!known && !transport.usesChooser) publish();
  }

  // A chooser's task lives on as the connection, and its end must not stop a later scan.
  let scanning = true;
  await task.step(() => {
    task.onEnd(() => {
      cancelTick?.();
      if (scanning) transport.stopScan();
    });
    if (!transport.usesChooser) scheduleTick();
    return transport.scan({ showAll }, onFound);
  });
  scanning = false;
  return [...found.values()];
}
