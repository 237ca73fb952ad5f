import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { StaleSheet } from '@/components/routing/StaleSheet';
import type { Project } from '@/lib/project/model';
import { findProject, useProjectsStore } from '@/store/projects';

/** Draws a sheet for the project that the route names. */
export function RouteProject({ sheet: Sheet }: { sheet: ComponentType<{ project: Project }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useProjectsStore((state) => findProject(state, id));
  return project ? <Sheet project={project} /> : <StaleSheet />;
}
