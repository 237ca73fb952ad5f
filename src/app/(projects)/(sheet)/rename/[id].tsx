import { RenameProjectSheet } from '@/components/projects/RenameProjectSheet';
import { RouteProject } from '@/components/projects/RouteProject';

export default function RenameProjectRoute() {
  return <RouteProject sheet={RenameProjectSheet} />;
}
