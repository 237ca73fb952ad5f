import { useColors } from '@/theme/colors';
import { cssClass } from '../layout/cssClass.web';
import { captionStyle, type CaptionProps } from './captionStyle';

/** The browser's own element, since the editor has a hundred of these. */
export function Caption(props: CaptionProps) {
  const look = cssClass({
    ...captionStyle(props, useColors()),
    fontVariantNumeric: props.align === 'right' ? 'tabular-nums' : undefined,
    whiteSpace: 'pre',
    // Every clipped box adds to the cost of each display frame in which anything turns.
    ...(props.typed && { overflowX: 'clip', textOverflow: 'ellipsis' }),
  });
  return (
    <div data-testid={props.testID} className={look} style={props.at}>
      {props.children}
    </div>
  );
}
