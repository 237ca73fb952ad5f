import type { MouseEvent, PointerEvent } from 'react';
import { cssClass, likeView } from '../layout/cssClass.web';
import type { PressAreaProps } from './pressProps';

/** A click that comes later than this after a lift is a key's or a screen reader's. */
const OWN_CLICK_MS = 100;
const ENABLED = cssClass({ cursor: 'pointer', touchAction: 'manipulation' });

/** Each button's latest press by a finger or the mouse. */
const presses = new WeakMap<Element, { byMouse: boolean; downAtMs: number; upAtMs?: number }>();

/** The browser's own button, since the editor has fifty and a Pressable is slow to set up. */
export function PressArea(props: PressAreaProps) {
  const { testID, longestTapMs, onPress, onPressIn, onPressOut, style, pressedStyle, ...button } =
    props;

  function land({ currentTarget, button, pointerType, timeStamp }: PointerEvent) {
    if (button !== 0 || props.disabled) return;
    presses.set(currentTarget, { byMouse: pointerType === 'mouse', downAtMs: timeStamp });
    // This spares a render. If the style changes under the finger, the look ends early.
    currentTarget.classList.add(cssClass(pressedStyle));
    onPressIn();
  }
  function lift({ currentTarget, timeStamp }: PointerEvent) {
    const press = presses.get(currentTarget);
    if (!press || press.upAtMs) return;
    press.upAtMs = timeStamp;
    // The look waits for the click, or the browser would draw a frame before sending that.
    setTimeout(endPressedLook, OWN_CLICK_MS, currentTarget);
    onPressOut();
  }
  function endPressedLook(element: Element) {
    if (presses.get(element)?.upAtMs) element.classList.remove(cssClass(pressedStyle));
  }
  function click(event: MouseEvent) {
    endPressedLook(event.currentTarget);
    const { downAtMs = 0, upAtMs = 0 } = presses.get(event.currentTarget) ?? {};
    const heldMs = event.timeStamp - upAtMs < OWN_CLICK_MS ? upAtMs - downAtMs : 0;
    if (heldMs < (longestTapMs ?? Infinity)) onPress(event);
  }
  function keepHold(menu: MouseEvent) {
    if (longestTapMs && presses.get(menu.currentTarget)?.byMouse === false) menu.preventDefault();
  }

  return (
    <button
      {...button}
      {...likeView(style, props.disabled ? '' : ENABLED)}
      data-testid={testID}
      // Safari's Tab key passes over a button without it.
      tabIndex={0}
      onPointerDown={land}
      onPointerUp={lift}
      // Also comes when a scroll takes the finger.
      onPointerLeave={lift}
      onClick={click}
      onContextMenu={keepHold}
    />
  );
}
