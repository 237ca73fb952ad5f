import { findTooFast } from '@/lib/motion/servoSpeed';
import { placeOf, type Timeline } from '@/lib/motion/timeline';
import type { Frame, Motor } from '@/lib/project/model';
import { shownValueAfter } from '@/store/shownValues';
import type { Bounds } from './stripLayout';

/** All that a card shows. An edit elsewhere leaves it equal, and so renders no card. */
export interface CardFacts extends Bounds {
  index: number;
  frame: Frame;
  lanes: { motor: Motor; from: number; to: number }[];
  tooFast: boolean;
}

export interface CardSource {
  timeline: Timeline;
  loop: boolean;
  /** The frame as a knob that is being turned has it. */
  posed: Frame | undefined;
}

export function cardFacts(source: CardSource, frame: Frame, index: number, at: Bounds): CardFacts {
  const { timeline, loop, posed } = source;
  const place = placeOf(timeline, index);
  const lanes = timeline.motors.map((motor) => ({
    motor,
    from: shownValueAfter(timeline, posed, motor, place - 1),
    to: shownValueAfter(timeline, posed, motor, place),
  }));
  return { ...at, index, frame, lanes, tooFast: findTooFast(timeline, index, loop) !== null };
}
