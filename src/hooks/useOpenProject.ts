import type { Project } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';
import { findProject, useProjectsStore } from '@/store/projects';

/** For the editor and its sheets, which are drawn only while a project is open. */
export function useOpenProject(): Project {
  const projectId = useEditorStore((state) => state.projectId);
  const project = useProjectsStore((state) => findProject(state, projectId));
  if (!project) throw new Error('No project is open.');
  return project;
}
