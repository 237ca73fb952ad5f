import { ANGLE, SPEED, type Motor } from '@/lib/project/model';
import { clamp, fitToRange } from '@/lib/range';
import type { TileSize } from './tileGrid';

/** A track this short cannot tell single speeds apart, and in fives 0 is easy to find. */
const SPEED_STEP = 5;
/** This near the pivot, a slip of the finger would be half a turn. */
const PIVOT_REACH = 10;
const LARGEST_WHEEL = 40;
/** A line of text at a tile's top or foot. A compact tile's arc reaches up between its words. */
const TEXT_ROOM = 24;

export interface Point {
  x: number;
  y: number;
}

/** Where a knob runs on its tile: on an arc over `centre` for a servo, or a line through it. */
export interface KnobTrack {
  centre: Point;
  radius: number;
  knobRadius: number;
  /** A DC motor's, over the middle of its line. */
  wheel: Point & { radius: number };
}

export function knobTrack({ width, height, compact, panelScale }: TileSize): KnobTrack {
  const knobRadius = compact ? 11 : 13;
  const top = (compact ? 14 : TEXT_ROOM) * panelScale;
  const centre = { x: width / 2, y: height - knobRadius - (compact ? 20 : TEXT_ROOM) * panelScale };
  const radius = Math.floor(Math.min(centre.x - 8, centre.y - top) - knobRadius);
  // Under the first line of text, where it cannot hide a minus sign.
  const [head, foot] = [TEXT_ROOM * panelScale, centre.y - knobRadius - 2];
  const wheelRadius = Math.min(Math.floor((foot - head) / 2), LARGEST_WHEEL);
  const wheel = { x: centre.x, y: (head + foot) / 2, radius: wheelRadius };
  return { centre, radius, knobRadius, wheel };
}

/** 0° points left and 180° right, as on a slider. */
export function knobPoint({ centre, radius }: KnobTrack, motor: Motor, value: number): Point {
  if (motor.type === 'dc') return { x: centre.x + (radius * value) / SPEED.max, y: centre.y };
  const radians = (value * Math.PI) / ANGLE.max;
  return { x: centre.x - radius * Math.cos(radians), y: centre.y - radius * Math.sin(radians) };
}

/** The value of a knob that has been pulled to `point` from `before`. An angle is unrounded. */
export function valueAtPoint(track: KnobTrack, motor: Motor, point: Point, before: number): number {
  const [right, up] = [point.x - track.centre.x, track.centre.y - point.y];
  if (motor.type === 'dc') {
    return fitToRange((right / track.radius) * SPEED.max, { ...SPEED, step: SPEED_STEP });
  }
  let angle = (Math.atan2(up, -right) * ANGLE.max) / Math.PI;
  // Under the pivot the knob stays at the end where it left the arc, or the arm would swing across.
  if (up < 0) angle = before < (motor.minAngle + motor.maxAngle) / 2 ? ANGLE.min : ANGLE.max;
  return Math.hypot(right, up) < PIVOT_REACH
    ? before
    : clamp(angle, motor.minAngle, motor.maxAngle);
}
