import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 450;
const SAME_SPOT = 24;

let last = { control: '', x: 0, y: 0, atMs: -Infinity };

/**
 * Children tap twice. If the first tap opened or closed something, the second lands on a control
 * that they have not even seen, such as the button that confirms a deletion.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader presses from nowhere.
  if (!event || !x || !y) return false;
  const stray =
    control !== last.control &&
    event.timeStamp - last.atMs < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  // A run of hasty taps stays stray for as long as it goes on.
  last = { ...(stray ? last : { control, x, y }), atMs: event.timeStamp };
  return stray;
}
