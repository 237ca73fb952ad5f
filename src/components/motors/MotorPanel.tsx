import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { openMotorSheet } from '@/components/routing/editorSheets';
import { AddSlot } from '@/components/ui/buttons/AddSlot';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { Box } from '@/components/ui/layout/Box';
import { Hint } from '@/components/ui/text/Hint';
import { useQuickT } from '@/i18n/quickT';
import { MAX_MOTORS } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';
import { useColors } from '@/theme/colors';
import { AllValues } from './AllValues';
import { dialShapes } from './dialShapes';
import { MotorRows } from './MotorRows';
import { MotorTile } from './MotorTile';
import { createRowScroller } from './rowScroller';
import { TILE_GAP, type TileGrid } from './tileGrid';

export function MotorPanel({ grid }: { grid: TileGrid }) {
  const t = useQuickT();
  const colors = useColors();
  const motors = useEditorStore((state) => state.project.motors);
  const [scroller] = useState(createRowScroller);
  const { width, height, columns, viewHeight } = grid;
  const full = motors.length >= MAX_MOTORS;
  const tilesWidth = columns * (width + TILE_GAP) - TILE_GAP;
  const tilesHeight = Math.ceil(motors.length / columns) * (height + TILE_GAP) - TILE_GAP;
  const someHidden = tilesHeight > viewHeight;

  return (
    <Box>
      <MotorRows
        scroller={scroller}
        rows={{ top: 0, height, gap: TILE_GAP, columns }}
        hasKnobs
        style={{ height: viewHeight }}
        // The knobs are placed by the grid, so the tiles must wrap where it says.
        contentStyle={[styles.tiles, { minWidth: tilesWidth }]}
      >
        {motors.map((motor, index) => (
          <MotorTile key={motor.id} motor={motor} index={index} size={grid} />
        ))}
        {motors.length > 0 && (
          <Box style={[StyleSheet.absoluteFill, styles.dials]}>
            <Drawing
              width={tilesWidth}
              height={tilesHeight}
              shapes={dialShapes(motors, grid, colors)}
            />
          </Box>
        )}
        <AddSlot
          testID="add-motor"
          label={t('motor.add')}
          disabled={full}
          onPress={() => openMotorSheet()}
          style={{ width, height }}
        />
        {full && (
          <Box style={[styles.reason, { flexBasis: width }]}>
            <Hint text={t('motor.full', { max: MAX_MOTORS })} />
          </Box>
        )}
      </MotorRows>
      {someHidden && <AllValues motors={motors} columns={columns} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  dials: { pointerEvents: 'none' },
  reason: { flexGrow: 1, justifyContent: 'center' },
});
