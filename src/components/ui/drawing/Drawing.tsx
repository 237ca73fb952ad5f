import Svg, { Path } from 'react-native-svg';
import { SVG_PROPS, type DrawingProps } from './shape';

/** A picture at the top left of its parent. It takes no room and no touches. */
export function Drawing({ width, height, shapes }: DrawingProps) {
  return (
    <Svg width={width} height={height} pointerEvents="none" {...SVG_PROPS}>
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}
