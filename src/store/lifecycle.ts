import { once } from 'es-toolkit';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { claimStorage } from '@/lib/storage/soleInstance';
import { connection } from './connection';
import { followPlayer } from './playhead';
import { listProjects } from './projects';
import { watchExits } from './safety';
import { applyLanguage, applySettings } from './settings';
import { storage } from './storage';

type Phase = 'loading' | 'openElsewhere' | 'ready';

export const useLifecycleStore = create<{ phase: Phase }>(() => ({ phase: 'loading' }));

/** Loads what is stored and ties the stores to the platform. Returns how to untie them. */
export function startApp(): () => void {
  void load();
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume();
  });
  const unsubscribers = [() => appState.remove(), followPlayer(), watchExits()];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

// The shell starts again after an error, when memory may hold newer work than storage does.
const load = once(async () => {
  applyLanguage();
  await claimStorage(() => useLifecycleStore.setState({ phase: 'openElsewhere' }));
  const stored = await storage.load();
  applySettings(stored.settings);
  listProjects(stored);
  useLifecycleStore.setState({ phase: 'ready' });
});

/** The student may be back from the system's settings. */
function resume() {
  connection.recheck();
  applyLanguage();
}
