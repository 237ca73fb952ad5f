import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touch } from '@/components/ui/buttons/Touch';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { valueAt, type Timeline } from '@/lib/motion/timeline';
import type { Motor } from '@/lib/project/model';
import { usePlayhead } from '@/store/playhead';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { MotorPicture } from './MotorPicture';
import { PortChip } from './PortChip';
import type { TileSize } from './tileSize';
import { useDialTurn } from './useDialTurn';
import { valueText } from './valueText';
import { SpeedArrow } from './Wheel';

interface Props {
  projectId: string;
  timeline: Timeline;
  motor: Motor;
  size: TileSize;
}

export function MotorTile({ projectId, timeline, motor, size }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const type = t(`motor.${motor.type}`);
  const value = useValue(timeline, motor, 'resting');
  const turn = useDialTurn(timeline, motor);

  return (
    <Touch
      testID="motor-tile"
      label={[motor.port, type, motor.label, valueText(motor, value)].join(', ')}
      onPress={() =>
        router.navigate({
          pathname: '/project/[projectId]/motor',
          params: { projectId, motorId: motor.id },
        })
      }
      style={[
        styles.tile,
        { width: size.width, height: size.height },
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Row style={styles.line}>
        <PortChip port={motor.port} />
        <Text size="small" color="secondary" numberOfLines={1} style={styles.type}>
          {type}
        </Text>
        {motor.reversed && <Icon name="reversed" color="secondary" size={16} />}
      </Row>
      <View style={styles.picture}>
        <MotorPicture
          motor={motor}
          height={size.pictureHeight}
          turn={turn}
          arrow={<MovingArrow timeline={timeline} motor={motor} />}
        />
      </View>
      <Row style={styles.line}>
        <Text bold numberOfLines={1} style={styles.label}>
          {motor.label}
        </Text>
        <Text bold tabular color="primaryText">
          <Readout timeline={timeline} motor={motor} />
        </Text>
      </Row>
    </Touch>
  );
}

type MotorProps = Pick<Props, 'timeline' | 'motor'>;

function useValue(timeline: Timeline, motor: Motor, pace: 'readout' | 'resting') {
  return usePlayhead(pace, ({ elapsedMs, looped }) =>
    Math.round(valueAt(timeline, motor, elapsedMs, looped)),
  );
}

// These two listen to the playhead themselves, so that playing renders no tile, nor even its Text.

function Readout({ timeline, motor }: MotorProps) {
  return valueText(motor, useValue(timeline, motor, 'readout'));
}

function MovingArrow({ timeline, motor }: MotorProps) {
  return <SpeedArrow motor={motor} speed={useValue(timeline, motor, 'readout')} />;
}

const styles = StyleSheet.create({
  tile: { padding: space.sm, borderWidth: 1, borderRadius: radius.md },
  line: { gap: space.xs },
  type: { flex: 1, textAlign: 'right' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
