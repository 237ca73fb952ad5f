import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraftNumber, useDraftNumber } from '@/components/drafts/DraftNumber';
import { fieldLabel } from '@/components/drafts/fieldText';
import { valueText } from '@/components/motors/valueText';
import { Slider } from '@/components/ui/drag/Slider';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Text } from '@/components/ui/text/Text';
import { useQuickT } from '@/i18n/quickT';
import { valueBeforeDraft } from '@/lib/editor/draftNumbers';
import { rangeOf, type Motor } from '@/lib/project/model';
import { setHold } from '@/store/draft';
import { useEditorStore } from '@/store/editor';
import { setNumber } from '@/store/typing';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { space, useWindowShape } from '@/theme/metrics';

interface Props {
  motor: Motor;
  /** Servos stand two to a row. A DC motor keeps a whole one, for its switch. */
  paired: boolean;
}

/** One motor's row in the frame editor. It reads its own part of the draft, and redraws alone. */
export const MotorControl = memo(function MotorControl({ motor, paired }: Props) {
  const t = useQuickT();
  const { uprightPhone } = useWindowShape();
  const hold = useEditorStore((state) => state.pending?.frame?.values[motor.id]?.hold ?? false);
  const label = fieldLabel(t, motor);
  const half = paired && motor.type === 'servo';

  const holdToggle = motor.type === 'dc' && (
    <Toggle
      text={t('frame.hold')}
      label={t('frame.holdFor', { label: motor.label })}
      value={hold}
      onChange={(on) => setHold(motor, on)}
    />
  );
  return (
    <View style={[styles.row, uprightPhone && styles.wrap, half && styles.half]}>
      <Text
        bold
        numberOfLines={2}
        style={uprightPhone ? styles.line : [styles.name, paired && styles.shortName]}
      >
        <Text size="small" color="secondary">{`${motor.port}  `}</Text>
        {motor.label}
      </Text>
      <MotorSlider motor={motor} hold={hold} label={t('frame.slider', { label })} />
      {!uprightPhone && holdToggle}
      <DraftNumber field={motor} label={label} />
      {uprightPhone && holdToggle && <View style={styles.line}>{holdToggle}</View>}
    </View>
  );
});

function MotorSlider({ motor, hold, label }: { motor: Motor; hold: boolean; label: string }) {
  const colors = useColors();
  const value = useDraftNumber(motor);
  const before = useEditorStore((state) => valueBeforeDraft(state, motor));
  return (
    <Slider
      label={label}
      value={value}
      valueText={valueText(motor, value)}
      range={rangeOf(motor)}
      color={hold ? colors.outline : PORT_COLORS[motor.port]}
      mark={before}
      onChange={(target) => setNumber(motor, target)}
    />
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  half: { width: '49%' },
  wrap: { flexWrap: 'wrap' },
  line: { width: '100%' },
  name: { width: '19%' },
  shortName: { width: 116 },
});
