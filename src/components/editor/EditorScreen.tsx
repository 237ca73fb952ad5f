import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { NotFoundScreen } from '@/components/routing/NotFoundScreen';
import { SheetHost } from '@/components/routing/SheetHost';
import { leaveProject, openProject, useEditorStore } from '@/store/editor';
import { findProject, useProjectsStore } from '@/store/projects';
import { Editor } from './Editor';

/** Opens the route's project for as long as the screen is on the stack. */
export function EditorScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const focused = useIsFocused();
  const exists = useProjectsStore((state) => Boolean(findProject(state, projectId)));
  const open = useEditorStore((state) => state.projectId === projectId);

  useLayoutEffect(() => {
    if (focused && !open) openProject(projectId);
  }, [focused, open, projectId]);
  useLayoutEffect(() => leaveProject, [projectId]);

  if (!exists) return <NotFoundScreen />;
  if (!open) return null;
  return (
    <SheetHost>
      <Editor />
    </SheetHost>
  );
}
