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
