import { AppState } from 'react-native';
import { create } from 'zustand';
import { onUncaughtError } from '@/lib/crash/uncaughtErrors';
import { onPageUnload } from '@/lib/storage/pageUnload';
import { claimStorage } from '@/lib/storage/soleInstance';
import { connection } from './connection';
import { player } from './playback';
import { followPlayer } from './playhead';
import { listProjects } from './projects';
import { applyLanguage, applySettings } from './settings';
import { crashReporter, storage } from './storage';

type Phase = 'loading' | 'openElsewhere' | 'ready';

export const useLifecycleStore = create<{ phase: Phase }>(() => ({ phase: 'loading' }));

/** Loads what is stored and ties the stores to the platform. Returns how to untie them. */
export function startApp(): () => void {
  void load();
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume();
    else secure();
  });
  const unsubscribers = [
    () => appState.remove(),
    followPlayer(),
    onUncaughtError(surviveError),
    // A closing page may drop a write, and the browser's question gives it time to land.
    onPageUnload(() => {
      secure();
      return storage.isBusy();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function surviveError(error: unknown) {
  secure();
  crashReporter.report(error);
}

async function load() {
  applyLanguage();
  await claimStorage(() => useLifecycleStore.setState({ phase: 'openElsewhere' }));
  const stored = await storage.load();
  applySettings(stored.settings);
  listProjects(stored);
  useLifecycleStore.setState({ phase: 'ready' });
}

/** Stops the robot and saves, without a timer: those freeze once the app is in the background. */
function secure() {
  player.interrupt();
  void storage.flush();
}

/** The student may be back from the system's settings. */
function resume() {
  connection.recheck();
  applyLanguage();
}
