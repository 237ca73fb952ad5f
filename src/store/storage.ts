import { create } from 'zustand';
import { systemClock as clock } from '@/lib/clock';
import { createLocalCrashReporter } from '@/lib/crash/crashReporter';
import { files } from '@/lib/storage/files';
import { createStorage } from '@/lib/storage/storage';

export const crashReporter = createLocalCrashReporter(files);

export const useSavingStore = create(() => ({ failing: false }));

export const storage = createStorage({
  files,
  clock,
  onSavingFailed: (failing) => useSavingStore.setState({ failing }),
  onError: (error) => crashReporter.report(error),
});
