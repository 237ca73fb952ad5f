import { AppState } from 'react-native';
import { onUncaughtError } from '@/lib/crash/uncaughtErrors';
import { onPageUnload } from '@/lib/storage/pageUnload';
import { player } from './playback';
import { crashReporter, storage } from './storage';

/** Stops the robot and saves whenever the student can no longer do so. Returns how to stop watching. */
export function watchExits(): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') stopAndSave();
  });
  const unsubscribers = [
    () => appState.remove(),
    onUncaughtError(surviveError),
    // A closing page may drop a write, and the browser's question gives it time to land.
    onPageUnload(() => {
      stopAndSave();
      return storage.isBusy();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function surviveError(error: unknown) {
  stopAndSave();
  crashReporter.report(error);
}

/** Uses no timer: those freeze once the app is in the background. */
function stopAndSave() {
  player.interrupt();
  void storage.flush();
}
