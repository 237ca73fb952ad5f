import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openMotorSheet } from '@/components/routing/editorSheets';
import { Touch } from '@/components/ui/buttons/Touch';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { roundedBox } from '@/components/ui/drawing/shape';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import type { Motor } from '@/lib/project/model';
import { shownValue } from '@/store/shownValues';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { Knob } from './Knob';
import { knobTrack } from './knobTrack';
import { MotorReadout } from './MotorReadout';
import type { TileSize } from './tileGrid';
import { trackShapes } from './trackShapes';
import { valueText } from './valueText';
import { Spokes } from './Spokes';

interface Props {
  motor: Motor;
  size: TileSize;
}

export const MotorTile = memo(function MotorTile({ motor, size }: Props) {
  const { t } = useTranslation();
  const value = useAtPlayhead('resting', (state, at) => Math.round(shownValue(state, at, motor)));
  const track = knobTrack(size);
  const type = t(`motor.${motor.type}`);
  const shown = valueText(motor, value);
  // In the order of what is shown, so that voice control finds the tile by that.
  const spoken = size.compact ? [shown, motor.label, type] : [type, motor.label, shown];
  const open = () => openMotorSheet(motor.id);

  return (
    <View>
      <Touch
        testID="motor-tile"
        label={[motor.port, ...spoken].join(', ')}
        onPress={open}
        style={[styles.tile, { width: size.width, height: size.height }]}
      >
        <TileFace motor={motor} size={size} type={type} />
      </Touch>
      <Knob motor={motor} track={track} value={value} onTap={open} />
    </View>
  );
});

function TileFace({ motor, size, type }: Props & { type: string }) {
  const colors = useColors();
  const { width, height, compact } = size;
  const track = knobTrack(size);
  const outline = roundedBox(0.5, 0.5, width - 1, height - 1, radius.md);
  const textSize = compact ? 'small' : 'body';
  const readout = (
    <Text size={textSize} bold tabular color="primaryText" style={styles.last}>
      <MotorReadout motor={motor} />
    </Text>
  );

  return (
    <>
      <Drawing
        width={width}
        height={height}
        shapes={[
          { d: outline, fill: colors.card, stroke: colors.border },
          ...trackShapes(track, motor, colors),
        ]}
      />
      {motor.type === 'dc' && <Spokes motor={motor} track={track} />}
      <View style={styles.line}>
        <Text size="small" bold color="secondary">
          {motor.port}
        </Text>
        {motor.reversed && <Icon name="reversed" color="secondary" size={14} />}
        {compact ? (
          readout
        ) : (
          <Text size="small" color="secondary" style={styles.last}>
            {type}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text size={textSize} bold numberOfLines={1} style={styles.label}>
          {motor.label}
        </Text>
        {!compact && readout}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', paddingHorizontal: space.sm, paddingVertical: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  last: { marginLeft: 'auto' },
});
