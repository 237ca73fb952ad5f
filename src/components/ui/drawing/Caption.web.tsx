import { captionStyle, type CaptionProps } from './captionStyle';

/** The browser's own element, since the editor has a hundred of these. */
export function Caption(props: CaptionProps) {
  const style = captionStyle(props);
  return (
    <div
      style={{
        ...style,
        lineHeight: `${style.lineHeight}px`,
        fontVariantNumeric: props.align === 'right' ? 'tabular-nums' : undefined,
        whiteSpace: 'pre',
        // Every clipped box adds to the cost of each display frame in which anything turns.
        ...(props.typed && { overflowX: 'clip', textOverflow: 'ellipsis' }),
      }}
    >
      {props.children}
    </div>
  );
}
