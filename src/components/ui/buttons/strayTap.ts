import { DOUBLE_TAP_MS } from '@/lib/doubleTap';

const SAME_SPOT = 24;

export interface Tap {
  nativeEvent?: { pageX?: number; pageY?: number };
  timeStamp: number;
}

let last = { control: '', x: 0, y: 0, atMs: -Infinity };

/** Whether this tap follows another at once, on the same spot. */
export function isSecondTap(tap?: Tap): boolean {
  const { pageX: x, pageY: y } = tap?.nativeEvent ?? {};
  // A key or a screen reader presses from nowhere.
  if (!tap || !x || !y) return false;
  return (
    tap.timeStamp - last.atMs < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT
  );
}

/**
 * Children tap twice. If the first tap opened or closed something, the second lands on a control
 * that they have not even seen, such as a slider or the button that confirms a deletion.
 */
export function isStrayTap(control: string, tap?: Tap): boolean {
  const { pageX: x, pageY: y } = tap?.nativeEvent ?? {};
  if (!tap || !x || !y) return false;
  const stray = control !== last.control && isSecondTap(tap);
  // A run of hasty taps stays stray for as long as it goes on.
  last = { ...(stray ? last : { control, x, y }), atMs: tap.timeStamp };
  return stray;
}
