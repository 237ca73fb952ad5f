import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SLOP, type DragAreaProps, type DragHandling } from './drag';

const SLOWEST_TAP_MS = 10_000;

/** Follows a finger that drags sideways. */
export function DragArea({ children, ...handling }: DragAreaProps) {
  return (
    <GestureDetector gesture={gestureFor(handling)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

function gestureFor({ name, scrollsPast, onGrab, onMove, onRelease }: DragHandling) {
  const release = (_finger: unknown, completed: boolean) => onRelease(completed);
  const pan = Gesture.Pan().withTestId(name).runOnJS(true).onUpdate(onMove);
  if (!scrollsPast) return pan.minDistance(0).onBegin(onGrab).onFinalize(release);
  return Gesture.Race(
    pan
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onStart(onGrab)
      .onEnd(release),
    Gesture.Tap()
      .withTestId(`${name}-tap`)
      .runOnJS(true)
      .maxDistance(SLOP)
      .maxDuration(SLOWEST_TAP_MS)
      .onStart(onGrab)
      .onEnd(release),
  );
}
