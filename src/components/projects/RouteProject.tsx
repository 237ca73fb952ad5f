import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { StaleSheet } from '@/components/routing/StaleSheet';
import type { ProjectListing } from '@/lib/storage/projectFolder';
import { useProjectsStore } from '@/store/projects';

interface Props<Found> {
  find: (listing: ProjectListing, id: string) => Found | undefined;
  sheet: ComponentType<{ project: Found }>;
}

/** Draws a sheet for the project that the route names. */
export function RouteProject<Found>({ find, sheet: Sheet }: Props<Found>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useProjectsStore((state) => find(state, id));
  return project ? <Sheet project={project} /> : <StaleSheet />;
}
