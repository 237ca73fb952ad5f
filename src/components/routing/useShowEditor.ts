import { useNavigation } from 'expo-router';
import { openProject } from '@/store/editor';

interface Screens {
  isFocused(): boolean;
  navigate(screen: 'project/[projectId]', params: { projectId: string }): void;
}

/** The way from the list into the editor. The project opens first, so that one render shows it. */
export function useShowEditor() {
  // Given an address, the router would work out all of the app's routes again to read it.
  const screens = useNavigation<Screens>();
  return (projectId: string) => {
    // Another finger may have left the list a moment ago.
    if (!screens.isFocused()) return;
    openProject(projectId);
    screens.navigate('project/[projectId]', { projectId });
  };
}
