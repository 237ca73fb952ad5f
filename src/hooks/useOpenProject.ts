import type { Project } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';

export function useOpenProject(): Project {
  return useEditorStore((state) => state.project);
}
