import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { Icon } from '@/components/ui/text/Icon';
import type { Motor } from '@/lib/project/model';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/metrics';
import type { KnobTrack } from './knobTrack';
import { MotorReadout } from './MotorReadout';
import { Spokes } from './Spokes';
import type { TileSize } from './tileGrid';
import { tileShapes } from './tileShapes';

const PADDING = { left: space.sm, right: space.sm, top: space.xs, bottom: space.xs };
const PORT_WIDTH = 24;
/** Wide enough for "180°" and "-100%". */
const READOUT_WIDTH = { servo: 42, dc: 60 };

interface Props {
  motor: Motor;
  typeName: string;
  size: TileSize;
  track: KnobTrack;
}

export function TileFace({ motor, typeName, size, track }: Props) {
  const colors = useColors();
  const { width, height, compact, panelScale: scale } = size;
  const { left, right, top, bottom } = PADDING;
  const textSize = compact ? 'small' : 'body';
  const besideLabel = compact ? 0 : READOUT_WIDTH[motor.type] * scale;

  return (
    <>
      <Drawing width={width} height={height} shapes={tileShapes(track, size, motor, colors)} />
      <Caption inset={{ left, top }} color="secondary" scale={scale} bold>
        {motor.port}
      </Caption>
      {!compact && (
        <Caption inset={{ right, top }} color="secondary" scale={scale}>
          {typeName}
        </Caption>
      )}
      <Caption
        inset={{ left, right: right + besideLabel, bottom }}
        scale={scale}
        size={textSize}
        bold
        typed
      >
        {motor.label}
      </Caption>
      <Caption
        inset={compact ? { left, right, top } : { left, right, bottom }}
        color="primaryText"
        scale={scale}
        size={textSize}
        align="right"
        bold
      >
        <MotorReadout motor={motor} />
      </Caption>
      {motor.reversed && (
        <View style={[styles.reversed, { left: left + PORT_WIDTH * scale }]}>
          <Icon name="reversed" color="secondary" size={14} />
        </View>
      )}
      {motor.type === 'dc' && <Spokes motor={motor} track={track} />}
    </>
  );
}

const styles = StyleSheet.create({
  reversed: { position: 'absolute', top: space.sm },
});
