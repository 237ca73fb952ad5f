import { AppState, Platform } from 'react-native';
import { onUncaughtError } from '@/lib/crash/uncaughtErrors';
import { onPageUnload } from '@/lib/storage/pageUnload';
import { player } from './playback';
import { crashReporter, storage } from './storage';

/** Stops the robot and saves whenever the student can no longer do so. Returns how to stop watching. */
export function watchExits(): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state !== 'active' && stopAndSave()),
    // The notification shade covers Emergency stop with no change of state.
    ...(Platform.OS === 'android' ? [AppState.addEventListener('blur', stopAndSave)] : []),
  ];
  const unsubscribers = [
    () => subscriptions.forEach((subscription) => subscription.remove()),
    onUncaughtError(stopAndReport),
    // A closing page waits for no write, and the browser's question gives them time to land.
    onPageUnload(() => {
      const wasMoving = player.mayBeMoving();
      void stopAndSave();
      return wasMoving || storage.isBusy();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export const surviveError = (error: unknown) => void stopAndReport(error);

async function stopAndReport(error: unknown) {
  const done = stopAndSave();
  crashReporter.report(error);
  await done;
}

/** Relies on no timer: those freeze once the app is in the background. */
function stopAndSave() {
  return Promise.allSettled([player.interrupt({ hurried: true }), storage.flush()]);
}
