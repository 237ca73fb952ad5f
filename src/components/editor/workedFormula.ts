import { maxBy } from 'es-toolkit';
import { placeAt, startOf, valueAfter, valueAt, type Timeline } from '@/lib/motion/timeline';
import { servosOf } from '@/lib/project/model';

/** The servo formula with its numbers filled in, for the servo that turns furthest in that frame. */
export function workedFormula(timeline: Timeline, timeMs: number): string | null {
  const place = placeAt(timeline, timeMs);
  const frame = timeline.frames[place];
  const turns = servosOf(timeline.motors).map((servo) => ({
    servo,
    from: valueAfter(timeline, servo, place - 1),
    to: valueAfter(timeline, servo, place),
  }));
  const turn = maxBy(turns, ({ from, to }) => Math.abs(to - from));
  if (!frame || !turn || turn.from === turn.to) return null;

  const { servo, from, to } = turn;
  const seconds = (timeMs - startOf(timeline, place)) / 1000;
  const angle = valueAt(timeline, servo, timeMs);
  const sum = `${from} + (${to} − ${from}) × ${seconds} ÷ ${frame.durationMs / 1000}`;
  return `${servo.label}: ${sum} ${Number.isInteger(angle) ? '=' : '≈'} ${Math.round(angle)}°`;
}
