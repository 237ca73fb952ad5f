import { MAX_MOTORS } from '@/lib/project/model';
import { clamp } from '@/lib/range';

export const TILE_GAP = 8;

const WIDTH = { phone: 104, tablet: 130, most: 260 };
/** Under `worded` a tile has room for a knob only if it leaves out the name of its type. */
const HEIGHT = { least: 88, worded: 116, most: 190 };
/** How much shows of a row that does not fit, so that it is plainly cut. */
const CUT_ROW = { least: 0.4, most: 0.75 };

export interface TileSize {
  width: number;
  height: number;
  compact: boolean;
  panelScale: number;
}

export interface TileGrid extends TileSize {
  columns: number;
  /** Less than all the rows need, where they scroll. */
  viewHeight: number;
}

interface TileRoom {
  width: number;
  /** Tiles grow to fill this, and take up to `mostHeight` before they scroll. */
  easyHeight: number;
  mostHeight: number;
  panelScale: number;
  tablet: boolean;
}

export function layOutTiles(motorCount: number, room: TileRoom): TileGrid {
  const { panelScale, tablet } = room;
  const fitting = (length: number, part: number) => (length + TILE_GAP) / (part + TILE_GAP);
  const share = (length: number, parts: number) =>
    Math.floor((length + TILE_GAP) / parts) - TILE_GAP;
  // "Add motor" takes a slot, and so does its reason once every port is used.
  const slots = motorCount + (motorCount < MAX_MOTORS ? 1 : 2);

  const leastWidth = WIDTH[tablet ? 'tablet' : 'phone'] * panelScale;
  const mostColumns = Math.max(1, Math.floor(fitting(room.width, leastWidth)));
  const rows = Math.ceil(slots / mostColumns);
  const columns = Math.ceil(clamp(fitting(room.width, WIDTH.most), slots / rows, mostColumns));
  const width = share(room.width, columns);

  const tallest = Math.min(HEIGHT.most * panelScale, width * 0.9);
  const roomForWords = tablet && share(room.mostHeight, rows) >= HEIGHT.worded * panelScale;
  const shortest = HEIGHT[roomForWords ? 'worded' : 'least'] * panelScale;
  const height = Math.ceil(Math.max(shortest, Math.min(share(room.easyHeight, rows), tallest)));

  const rowsThatFit = fitting(room.mostHeight, height);
  const wholeRows = Math.max(1, Math.floor(rowsThatFit - CUT_ROW.least));
  const withCutRow = wholeRows + clamp(rowsThatFit - wholeRows, CUT_ROW.least, CUT_ROW.most);
  const rowsShown = rowsThatFit >= rows ? rows : Math.min(rows, withCutRow);
  const viewHeight = Math.floor(rowsShown * (height + TILE_GAP)) - TILE_GAP;
  const compact = height < HEIGHT.worded * panelScale || width < WIDTH.tablet * panelScale;
  return { columns, width, height, viewHeight, compact, panelScale };
}

export function tileCorner({ columns, width, height }: TileGrid, index: number) {
  const [column, row] = [index % columns, Math.floor(index / columns)];
  return { x: column * (width + TILE_GAP), y: row * (height + TILE_GAP) };
}
