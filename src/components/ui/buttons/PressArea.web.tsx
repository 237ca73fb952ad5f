import type { KeyboardEvent, MouseEvent, PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressAreaProps } from './pressProps';

/** The latest press of a finger or the mouse. */
const pointer = { downAtMs: 0, upAtMs: 0, isMouse: false };
/** A click that comes later than this after a lift is a key's or a screen reader's. */
const OWN_CLICK_MS = 100;

/** The browser's own clicks, since the editor has fifty of these and a Pressable is slow to set up. */
export function PressArea(props: PressAreaProps) {
  const { disabled, longestTapMs, onPress, onPressIn, onPressOut, style, ...view } = props;
  return (
    <View
      {...view}
      {...listenersFor(props)}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[!disabled && styles.enabled, style]}
    />
  );
}

function listenersFor(props: PressAreaProps): object {
  const { role, disabled, longestTapMs, onPress, onPressIn, onPressOut } = props;
  if (disabled) return { onPointerLeave: onPressOut };
  return {
    onPointerDown({ button, timeStamp, pointerType }: PointerEvent) {
      pointer.downAtMs = timeStamp;
      pointer.isMouse = pointerType === 'mouse';
      if (button === 0) onPressIn();
    },
    onPointerUp({ timeStamp }: PointerEvent) {
      pointer.upAtMs = timeStamp;
      onPressOut();
    },
    // Also comes when a scroll takes the finger.
    onPointerLeave: onPressOut,
    onClick(click: MouseEvent) {
      const { downAtMs, upAtMs } = pointer;
      const heldMs = click.timeStamp - upAtMs < OWN_CLICK_MS ? upAtMs - downAtMs : 0;
      if (heldMs < (longestTapMs ?? Infinity)) onPress(click);
    },
    onContextMenu(menu: MouseEvent) {
      if (longestTapMs && !pointer.isMouse) menu.preventDefault();
    },
    // A browser turns these keys into a click only on a button.
    onKeyDown(event: KeyboardEvent) {
      if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', ...{ touchAction: 'manipulation' } },
});
