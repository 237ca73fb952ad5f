import { DeleteProjectSheet } from '@/components/projects/DeleteProjectSheet';
import { RouteProject } from '@/components/projects/RouteProject';
import { findListed } from '@/store/projects';

export default function DeleteProjectRoute() {
  return <RouteProject find={findListed} sheet={DeleteProjectSheet} />;
}
