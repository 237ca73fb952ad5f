import { DeleteProjectSheet } from '@/components/projects/DeleteProjectSheet';
import { RouteProject } from '@/components/projects/RouteProject';

export default function DeleteProjectRoute() {
  return <RouteProject sheet={DeleteProjectSheet} />;
}
