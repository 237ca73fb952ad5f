import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { StaleSheet } from '@/components/routing/StaleSheet';
import { useOpenProject } from '@/hooks/useOpenProject';
import { indexOfFrame } from '@/lib/project/frameEdits';
import type { Frame, Project } from '@/lib/project/model';

export interface FrameSheetProps {
  project: Project;
  frame: Frame;
  index: number;
}

/** Draws a sheet for the frame that the route names. */
export function RouteFrame({ sheet: Sheet }: { sheet: ComponentType<FrameSheetProps> }) {
  const project = useOpenProject();
  const { frameId } = useLocalSearchParams<{ frameId: string }>();
  const index = indexOfFrame(project, frameId);
  const frame = project.frames[index];
  if (!frame) return <StaleSheet />;
  return <Sheet key={frame.id} project={project} frame={frame} index={index} />;
}
