let shiftHeld = false;

for (const type of ['pointerdown', 'keydown'] as const) {
  addEventListener(type, (event) => (shiftHeld = event.shiftKey), { capture: true });
}

/** Whether Shift was held for the click or key that is being handled. */
export const isShiftClick = () => shiftHeld;
