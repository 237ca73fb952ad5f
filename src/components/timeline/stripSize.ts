import { space, TARGET } from '@/theme/sizes';

export const RULER_HEIGHT = TARGET;
export const BRACKET_ROW = 30;
/** Keeps the last lane out of a card's round corners. */
export const CARD_FOOT = 6;
export const PLAYHEAD_WIDTH = 20;
/** Room at each end of the strip for half of the playhead's handle. */
export const STRIP_MARGIN = PLAYHEAD_WIDTH / 2;
export const DIGIT_WIDTH = 9;
/** Of a card whose copy a finger carries. */
export const LIFTED_OPACITY = 0.25;
export const ADD_WIDTH = TARGET + space.xs;

export interface StripSize {
  panelScale: number;
  namesWidth: number;
  /** Between the lanes' names and "+". */
  viewWidth: number;
  /** Cards are too narrow for a number and a duration on one line. */
  narrow: boolean;
  leastCardWidth: number;
  headerHeight: number;
  laneHeight: number;
  cardHeight: number;
}

/** All that stands over the cards. */
export function bandHeight(hasGroups: boolean): number {
  return RULER_HEIGHT + (hasGroups ? BRACKET_ROW : 0);
}
