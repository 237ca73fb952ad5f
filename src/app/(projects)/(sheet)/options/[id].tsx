import { ProjectOptionsSheet } from '@/components/projects/ProjectOptionsSheet';
import { RouteProject } from '@/components/projects/RouteProject';

export default function ProjectOptionsRoute() {
  return <RouteProject sheet={ProjectOptionsSheet} />;
}
