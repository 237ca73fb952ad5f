import { RangeOptionsSheet } from '@/components/ranges/RangeOptionsSheet';
import { RouteRange } from '@/components/ranges/RouteRange';

export default function RangeOptionsRoute() {
  return <RouteRange sheet={RangeOptionsSheet} />;
}
