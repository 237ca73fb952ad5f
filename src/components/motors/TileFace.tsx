import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { Icon } from '@/components/ui/text/Icon';
import type { Motor } from '@/lib/project/model';
import { useColors } from '@/theme/colors';
import { space, textSizes } from '@/theme/metrics';
import type { KnobTrack } from './knobTrack';
import { MotorReadout } from './MotorReadout';
import { Spokes } from './Spokes';
import type { TileSize } from './tileGrid';
import { tileShapes } from './tileShapes';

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
  const textSize = compact ? 'small' : 'body';
  const foot = height - space.xs - textSizes[textSize].lineHeight * scale;
  const inner = width - 2 * space.sm;
  const portWidth = PORT_WIDTH * scale;
  const readoutWidth = READOUT_WIDTH[motor.type] * scale;
  const atRight = (top: number, room: number) => ({
    left: width - space.sm - room,
    top,
    width: room,
  });

  return (
    <>
      <Drawing width={width} height={height} shapes={tileShapes(track, size, motor, colors)} />
      <Caption
        at={{ left: space.sm, top: space.xs, width: portWidth }}
        color="secondary"
        scale={scale}
        bold
      >
        {motor.port}
      </Caption>
      {!compact && (
        <Caption
          at={atRight(space.xs, inner - portWidth)}
          color="secondary"
          scale={scale}
          align="right"
        >
          {typeName}
        </Caption>
      )}
      <Caption
        at={{ left: space.sm, top: foot, width: inner - (compact ? 0 : readoutWidth) }}
        scale={scale}
        size={textSize}
        bold
        typed
      >
        {motor.label}
      </Caption>
      <Caption
        at={atRight(compact ? space.xs : foot, readoutWidth)}
        color="primaryText"
        scale={scale}
        size={textSize}
        align="right"
        bold
      >
        <MotorReadout motor={motor} />
      </Caption>
      {motor.reversed && (
        <View style={[styles.reversed, { left: space.sm + portWidth }]}>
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
