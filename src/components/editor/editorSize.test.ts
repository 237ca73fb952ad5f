import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { knobTrack } from '@/components/motors/knobTrack';
import { TILE_GAP } from '@/components/motors/tileGrid';
import { sizeEditor } from './editorSize';

const ROOMS = {
  'sideways tablet': { width: 992, height: 688, tablet: true },
  'upright tablet': { width: 736, height: 944, tablet: true },
  'upright phone': { width: 344, height: 568 },
  'sideways phone': { width: 624, height: 296, sidewaysPhone: true },
};

test.each(Object.entries(ROOMS))('on a %s, any number of motors stays usable', (_, room) => {
  for (const panelScale of [1, 1.4]) {
    for (const count of range(13)) {
      const { tiles, strip, motorsWidth } = sizeEditor({ ...room, panelScale }, count, true);
      expect(tiles.columns * (tiles.width + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(motorsWidth);
      expect(tiles.viewHeight).toBeGreaterThanOrEqual(tiles.height);
      const { radius, wheel } = knobTrack(tiles);
      expect(radius).toBeGreaterThanOrEqual(30);
      expect(wheel.radius).toBeGreaterThanOrEqual(10);
      // Clear of the readout, whose minus sign it would hide.
      expect(wheel.y - wheel.radius).toBeGreaterThanOrEqual(4 + 20 * panelScale);
      expect(strip.laneHeight).toBeGreaterThanOrEqual(18);
      expect(strip.viewWidth).toBeGreaterThan(strip.leastCardWidth);
    }
  }
});

test('a small tablet shows all twelve tiles, and twelve short frames', () => {
  const { tiles, strip } = sizeEditor({ ...ROOMS['sideways tablet'], panelScale: 1 }, 12, true);
  expect(tiles.viewHeight).toBeGreaterThanOrEqual(Math.ceil(12 / tiles.columns) * tiles.height);
  expect(strip.viewWidth).toBeGreaterThan(12 * strip.leastCardWidth);
});
