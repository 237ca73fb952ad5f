import { clamp } from '@/lib/range';

export const TILE_GAP = 8;

const WIDTH = { min: 140, max: 260 };
const PICTURE_HEIGHT = { min: 40, max: 110 };
/** A tile's two lines of text with their padding. */
const TEXT_HEIGHT = 68;

export interface TileSize {
  width: number;
  height: number;
  pictureHeight: number;
}

/** The largest tiles of which `count` fit the area. If none do, the smallest, and it scrolls. */
export function tileSize(
  count: number,
  area: { width: number; height: number },
  textScale: number,
): TileSize {
  const columnsOf = (width: number) => (area.width + TILE_GAP) / (width * textScale + TILE_GAP);
  const most = Math.max(1, Math.floor(columnsOf(WIDTH.min)));
  const fewest = Math.min(most, Math.ceil(columnsOf(WIDTH.max)));

  const sizes = Array.from({ length: most - fewest + 1 }, (_, extra) => {
    const columns = fewest + extra;
    const share = (length: number, parts: number) => (length + TILE_GAP) / parts - TILE_GAP;
    const width = Math.floor(share(area.width, columns));
    const room = share(area.height, Math.ceil(count / columns)) - TEXT_HEIGHT * textScale;
    return { width, room: Math.floor(Math.min(room, width / 2, PICTURE_HEIGHT.max)) };
  });
  const best = sizes.reduce((a, b) => (b.room > a.room ? b : a));
  const pictureHeight = clamp(best.room, PICTURE_HEIGHT.min, PICTURE_HEIGHT.max);
  return { width: best.width, height: pictureHeight + TEXT_HEIGHT * textScale, pictureHeight };
}
