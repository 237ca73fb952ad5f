/** One SVG path, in points. With no `fill` it is a line. */
export interface Shape {
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeLinecap?: 'butt';
  strokeOpacity?: number;
  strokeWidth?: number;
}

export interface DrawingProps {
  width: number;
  height: number;
  viewBox?: string;
  /** Otherwise it lies at the top left of its parent. */
  takesRoom?: boolean;
  /** Some shapes run over its edges. Otherwise a browser is spared the clipping. */
  clipped?: boolean;
  shapes: readonly Shape[];
}

export const SVG_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const SVG_STYLES = {
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  inFlow: { flexShrink: 0, pointerEvents: 'none' },
} as const;

export function circle(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
}

export function roundedBox(x: number, y: number, width: number, height: number, radius: number) {
  return `M${x} ${y}${boxFromHere(width, height, radius)}`;
}

/** A rounded box whose top left is wherever the path has got to. */
export function boxFromHere(width: number, height: number, radius: number): string {
  const r = Math.min(radius, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return (
    `m${r} 0h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`
  );
}
