import { memoize } from 'es-toolkit';
import { findTooFast } from '@/lib/motion/servoSpeed';
import { placeOf } from '@/lib/motion/timeline';
import type { Frame, Motor } from '@/lib/project/model';
import { shownValueAfter } from '@/store/shownValues';
import { boundsOf, type Bounds, type StripLayout } from './stripLayout';

/** All that a card shows. An edit elsewhere leaves it equal, and so renders no card. */
export interface CardFacts extends Bounds {
  index: number;
  frame: Frame;
  lanes: { motor: Motor; from: number; to: number }[];
  tooFast: boolean;
}

/** Gives a card's facts, and works them out again only where a held knob has `posed` a frame. */
export function createCardReader(layout: StripLayout, loop: boolean) {
  const { timeline } = layout;

  function read(index: number, posed?: Frame): CardFacts | undefined {
    const frame = timeline.storedFrames[index];
    const place = placeOf(timeline, index);
    const lanes = timeline.motors.map((motor) => ({
      motor,
      from: shownValueAfter(timeline, posed, motor, place - 1),
      to: shownValueAfter(timeline, posed, motor, place),
    }));
    const tooFast = findTooFast(timeline, index, loop) !== null;
    return frame && { ...boundsOf(layout, index), index, frame, lanes, tooFast };
  }
  const atRest = memoize((index: number) => read(index));

  return (index: number, posed: Frame | undefined) => {
    const isPosed = (at: number) => timeline.storedFrames[at]?.id === posed?.id;
    return posed && (isPosed(index) || isPosed(index - 1)) ? read(index, posed) : atRest(index);
  };
}
