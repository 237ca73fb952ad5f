import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;
export const ICON = 20;
export const DISABLED_OPACITY = 0.4;

export const textSizes = {
  title: { fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
} as const;

/** Running text follows the system's size up to double. */
export const MAX_TEXT_SCALE = 2;
/** Bars, tiles and cards stop growing sooner, so that the whole editor stays on the screen. */
export const MAX_PANEL_TEXT_SCALE = 1.4;

export function useWindowShape() {
  const { width, height, fontScale } = useWindowDimensions();
  const panelScale = Math.min(Math.max(fontScale, 1), MAX_PANEL_TEXT_SCALE);
  const narrow = width / panelScale < 700;
  const short = height < 500;
  return {
    width,
    height,
    panelScale,
    narrow,
    short,
    /** A tablet held sideways. */
    roomy: width / panelScale >= 900,
    /** A phone held upright. */
    slim: narrow && !short,
    /** A phone, upright or sideways, or a small tablet with large text. */
    compact: narrow || short,
    gutter: narrow || short ? space.sm : space.md,
  };
}
