import type { LucideIconData } from 'lucide-react-native';
import { circle, roundedBox } from '../drawing/shape';

/** All of an icon as one path, where Lucide's own component makes a view of every stroke. */
export function iconPath({ name, node }: LucideIconData): string {
  const parts = node.map(([tag, attributes]) => {
    // A path that begins with a relative move must not go on from the one before.
    if (tag === 'path') return `M0 0${attributes.d}`;
    const of = (length: string) => Number(attributes[length] ?? 0);
    if (tag === 'circle') return circle(of('cx'), of('cy'), of('r'));
    if (tag === 'rect') return roundedBox(of('x'), of('y'), of('width'), of('height'), of('rx'));
    throw new Error(`The icon ${name} has a ${tag}, which cannot be drawn`);
  });
  return parts.join('');
}
