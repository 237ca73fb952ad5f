import type { Project } from '@/lib/project/model';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { FileStore } from './fileStore';
import { settingsCodec } from './format';
import {
  createProjectFolder,
  deletionMarkPath,
  emptyListing,
  projectPath,
  type ProjectListing,
} from './projectFolder';
import { createSafeFile } from './safeFile';
import { createWriteQueue, type WriteQueueOptions } from './writeQueue';

const SAVE_DELAY_MS = 300;
const SETTINGS_PATH = 'settings.json';

export interface Storage {
  /** Call once, before anything else. Never rejects. Projects come in no particular order. */
  load(): Promise<ProjectListing & { settings: Settings }>;
  /** Written shortly after the last call for this project. */
  saveProject(project: Project): void;
  saveSettings(settings: Settings): void;
  /** Into the bin, at once and with its latest edits. Also takes the id of an unopened project. */
  deleteProject(id: string): void;
  restoreProject(id: string): void;
  /** Starts every waiting write before it returns, and needs no timer. Never rejects. */
  flush(): Promise<void>;
  /** A write is waiting, under way, or has failed and will be tried again. */
  isBusy(): boolean;
}

export function createStorage(options: WriteQueueOptions & { files: FileStore }): Storage {
  const { files, onError } = options;
  const queue = createWriteQueue(options);
  const settingsFile = createSafeFile(files, SETTINGS_PATH, settingsCodec);
  const folder = createProjectFolder(files, onError);

  function reportAndUse<Value>(fallback: Value) {
    return (error: unknown) => {
      onError(error);
      return fallback;
    };
  }

  async function loadSettings(): Promise<Settings> {
    const { newest, fault } = await settingsFile.open();
    if (!fault) await settingsFile.recover().catch(onError);
    return newest?.value ?? DEFAULT_SETTINGS;
  }

  return {
    async load() {
      const [settings, listing] = await Promise.all([
        loadSettings().catch(reportAndUse(DEFAULT_SETTINGS)),
        folder.list().catch(reportAndUse({ ...emptyListing(), unlisted: true })),
      ]);
      return { settings, ...listing };
    },

    saveProject(project) {
      queue.after(SAVE_DELAY_MS, projectPath(project.id), () => folder.save(project));
    },

    saveSettings(settings) {
      queue.after(SAVE_DELAY_MS, SETTINGS_PATH, () => settingsFile.save(settings));
    },

    deleteProject(id) {
      void queue.flush();
      queue.now(deletionMarkPath(id), () => folder.markDeleted(id));
    },

    restoreProject(id) {
      queue.now(deletionMarkPath(id), () => folder.unmarkDeleted(id));
    },

    flush: queue.flush,
    isBusy: queue.isBusy,
  };
}
