import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Project } from '@/lib/project/model';
import { createProject, duplicateProject } from '@/lib/project/projectEdits';
import type { UnopenedProject } from '@/lib/storage/storage';
import { storage } from './storage';

interface ProjectsState {
  /** Newest first. */
  projects: readonly Project[];
  unopened: readonly UnopenedProject[];
  unlisted: boolean;
}

export const useProjectsStore = create<ProjectsState>(() => ({
  projects: [],
  unopened: [],
  unlisted: false,
}));

export function findProject({ projects }: ProjectsState, id: string | null): Project | undefined {
  return projects.find((project) => project.id === id);
}

export function listProjects({ projects, unopened, unlisted }: ProjectsState) {
  const newestFirst = [...projects].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  useProjectsStore.setState({ projects: newestFirst, unopened, unlisted });
}

/** Stores a new or edited project, as edited just now. */
export function putProject(edited: Project) {
  const project = { ...edited, updatedAt: now() };
  useProjectsStore.setState({ projects: [project, ...othersThan(project.id)] });
  storage.saveProject(project);
}

export function addProject(name: string): string {
  const project = createProject(randomUUID(), name, now());
  putProject(project);
  return project.id;
}

export function copyProject(project: Project, suffix: string) {
  putProject(duplicateProject(project, suffix, randomUUID, now()));
}

export function deleteProject(id: string) {
  useProjectsStore.setState({ projects: othersThan(id) });
  storage.deleteProject(id);
}

function othersThan(id: string) {
  return useProjectsStore.getState().projects.filter((project) => project.id !== id);
}

function now() {
  return new Date().toISOString();
}
