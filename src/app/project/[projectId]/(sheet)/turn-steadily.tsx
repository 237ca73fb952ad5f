import { RouteRange } from '@/components/ranges/RouteRange';
import { TurnSteadilySheet } from '@/components/ranges/TurnSteadilySheet';

export default function TurnSteadilyRoute() {
  return <RouteRange sheet={TurnSteadilySheet} />;
}
