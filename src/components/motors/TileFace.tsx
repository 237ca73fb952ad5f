import { StyleSheet } from 'react-native';
import { Caption } from '@/components/ui/drawing/Caption';
import { Box } from '@/components/ui/layout/Box';
import { Icon } from '@/components/ui/text/Icon';
import type { Motor } from '@/lib/project/model';
import { space } from '@/theme/metrics';
import { MotorReadout } from './MotorReadout';
import type { TileSize } from './tileGrid';

const PADDING = { left: space.sm, right: space.sm, top: space.xs, bottom: space.xs };
const PORT_WIDTH = 24;
const REVERSED_MARK = 14;
/** Wide enough for "180°" and "-100%". */
const READOUT_WIDTH = { servo: 42, dc: 60 };

interface Props {
  motor: Motor;
  typeName: string;
  size: TileSize;
}

export function TileFace({ motor, typeName, size }: Props) {
  const { compact, panelScale: scale } = size;
  const { left, right, top, bottom } = PADDING;
  const textSize = compact ? 'small' : 'body';
  const markWidth = motor.reversed ? REVERSED_MARK : 0;
  const besideLabel = compact ? markWidth : READOUT_WIDTH[motor.type] * scale;
  const markAt = compact
    ? { right, bottom: space.sm }
    : { left: left + PORT_WIDTH * scale, top: space.sm };

  return (
    <>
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
        <Box style={[styles.reversed, markAt]}>
          <Icon name="reversed" color="secondary" size={REVERSED_MARK} />
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reversed: { position: 'absolute' },
});
