import { memo } from 'react';
import { openMotorSheet } from '@/components/routing/editorSheets';
import { Touch } from '@/components/ui/buttons/Touch';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import { useQuickT } from '@/i18n/quickT';
import { valueAt } from '@/lib/motion/timeline';
import type { Motor } from '@/lib/project/model';
import { themedStyles } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { Knob } from './Knob';
import { knobTrack } from './knobTrack';
import { Spokes } from './Spokes';
import { TileFace } from './TileFace';
import { tileCorner, type TileGrid } from './tileGrid';
import { valueText } from './valueText';

interface Props {
  motor: Motor;
  index: number;
  size: TileGrid;
}

export const MotorTile = memo(function MotorTile({ motor, index, size }: Props) {
  const t = useQuickT();
  const styles = useStyles();
  // What is spoken waits for a held knob to be let go, so turning one does not render its tile.
  const value = useAtPlayhead('resting', ({ timeline }, at) =>
    Math.round(valueAt(timeline, motor, at.elapsedMs, at.looped)),
  );
  const corner = tileCorner(size, index);
  const track = knobTrack(size);
  const typeName = t(`motor.${motor.type}`);
  const shown = valueText(motor, value);
  // In the order of what is shown, so that voice control finds the tile by that.
  const spoken = size.compact ? [motor.label, shown, typeName] : [typeName, motor.label, shown];
  const open = () => openMotorSheet(motor.id);

  return (
    <>
      <Touch
        testID="motor-tile"
        label={[motor.port, ...spoken].join(', ')}
        onPress={open}
        style={[styles.tile, { width: size.width, height: size.height }]}
      >
        <TileFace motor={motor} typeName={typeName} size={size} />
      </Touch>
      {motor.type === 'dc' && <Spokes motor={motor} corner={corner} track={track} />}
      <Knob
        motor={motor}
        label={t('editor.knob', { label: motor.label })}
        corner={corner}
        track={track}
        value={value}
        onTap={open}
      />
    </>
  );
});

const useStyles = themedStyles(({ card, border }) => ({
  tile: { borderWidth: 1, borderRadius: radius.md, borderColor: border, backgroundColor: card },
}));
