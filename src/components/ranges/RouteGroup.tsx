import { useLocalSearchParams } from 'expo-router';
import { StaleSheet } from '@/components/routing/StaleSheet';
import { useOpenProject } from '@/hooks/useOpenProject';
import { GroupSheet } from './GroupSheet';

/** Draws the sheet for the group that the route names. */
export function RouteGroup() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useOpenProject().groups.find(({ id }) => id === groupId);
  return group ? <GroupSheet key={group.id} group={group} /> : <StaleSheet />;
}
