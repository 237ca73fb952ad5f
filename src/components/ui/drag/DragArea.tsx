import { View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { fingerDown, fingerUp } from '../buttons/finger';
import { isStrayTap } from '../buttons/strayTap';
import { adjustableProps } from './adjustable';
import { SLOP, type DragAreaProps, type DragHandling, type Finger } from './drag';

const SLOWEST_TAP_MS = 10_000;

/** Follows a finger that drags. */
export function DragArea({ testID, adjustable, style, children, ...handling }: DragAreaProps) {
  const { onWidth } = handling;
  return (
    <GestureDetector gesture={gestureFor(handling)}>
      <View
        collapsable={false}
        testID={testID}
        {...(adjustable && adjustableProps(adjustable))}
        style={style}
        onLayout={onWidth && (({ nativeEvent }) => onWidth(nativeEvent.layout.width))}
        onTouchStart={(touch) => noteTouch(handling.name, touch)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** Known from the touch itself, since a gesture's events carry no time. */
let stray = false;

// Read through a function: the worklets plugin copies a variable into a gesture's callback.
const isTouchStray = () => stray;

function noteTouch(name: string, touch: GestureResponderEvent) {
  stray = isStrayTap(name, touch);
}

function gestureFor({ name, scrollsPast, onGrab, onMove, onRelease }: DragHandling) {
  function grab(finger: Finger) {
    fingerDown();
    onGrab(finger);
  }
  function release({ state }: { state: State }) {
    fingerUp(name);
    // On iOS a pan that never moved ends as failed, though its finger lifted like any other.
    onRelease(state !== State.CANCELLED && !isTouchStray());
  }

  const pan = Gesture.Pan().withTestId(name).runOnJS(true).onUpdate(onMove);
  if (!scrollsPast) return pan.minDistance(0).onBegin(grab).onFinalize(release);

  const tap = Gesture.Tap()
    .withTestId(`${name}-tap`)
    .runOnJS(true)
    .maxDistance(SLOP)
    .maxDuration(SLOWEST_TAP_MS)
    .onStart((finger) => {
      if (isTouchStray()) return;
      grab(finger);
      release(finger);
    });
  pan
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onStart(grab)
    .onEnd(release);
  return Gesture.Race(pan, tap);
}
