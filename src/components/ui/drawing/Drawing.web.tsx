import { SVG_PROPS, type DrawingProps } from './shape';

/** The browser's own elements, since react-native-svg adds a component to every path. */
export function Drawing({ width, height, clipped, shapes }: DrawingProps) {
  return (
    <svg
      width={width}
      height={height}
      overflow={clipped ? 'hidden' : 'visible'}
      aria-hidden
      {...SVG_PROPS}
    >
      {shapes.map((shape, index) => (
        <path key={index} {...shape} />
      ))}
    </svg>
  );
}
