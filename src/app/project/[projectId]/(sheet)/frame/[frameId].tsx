import { FrameSheet } from '@/components/frames/FrameSheet';
import { RouteFrame } from '@/components/frames/RouteFrame';

export default function FrameRoute() {
  return <RouteFrame sheet={FrameSheet} />;
}
