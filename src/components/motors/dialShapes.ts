import { partition } from 'es-toolkit';
import { circle, type Shape } from '@/components/ui/drawing/shape';
import { ANGLE, rangeOf, type Motor } from '@/lib/project/model';
import { PORT_COLORS, type Colors } from '@/theme/colors';
import { knobPoint, knobTrack } from './knobTrack';
import { tileCorner, type TileGrid } from './tileGrid';

/** The parts of all the tiles' dials that stand still. A servo's arc is coloured between its limits. */
export function dialShapes(motors: readonly Motor[], grid: TileGrid, colors: Colors): Shape[] {
  const track = knobTrack(grid);
  const { centre, radius, knobRadius, wheel } = track;
  const tiles = motors.map((motor, index) => ({ motor, ...tileCorner(grid, index) }));
  const [servos, wheels] = partition(tiles, ({ motor }) => motor.type === 'servo');

  function along({ motor, x, y }: (typeof tiles)[number], { min, max } = rangeOf(motor)) {
    const [start, end] = [knobPoint(track, motor, min), knobPoint(track, motor, max)];
    const way = motor.type === 'servo' ? `A${radius} ${radius} 0 0 1` : 'L';
    return `M${x + start.x} ${y + start.y}${way} ${x + end.x} ${y + end.y}`;
  }
  const arcs = servos.map((tile) => along(tile, ANGLE));
  const zeros = wheels.map(({ x, y }) => `M${x + centre.x} ${y + centre.y - 7}v14`);
  const tyres = wheels.map(({ x, y }) => circle(x + wheel.x, y + wheel.y, wheel.radius));

  return [
    { d: arcs.join(''), stroke: colors.divider, strokeWidth: 2 },
    ...tiles.map((tile) => ({
      d: along(tile),
      stroke: PORT_COLORS[tile.motor.port],
      strokeOpacity: 0.4,
      strokeWidth: knobRadius / 2,
    })),
    { d: zeros.join(''), stroke: colors.outline, strokeWidth: 2 },
    { d: tyres.join(''), stroke: colors.metal, strokeWidth: 2 + wheel.radius / 6 },
  ];
}
