import type { Motor } from '@/lib/project/model';
import { valueAfter, type Timeline } from './timeline';

export interface MotorSummary {
  motor: Motor;
  value: number;
  changed: boolean;
}

/** Every motor's value in frame `index`, those that the frame changes first. */
export function summariseFrame(timeline: Timeline, index: number): MotorSummary[] {
  const summaries = timeline.motors.map((motor) => {
    const value = valueAfter(timeline, motor, index);
    return { motor, value, changed: value !== valueAfter(timeline, motor, index - 1) };
  });
  return [
    ...summaries.filter((each) => each.changed),
    ...summaries.filter((each) => !each.changed),
  ];
}

export function movesAnything(timeline: Timeline): boolean {
  return timeline.frames.some((_, index) => summariseFrame(timeline, index)[0]?.changed);
}
