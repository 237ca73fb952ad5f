import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MotorPicture } from '@/components/motors/MotorPicture';
import { PortChip } from '@/components/motors/PortChip';
import { valueText } from '@/components/motors/valueText';
import { SpeedArrow } from '@/components/motors/Wheel';
import { Slider } from '@/components/ui/drag/Slider';
import { NumberField } from '@/components/ui/fields/NumberField';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Row } from '@/components/ui/layout/Row';
import { useDraftPart, type Draft } from '@/components/ui/sheets/useDraft';
import { Text } from '@/components/ui/text/Text';
import { rangeOf, valueIn, type Frame, type FrameValue, type Motor } from '@/lib/project/model';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { space, TARGET, useWindowShape } from '@/theme/metrics';

interface Props {
  motor: Motor;
  /** Its angle or speed at the end of the frame before. */
  previous: number;
  draft: Draft<Frame>;
}

/** One motor's row in the frame editor. */
export function MotorControl({ motor, previous, draft }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tablet } = useWindowShape();
  const value = useDraftPart(draft, (frame) => valueIn(frame, motor));
  const isServo = motor.type === 'servo';
  const shown = value.hold ? previous : value.target;
  const range = rangeOf(motor);
  const label = t(isServo ? 'frame.angle' : 'frame.speed', { label: motor.label });

  const change = (fields: Partial<FrameValue>) =>
    draft.update((frame) => ({
      ...frame,
      values: { ...frame.values, [motor.id]: { ...valueIn(frame, motor), ...fields } },
    }));
  // Setting a speed is the opposite of holding the last one.
  const setTarget = (target: number) => change({ target, hold: false });

  const name = (
    <View style={tablet ? styles.name : styles.grow}>
      <PortChip port={motor.port} />
      <Text bold numberOfLines={2}>
        {motor.label}
      </Text>
    </View>
  );
  const slider = (
    <Row style={styles.grow}>
      <View style={styles.picture}>
        <MotorPicture
          motor={motor}
          arrow={<SpeedArrow motor={motor} speed={shown} />}
          height={TARGET - space.xs}
          turn={isServo && { transform: [{ rotate: `${shown}deg` }] }}
        />
      </View>
      <View style={styles.grow}>
        <Slider
          label={t('frame.slider', { label })}
          value={shown}
          valueText={valueText(motor, shown)}
          range={range}
          color={value.hold ? colors.outline : PORT_COLORS[motor.port]}
          mark={previous}
          onChange={setTarget}
        />
      </View>
    </Row>
  );

  return (
    <View style={[styles.control, { borderColor: colors.divider }]}>
      <Row style={styles.line}>
        {name}
        {tablet && slider}
        <NumberField
          label={label}
          value={shown}
          unit={isServo ? 'degrees' : 'percent'}
          range={range}
          typing={draft.typing}
          onChange={setTarget}
        />
      </Row>
      {!tablet && <Row>{slider}</Row>}
      {!isServo && (
        <View style={tablet && styles.hold}>
          <Toggle
            text={t('frame.hold')}
            label={t('frame.holdFor', { label: motor.label })}
            value={value.hold}
            onChange={(hold) => change({ hold })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingVertical: space.sm, borderTopWidth: 1 },
  line: { alignItems: 'flex-start' },
  name: { width: 130 },
  grow: { flex: 1 },
  picture: { width: 76, alignItems: 'center' },
  hold: { alignSelf: 'flex-end', marginTop: -space.sm },
});
