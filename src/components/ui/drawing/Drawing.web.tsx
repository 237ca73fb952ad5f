import { mapValues } from 'es-toolkit';
import { cssClass } from '../layout/cssClass.web';
import { SVG_PROPS, SVG_STYLES, type DrawingProps } from './shape';

const CLASSES = mapValues(SVG_STYLES, (style) => cssClass({ ...SVG_PROPS, ...style }));
const UNCLIPPED = cssClass({ overflow: 'visible' });

/** The browser's own elements, since react-native-svg adds a component to every path. */
export function Drawing({ width, height, viewBox, takesRoom, clipped, shapes }: DrawingProps) {
  return (
    <svg
      width={width}
      height={height}
      viewBox={viewBox}
      aria-hidden
      className={`${CLASSES[takesRoom ? 'inFlow' : 'overlay']} ${clipped ? '' : UNCLIPPED}`}
    >
      {shapes.map((shape, index) => (
        <path key={index} {...shape} />
      ))}
    </svg>
  );
}
