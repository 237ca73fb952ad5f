import { round } from 'es-toolkit';
import type { Shape } from '@/components/ui/drawing/shape';
import { ANGLE, SPEED, type Motor } from '@/lib/project/model';
import { PORT_COLORS } from '@/theme/colors';
import type { CurvePoint } from './fitColumns';
import type { StripSize } from './stripSize';

/** The curve's ends drop to its base outside the picture, so that one path is both line and tint. */
const OUTSIDE = 3;

/** A servo's angle stands on the foot of its lane. A DC motor's speed grows from the middle. */
export function laneShape(size: StripSize, motor: Motor, lane: number, curve: CurvePoint[]): Shape {
  const { min, max } = motor.type === 'servo' ? ANGLE : SPEED;
  const margin = Math.min(size.laneHeight / 10, 6);
  const foot = size.headerHeight + (lane + 1) * size.laneHeight - margin;
  const yOf = (value: number) =>
    round(foot - ((value - min) * (size.laneHeight - 2 * margin)) / (max - min), 1);

  const line = curve.map(({ x, value }) => `L${round(x, 1)} ${yOf(value)}`).join('');
  const start = `M${-OUTSIDE} ${yOf(0)}V${yOf(curve[0]?.value ?? 0)}`;
  const color = PORT_COLORS[motor.port];
  return {
    d: `${start}${line}h${OUTSIDE}V${yOf(0)}`,
    stroke: color,
    strokeWidth: 2,
    fill: color,
    fillOpacity: motor.type === 'servo' ? 0.13 : 0.35,
  };
}
