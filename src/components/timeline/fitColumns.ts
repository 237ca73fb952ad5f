import { range } from 'es-toolkit';
import { storedAt, valueAfter } from '@/lib/motion/timeline';
import type { Motor } from '@/lib/project/model';
import { boundsOf, boundsOfRange, spanAt, type Bounds, type StripLayout } from './stripLayout';

/** Frames narrower than this cannot be told apart, and are drawn together. */
const GRAIN = 6;
/** Frames too thin for a number each get one this many digits apart. */
const SPARSE_NUMBERS = 9;

export interface CurvePoint {
  x: number;
  value: number;
}

/** Neighbouring places that Fit draws as one. */
export interface Column extends Bounds {
  first: number;
  last: number;
}

/** However many frames there are, the width bounds the number of columns. */
export function columnsOf(layout: StripLayout): Column[] {
  const columns = [];
  for (let first = 0; first < layout.timeline.frames.length;) {
    const last = Math.max(first, spanAt(layout, boundsOf(layout, first).left + GRAIN) - 1);
    columns.push({ first, last, ...boundsOf(layout, first, last) });
    first = last + 1;
  }
  return columns;
}

/** A motor's whole curve. A column of several frames keeps their lowest and highest values. */
export function fitCurve({ timeline }: StripLayout, columns: Column[], motor: Motor): CurvePoint[] {
  const curve = [{ x: 0, value: valueAfter(timeline, motor, -1) }];
  for (const { first, last, left, width } of columns) {
    const value = valueAfter(timeline, motor, last);
    let [low, high] = [value, value];
    for (let place = first; place < last; place++) {
      const passed = valueAfter(timeline, motor, place);
      low = Math.min(low, passed);
      high = Math.max(high, passed);
    }
    if (motor.type === 'dc') curve.push({ x: left, value: valueAfter(timeline, motor, first) });
    if (low < high)
      curve.push({ x: left + width / 3, value: low }, { x: left + (2 * width) / 3, value: high });
    curve.push({ x: left + width, value });
  }
  return curve;
}

/** Where frames and passes begin, as far as they can be told apart. */
export function dividers(layout: StripLayout, columns: Column[]): number[] {
  const frames = columns.filter(({ width }) => width > GRAIN).map(({ left }) => left);
  const passes = layout.timeline.groups.flatMap((group) => {
    const { left, width } = boundsOfRange(layout, group);
    const each = width / group.times;
    return each > GRAIN ? range(group.times).map((done) => left + done * each) : [];
  });
  return [...frames, ...passes].filter((x) => x > 0);
}

/** The number of each frame with room for it, and enough of the others to find one's way by. */
export function frameNumbers(layout: StripLayout, columns: Column[], digitWidth: number) {
  const numbers: { left: number; right: number; number: number }[] = [];
  for (const { first, left, width } of columns) {
    const { index, pass } = storedAt(layout.timeline, first);
    const right = left + (String(index + 1).length + 0.5) * digitWidth;
    const before = numbers.at(-1) ?? { left: -Infinity, right: 0 };
    const overdue = pass === 1 && left - before.left >= SPARSE_NUMBERS * digitWidth;
    if (left >= before.right && right <= (overdue ? layout.width : left + width)) {
      numbers.push({ left, right, number: index + 1 });
    }
  }
  return numbers;
}
