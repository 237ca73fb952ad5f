import type { Project } from '@/lib/project/model';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { FileStore } from './fileStore';
import { settingsCodec, type FileProblem } from './format';
import { projectCodec } from './projectCodec';
import { createSafeFile, type SafeFile } from './safeFile';
import { createWriteQueue, type WriteQueueOptions } from './writeQueue';

const SAVE_DELAY_MS = 300;
const SETTINGS_PATH = 'settings.json';
const PROJECTS_FOLDER = 'projects';
const PROJECT_COPY = /\/(.+)\.json(\.tmp|\.bak)?$/;

const pathOf = (projectId: string) => `${PROJECTS_FOLDER}/${projectId}.json`;

/** A project whose files are kept, but cannot be used. */
export interface UnopenedProject {
  id: string;
  reason: FileProblem;
}

interface LoadedProjects {
  projects: Project[];
  unopened: UnopenedProject[];
  /** The folder itself could not be read, so an empty list does not mean that there are none. */
  unlisted: boolean;
}

export interface Storage {
  /** Call once, before anything else. Never rejects. Projects come in no particular order. */
  load(): Promise<LoadedProjects & { settings: Settings }>;
  /** Written shortly after the last call for this project. */
  saveProject(project: Project): void;
  saveSettings(settings: Settings): void;
  /** At once and for good. Also takes the id of an unopened project. */
  deleteProject(id: string): void;
  /** Starts every waiting write before it returns, and needs no timer. Never rejects. */
  flush(): Promise<void>;
  /** A write is waiting, under way, or has failed and will be tried again. */
  isBusy(): boolean;
}

export function createStorage(options: WriteQueueOptions & { files: FileStore }): Storage {
  const { files, onError } = options;
  const queue = createWriteQueue(options);
  const settingsFile = createSafeFile(files, SETTINGS_PATH, settingsCodec);
  const projectFiles = new Map<string, SafeFile<Project>>();
  const deleted = new Set<string>();
  let knowsEveryProject = false;

  function reportAndUse<Value>(fallback: Value) {
    return (error: unknown) => {
      onError(error);
      return fallback;
    };
  }

  function fileOf(id: string): SafeFile<Project> {
    let file = projectFiles.get(id);
    if (!file) {
      file = createSafeFile(files, pathOf(id), projectCodec(id));
      // A new project has no files, so its first save need not look for any.
      if (knowsEveryProject) file.openFrom(new Map());
      projectFiles.set(id, file);
    }
    return file;
  }

  async function loadSettings(): Promise<Settings> {
    const { newest, problem } = await settingsFile.open();
    if (!problem) await settingsFile.recover().catch(onError);
    return newest?.value ?? DEFAULT_SETTINGS;
  }

  async function loadProjects(): Promise<LoadedProjects> {
    const contents = await files.readFolder(PROJECTS_FOLDER);
    const ids = [...contents.keys()].flatMap((path) => PROJECT_COPY.exec(path)?.[1] ?? []);
    const loaded: LoadedProjects = { projects: [], unopened: [], unlisted: false };
    for (const id of new Set(ids)) {
      const { newest, problem } = fileOf(id).openFrom(contents);
      if (problem) {
        loaded.unopened.push({ id, reason: problem });
        continue;
      }
      if (newest) loaded.projects.push(newest.value);
      await fileOf(id).recover().catch(onError);
    }
    knowsEveryProject = true;
    return loaded;
  }

  return {
    async load() {
      const [settings, projects] = await Promise.all([
        loadSettings().catch(reportAndUse(DEFAULT_SETTINGS)),
        loadProjects().catch(reportAndUse({ projects: [], unopened: [], unlisted: true })),
      ]);
      return { settings, ...projects };
    },

    saveProject(project) {
      if (deleted.has(project.id)) return;
      queue.after(SAVE_DELAY_MS, pathOf(project.id), () => fileOf(project.id).save(project));
    },

    saveSettings(settings) {
      queue.after(SAVE_DELAY_MS, SETTINGS_PATH, () => settingsFile.save(settings));
    },

    deleteProject(id) {
      deleted.add(id);
      queue.now(pathOf(id), () => fileOf(id).remove());
    },

    flush: queue.flush,
    isBusy: queue.isBusy,
  };
}
