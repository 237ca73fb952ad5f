import { FrameOptionsSheet } from '@/components/frames/FrameOptionsSheet';
import { RouteFrame } from '@/components/frames/RouteFrame';

export default function FrameOptionsRoute() {
  return <RouteFrame sheet={FrameOptionsSheet} />;
}
