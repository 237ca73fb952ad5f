import type { ReactNode } from 'react';
import type { ColorName, Colors } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { textSizes } from '@/theme/metrics';

/** What many captions have in common. */
export interface CaptionLook {
  /** How far it stands from its parent's edges. */
  inset?: { left?: number; right?: number; top?: number; bottom?: number };
  color?: ColorName;
  /** The picture was laid out for text of this scale, so the system does not scale it again. */
  scale: number;
  size?: keyof typeof textSizes;
  /** A student's own words may not fit, and then end in an ellipsis. */
  typed?: boolean;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** For a text of several lines, how far apart they are. */
  pitch?: number;
  /** Draws a line down its left side, this far from the words. */
  ruledAt?: number;
}

export interface CaptionProps extends CaptionLook {
  /** A place that is this caption's alone. */
  at?: { left?: number; top?: number; width?: number };
  testID?: string;
  children: ReactNode;
}

/** Only what means the same to React Native and to a browser. */
export function captionStyle(look: CaptionLook, colors: Colors) {
  const { color = 'text', scale, size = 'small', bold, align = 'left', pitch, ruledAt } = look;
  return {
    position: 'absolute',
    ...look.inset,
    ...fonts[bold ? 'bold' : 'regular'],
    fontSize: textSizes[size].fontSize * scale,
    lineHeight: pitch ?? textSizes[size].lineHeight * scale,
    textAlign: align,
    color: colors[color],
    ...(ruledAt !== undefined &&
      ({
        paddingLeft: ruledAt,
        borderStyle: 'solid',
        borderWidth: 0,
        borderLeftWidth: 1,
        borderColor: colors.outline,
      } as const)),
  } as const;
}
