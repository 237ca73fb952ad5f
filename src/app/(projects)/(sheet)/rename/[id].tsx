import { RenameProjectSheet } from '@/components/projects/RenameProjectSheet';
import { RouteProject } from '@/components/projects/RouteProject';
import { findProject } from '@/store/projects';

export default function RenameProjectRoute() {
  return <RouteProject find={findProject} sheet={RenameProjectSheet} />;
}
