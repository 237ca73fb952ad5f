import { memoize } from 'es-toolkit';
import { useColors, type Colors } from '@/theme/colors';
import { cssClass } from '../layout/cssClass.web';
import { captionStyle, type CaptionLook, type CaptionProps } from './captionStyle';

/** The browser's own element, since the editor has a hundred of these, in a dozen looks. */
export function Caption({ at, testID, children, ...look }: CaptionProps) {
  const classOf = classesIn(useColors());
  return (
    <div data-testid={testID} className={classOf(look)} style={at}>
      {children}
    </div>
  );
}

const classesIn = memoize((colors: Colors) =>
  memoize((look: CaptionLook) => makeClass(look, colors), { getCacheKey: JSON.stringify }),
);

function makeClass(look: CaptionLook, colors: Colors) {
  return cssClass({
    ...captionStyle(look, colors),
    fontVariantNumeric: look.align === 'right' ? 'tabular-nums' : undefined,
    whiteSpace: 'pre',
    // Every clipped box adds to the cost of each display frame in which anything turns.
    ...(look.typed && { overflowX: 'clip', textOverflow: 'ellipsis' }),
  });
}
