import { RepeatSheet } from '@/components/ranges/RepeatSheet';
import { RouteRange } from '@/components/ranges/RouteRange';

export default function RepeatRoute() {
  return <RouteRange sheet={RepeatSheet} />;
}
