import { NAME_LENGTH, type Project } from '@/lib/project/model';
import { believableDate, isExpired } from './bin';
import type { FileContent, FileStore } from './fileStore';
import type { FileProblem } from './format';
import { projectCodec } from './projectCodec';
import { createSafeFile, type SafeFile } from './safeFile';

const FOLDER = 'projects';
const PROJECT_FILE = /\/(.+)\.json(\.tmp|\.bak|\.deleted)?$/;
/** The project's own name is the first in its file, so it often outlasts damage. */
const FIRST_NAME = new RegExp(`"name":\\s*"([^"\\\\]{0,${NAME_LENGTH.max}})`, 'u');

export const projectPath = (id: string) => `${FOLDER}/${id}.json`;

/** A project is in the bin while this file exists. Its own files stay as they are. */
export const deletionMarkPath = (id: string) => `${projectPath(id)}.deleted`;

/** A project whose files are kept, but cannot be used. */
export interface UnopenedProject {
  id: string;
  /** As much of it as can be made out. */
  name: string;
  reason: FileProblem;
  /** The file at fault. */
  path: string;
}

export type StoredProject = Project | UnopenedProject;

export const isUnopened = (project: StoredProject) => 'reason' in project;

export interface BinnedProject {
  project: StoredProject;
  deletedAt: string;
}

export interface ProjectListing {
  projects: Project[];
  unopened: UnopenedProject[];
  binned: BinnedProject[];
  /** The ids of projects whose latest save was damaged, so that the one before it opened. */
  fromSpare: string[];
  /** The folder itself could not be read, so an empty list does not mean that there are none. */
  unlisted: boolean;
}

export function emptyListing(): ProjectListing {
  return { projects: [], unopened: [], binned: [], fromSpare: [], unlisted: false };
}

type Contents = ReadonlyMap<string, FileContent>;

export function createProjectFolder(files: FileStore, onError: (error: unknown) => void) {
  const projectFiles = new Map<string, SafeFile<Project>>();
  let knowsEveryProject = false;

  function fileOf(id: string): SafeFile<Project> {
    let file = projectFiles.get(id);
    if (!file) {
      file = createSafeFile(files, projectPath(id), projectCodec(id));
      // A new project has no files, so its first save need not look for any.
      if (knowsEveryProject) file.openFrom(new Map());
      projectFiles.set(id, file);
    }
    return file;
  }

  const markDeleted = (id: string) => files.write(deletionMarkPath(id), new Date().toISOString());
  const unmarkDeleted = (id: string) => files.remove([deletionMarkPath(id)]);

  /** The mark goes last, or a kill would put what is left back on the list. */
  async function erase(id: string) {
    await fileOf(id).remove();
    await unmarkDeleted(id);
  }

  async function open(id: string, contents: Contents) {
    const file = fileOf(id);
    const { newest, fault } = file.openFrom(contents);
    if (!fault) {
      await file.recover().catch(onError);
      return { project: newest?.value, fromSpare: newest?.copy === 'bak' };
    }
    const texts = Object.values(file.paths).map((path) => contents.get(path));
    const names = texts.map((text) => typeof text === 'string' && FIRST_NAME.exec(text)?.[1]);
    const name = names.find(Boolean) || '';
    return { project: { id, name, reason: fault.problem, path: file.paths[fault.copy] } };
  }

  async function keepInBin(id: string, project: StoredProject | undefined, mark: FileContent) {
    const deletedAt = believableDate(mark);
    if (!project || (deletedAt && isExpired(deletedAt))) {
      await erase(id).catch(onError);
      return [];
    }
    if (!deletedAt) await markDeleted(id).catch(onError);
    return [{ project, deletedAt: deletedAt ?? new Date().toISOString() }];
  }

  /** Also finishes what a kill interrupted, and erases what has had its time in the bin. */
  async function list(): Promise<ProjectListing> {
    const contents = await files.readFolder(FOLDER);
    const ids = [...contents.keys()].flatMap((path) => PROJECT_FILE.exec(path)?.[1] ?? []);
    const listing = emptyListing();
    for (const id of new Set(ids)) {
      const { project, fromSpare } = await open(id, contents);
      const mark = contents.get(deletionMarkPath(id));
      if (mark !== undefined) listing.binned.push(...(await keepInBin(id, project, mark)));
      else if (project && isUnopened(project)) listing.unopened.push(project);
      else if (project) listing.projects.push(project);
      if (fromSpare) listing.fromSpare.push(id);
    }
    knowsEveryProject = true;
    return listing;
  }

  const save = (project: Project) => fileOf(project.id).save(project);

  return { list, save, markDeleted, unmarkDeleted };
}
