import { create } from 'zustand';
import { useEditorStore } from './editor';

/** Whether the strip shows the whole timeline. Each project opens on its cards. */
export const useFit = create(() => false);

export const toggleFit = () => useFit.setState((fit) => !fit);

useEditorStore.subscribe(({ projectId, project }, before) => {
  if (projectId !== before.projectId || project.frames.length === 0) useFit.setState(false);
});
