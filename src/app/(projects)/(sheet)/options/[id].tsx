import { ProjectOptionsSheet } from '@/components/projects/ProjectOptionsSheet';
import { RouteProject } from '@/components/projects/RouteProject';
import { findListed } from '@/store/projects';

export default function ProjectOptionsRoute() {
  return <RouteProject find={findListed} sheet={ProjectOptionsSheet} />;
}
