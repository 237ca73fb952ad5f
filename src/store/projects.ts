import { orderBy } from 'es-toolkit';
import { create } from 'zustand';
import { distinctNames } from '@/lib/project/distinctNames';
import type { Project } from '@/lib/project/model';
import { createProject, duplicateProject } from '@/lib/project/projectEdits';
import {
  emptyListing,
  isUnopened,
  type ProjectListing,
  type StoredProject,
} from '@/lib/storage/projectFolder';
import { newId } from './newId';
import { storage } from './storage';

/** The projects and the bin are each newest first. */
export const useProjectsStore = create<ProjectListing>(emptyListing);

export function findProject({ projects }: ProjectListing, id: string | null): Project | undefined {
  return projects.find((project) => project.id === id);
}

/** Finds anything that has a card on the list, whether it opens or not. */
export function findListed(listing: ProjectListing, id: string): StoredProject | undefined {
  return findProject(listing, id) ?? listing.unopened.find((project) => project.id === id);
}

export function listProjects({ projects, unopened, binned, fromSpare, unlisted }: ProjectListing) {
  useProjectsStore.setState({
    projects: orderBy(projects, [({ updatedAt }) => Date.parse(updatedAt)], ['desc']),
    binned: orderBy(binned, ['deletedAt'], ['desc']),
    unopened,
    fromSpare,
    unlisted,
  });
}

/** Stores a new or edited project, as edited just now. */
export function putProject(edited: Project) {
  putFirst([{ ...edited, updatedAt: now() }]);
}

export function addProject(name: string): string {
  const project = createProject(newId(), name, now());
  putFirst([project]);
  return project.id;
}

/** Each copy has fresh ids and a name of its own, so it never replaces a project. */
export function addCopies(originals: readonly Project[]) {
  const nameFor = distinctNames(useProjectsStore.getState().projects.map(({ name }) => name));
  const nowMs = Date.now();
  putFirst(
    // A millisecond apart, so that they keep their order after a restart.
    originals.map((each, index) =>
      duplicateProject(each, nameFor(each.name), newId, new Date(nowMs - index).toISOString()),
    ),
  );
  void storage.flush();
}

export function deleteProject(id: string) {
  const project = findListed(useProjectsStore.getState(), id);
  if (!project) return;
  useProjectsStore.setState(({ projects, unopened, binned }) => ({
    projects: projects.filter((each) => each !== project),
    unopened: unopened.filter((each) => each !== project),
    binned: [{ project, deletedAt: now() }, ...binned],
  }));
  storage.deleteProject(id);
}

/** The project comes back first in the list, where it is easily found. */
export function restoreProject(project: StoredProject) {
  const { binned, unopened } = useProjectsStore.getState();
  const others = binned.filter((each) => each.project !== project);
  if (others.length === binned.length) return;
  useProjectsStore.setState({ binned: others });
  storage.restoreProject(project.id);
  if (isUnopened(project)) useProjectsStore.setState({ unopened: [project, ...unopened] });
  else putProject(project);
}

export function dismissSpareMessage(id: string) {
  useProjectsStore.setState(({ fromSpare }) => ({
    fromSpare: fromSpare.filter((each) => each !== id),
  }));
}

function putFirst(first: readonly Project[]) {
  const ids = new Set(first.map(({ id }) => id));
  useProjectsStore.setState(({ projects }) => ({
    projects: [...first, ...projects.filter(({ id }) => !ids.has(id))],
  }));
  first.forEach(storage.saveProject);
}

function now() {
  return new Date().toISOString();
}
