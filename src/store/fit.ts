import { create } from 'zustand';
import { useEditorStore } from './editor';

/** Whether the strip shows the whole timeline. Each project opens on its cards. */
export const useFit = create(() => false);

export const toggleFit = () => useFit.setState((fit) => !fit);

useEditorStore.subscribe(({ projectId }, before) => {
  if (projectId !== before.projectId) useFit.setState(false);
});
