import { round } from 'es-toolkit';
import type { Shape } from '@/components/ui/drawing/shape';
import { ANGLE, SPEED, type Motor } from '@/lib/project/model';
import { PORT_COLORS } from '@/theme/colors';
import type { CardFacts } from './cardFacts';
import type { CurvePoint } from './fitColumns';
import type { StripSize } from './stripSize';

/** The curve's ends drop to its base outside the picture, so that one path is both line and tint. */
const OUTSIDE = 3;

/** A servo's angle stands on the foot of its lane. A DC motor's speed grows from the middle. */
function laneScale(size: StripSize, motor: Motor, lane: number) {
  const { min, max } = motor.type === 'servo' ? ANGLE : SPEED;
  const margin = Math.min(size.laneHeight / 10, 6);
  const foot = size.headerHeight + (lane + 1) * size.laneHeight - margin;
  return (value: number) =>
    round(foot - ((value - min) * (size.laneHeight - 2 * margin)) / (max - min), 1);
}

const lineOf = ({ port }: Motor) => ({ stroke: PORT_COLORS[port], strokeWidth: 2 });

const tintOf = ({ port, type }: Motor) => ({
  fill: PORT_COLORS[port],
  fillOpacity: type === 'servo' ? 0.13 : 0.35,
});

export function laneShape(size: StripSize, motor: Motor, lane: number, curve: CurvePoint[]): Shape {
  const yOf = laneScale(size, motor, lane);
  const line = curve.map(({ x, value }) => `L${round(x, 1)} ${yOf(value)}`).join('');
  const start = `M${-OUTSIDE} ${yOf(0)}V${yOf(curve[0]?.value ?? 0)}`;
  return { d: `${start}${line}h${OUTSIDE}V${yOf(0)}`, ...lineOf(motor), ...tintOf(motor) };
}

/** Every motor's curve across neighbouring cards. A DC motor's speeds are bars, and are not joined. */
export function cardCurves(size: StripSize, cards: CardFacts[]): Shape[] {
  return (cards[0]?.lanes ?? []).flatMap(({ motor, from }, lane): Shape | Shape[] => {
    const valueOf = (card: CardFacts) => card.lanes[lane]?.to ?? 0;
    if (motor.type === 'servo') {
      const ends = cards.map((card) => ({ x: card.left + card.width, value: valueOf(card) }));
      return laneShape(size, motor, lane, [{ x: 0, value: from }, ...ends]);
    }
    const yOf = laneScale(size, motor, lane);
    const level = (card: CardFacts) => `M${card.left} ${yOf(valueOf(card))}h${card.width}`;
    return [
      {
        d: cards.map((card) => `${level(card)}V${yOf(0)}H${card.left}`).join(''),
        ...tintOf(motor),
      },
      { d: cards.map(level).join(''), ...lineOf(motor), strokeLinecap: 'butt' },
    ];
  });
}
