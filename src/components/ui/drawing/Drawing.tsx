import Svg, { Path } from 'react-native-svg';
import { SVG_PROPS, SVG_STYLES, type DrawingProps } from './shape';

/** A picture, which takes no touches. */
export function Drawing({ width, height, viewBox, takesRoom, shapes }: DrawingProps) {
  return (
    <Svg
      width={width}
      height={height}
      pointerEvents="none"
      viewBox={viewBox}
      style={SVG_STYLES[takesRoom ? 'inFlow' : 'overlay']}
      {...SVG_PROPS}
    >
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}
