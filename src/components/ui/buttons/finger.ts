import { useEffect, useState } from 'react';

/** Taps on one control that follow this closely are a run, and another is to be expected. */
const RUN_GAP_MS = 1000;
/** A control that goes from under a finger never hears it lift. */
const LONGEST_TOUCH_MS = 15_000;
const LOOK_EVERY_MS = 100;

let downAtMs = -Infinity;
let lift = { control: '', atMs: -Infinity, inRun: false };

export function fingerDown() {
  downAtMs = performance.now();
}

/** May be told twice: on a phone a press comes well before the pressed look ends. */
export function fingerUp(control: string) {
  if (downAtMs === -Infinity) return;
  const atMs = performance.now();
  downAtMs = -Infinity;
  lift = { control, atMs, inRun: control === lift.control && atMs - lift.atMs < RUN_GAP_MS };
}

function isFingerBusy() {
  const nowMs = performance.now();
  return nowMs - downAtMs < LONGEST_TOUCH_MS || (lift.inRun && nowMs - lift.atMs < RUN_GAP_MS);
}

/** Follows `value`, but waits while a finger is on a control or keeps tapping one. */
export function useStillUnderFinger(value: number): number {
  const [still, setStill] = useState(value);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function catchUp() {
      if (isFingerBusy()) timer = setTimeout(catchUp, LOOK_EVERY_MS);
      else setStill(value);
    }
    catchUp();
    return () => clearTimeout(timer);
  }, [value]);
  return still;
}
