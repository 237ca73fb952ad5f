export interface Range {
  min: number;
  max: number;
  step: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The legal value nearest to `value`. */
export function fitToRange(value: number, { min, max, step }: Range): number {
  // Adding zero turns -0 into 0.
  return clamp(Math.round(value / step) * step, min, max) + 0;
}
