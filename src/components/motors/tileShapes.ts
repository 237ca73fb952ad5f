import { circle, roundedBox, type Shape } from '@/components/ui/drawing/shape';
import { ANGLE, type Motor } from '@/lib/project/model';
import { PORT_COLORS, type Colors } from '@/theme/colors';
import { radius as corners } from '@/theme/metrics';
import { knobPoint, type KnobTrack } from './knobTrack';
import type { TileSize } from './tileGrid';

const LARGEST_WHEEL = 40;

/** A DC motor's wheel stands over the middle of its track. */
export function wheelOver({ centre, knobRadius, top }: KnobTrack) {
  const foot = centre.y - knobRadius - 4;
  return {
    x: centre.x,
    y: (top + foot) / 2,
    radius: Math.min(Math.floor((foot - top) / 2), LARGEST_WHEEL),
  };
}

/** The parts of a tile's picture that stand still. A servo's arc is coloured between its limits. */
export function tileShapes(
  track: KnobTrack,
  { width, height }: TileSize,
  motor: Motor,
  colors: Colors,
): Shape[] {
  const { centre, radius, knobRadius } = track;
  const strokeWidth = knobRadius / 2;
  const usable = { stroke: PORT_COLORS[motor.port], strokeOpacity: 0.4, strokeWidth };
  const outline = roundedBox(0.5, 0.5, width - 1, height - 1, corners.md);
  const tile = { d: outline, fill: colors.card, stroke: colors.border };

  if (motor.type === 'dc') {
    const wheel = wheelOver(track);
    return [
      tile,
      { d: `M${centre.x - radius} ${centre.y}h${2 * radius}`, ...usable },
      { d: `M${centre.x} ${centre.y - 7}v14`, stroke: colors.outline, strokeWidth: 2 },
      {
        d: circle(wheel.x, wheel.y, wheel.radius),
        stroke: colors.metal,
        strokeWidth: 2 + wheel.radius / 6,
      },
    ];
  }
  const arc = (from: number, to: number) => {
    const [start, end] = [knobPoint(track, motor, from), knobPoint(track, motor, to)];
    return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
  };
  return [
    tile,
    { d: arc(ANGLE.min, ANGLE.max), stroke: colors.divider, strokeWidth: 2 },
    { d: arc(motor.minAngle, motor.maxAngle), ...usable },
  ];
}
