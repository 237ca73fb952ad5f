import { layOutTiles, type TileGrid } from '@/components/motors/tileGrid';
import {
  ADD_WIDTH,
  bandHeight,
  CARD_FOOT,
  STRIP_MARGIN,
  type StripSize,
} from '@/components/timeline/stripSize';
import { clamp } from '@/lib/range';
import { space, TARGET } from '@/theme/sizes';

/** The part of the window that the editor has. */
export interface Room {
  width: number;
  height: number;
  /** What banners or a taller bar take of that. The lanes give way, so that no knob is resized. */
  lostHeight?: number;
  panelScale: number;
  tablet: boolean;
  sidewaysPhone: boolean;
}

export interface EditorSize {
  /** Every button has room for its words. */
  wide: boolean;
  motorsWidth: number;
  tiles: TileGrid;
  hintHeight: number;
  timelinePadding: number;
  strip: StripSize;
  /** With less than this the whole editor scrolls. */
  leastHeight: number;
}

/** The least that holds a number, and what a lane gets before the tiles grow. */
const LANE = { least: 18, easy: 32 };
const FEWEST_LANES_SHOWN = 3;
const MOTORS_SHARE_SIDEWAYS = 0.42;
const NAMES_WIDTH = { tablet: 96, phone: 74 };
const CARD_WIDTH = { usual: 100, narrow: 64 };
const CARDS_ON_A_TABLET = 12;
const WIDE = 990;
const LINE = 20;
const BORDER = 1;

/** Shares the room between tiles and lanes. It follows from the window, so it is drawn once. */
export function sizeEditor(room: Room, motorCount: number, hasGroups: boolean): EditorSize {
  const { width, height, lostHeight = 0, panelScale, tablet, sidewaysPhone } = room;
  const motorsWidth = sidewaysPhone ? Math.round(width * MOTORS_SHARE_SIDEWAYS) : width;
  const timelineWidth = sidewaysPhone ? width - motorsWidth - space.sm : width;
  const timelinePadding = space.sm - (tablet ? 0 : BORDER);
  const frame = 2 * (timelinePadding + BORDER);

  const namesWidth = Math.round(NAMES_WIDTH[tablet ? 'tablet' : 'phone'] * panelScale);
  const viewWidth = timelineWidth - frame - namesWidth - ADD_WIDTH;
  const usualWidth = Math.round(CARD_WIDTH.usual * panelScale);
  const shared = tablet ? (viewWidth - 2 * STRIP_MARGIN) / CARDS_ON_A_TABLET : usualWidth;
  const leastCardWidth = Math.floor(clamp(shared, CARD_WIDTH.narrow * panelScale, usualWidth));
  const narrow = leastCardWidth < usualWidth;
  const headerHeight = Math.round((narrow ? 3 : 2) * LINE * panelScale) + space.xs;

  const hintHeight = Math.max(TARGET, (tablet ? 2 : 3) * LINE * panelScale);
  const betweenHeight = hintHeight + (tablet ? 2 * space.sm : TARGET + space.xs);
  const aroundLanes = frame + TARGET + bandHeight(hasGroups) + headerHeight + CARD_FOOT;
  const lanes = Math.max(motorCount, 1);
  const leastLane = LANE.least * panelScale;
  const leftForTiles = (laneHeight: number) =>
    height - betweenHeight - (sidewaysPhone ? 0 : aroundLanes + lanes * laneHeight);

  const tiles = layOutTiles(motorCount, {
    width: motorsWidth,
    easyHeight: leftForTiles(LANE.easy * panelScale),
    mostHeight: leftForTiles(leastLane),
    panelScale,
    tablet,
  });
  const aboveLanes = aroundLanes + (sidewaysPhone ? 0 : tiles.viewHeight + betweenHeight);
  const laneHeight = Math.floor(Math.max(leastLane, (height - lostHeight - aboveLanes) / lanes));
  const cardHeight = headerHeight + lanes * laneHeight + CARD_FOOT;

  return {
    wide: tablet && width / panelScale >= WIDE,
    motorsWidth,
    tiles,
    hintHeight,
    timelinePadding,
    strip: {
      panelScale,
      namesWidth,
      viewWidth,
      narrow,
      leastCardWidth,
      headerHeight,
      laneHeight,
      cardHeight,
    },
    leastHeight: aboveLanes + FEWEST_LANES_SHOWN * leastLane,
  };
}
