import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import type { Unit } from '@/lib/project/typedNumber';
import { useColors } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { radius, TARGET, useWindowShape } from '@/theme/metrics';
import { Text } from '../text/Text';
import { Input } from './Input';
import { StepButton } from './StepButton';

const KEYBOARDS: Record<Unit, KeyboardTypeOptions> = {
  milliseconds: 'decimal-pad',
  degrees: 'number-pad',
  // Of the number keypads, only Android's has a minus sign.
  percent: Platform.select({
    android: 'numeric',
    ios: 'numbers-and-punctuation',
    default: 'default',
  }),
};

/** Room for the longest number and its unit. */
const WIDTHS: Record<Unit, number> = { milliseconds: 92, degrees: 62, percent: 62 };

interface Props {
  label: string;
  text: string;
  unit: Unit;
  /** Marks the field that the sheet's message is about. */
  warned: boolean;
  onType: (text: string) => void;
  onFinish: () => void;
  onStep: (direction: 1 | -1) => void;
}

/** A stepper around a field. */
export function NumberField({ label, text, unit, warned, onType, onFinish, onStep }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { panelScale } = useWindowShape();
  const look = {
    width: 2 * TARGET + 2 + WIDTHS[unit] * panelScale,
    borderColor: warned ? colors.warning : colors.outline,
  };
  return (
    <View style={[styles.box, look]}>
      <StepButton sign="−" label={t('field.less', { label })} onStep={() => onStep(-1)} />
      <Input
        aria-label={label}
        value={text}
        keyboardType={KEYBOARDS[unit]}
        selectTextOnFocus
        maxFontSizeMultiplier={panelScale}
        onChangeText={onType}
        onBlur={onFinish}
        onSubmitEditing={onFinish}
        style={styles.input}
      />
      <Text color="secondary" maxFontSizeMultiplier={panelScale} style={styles.unit}>
        {t(`unit.${unit}`)}
      </Text>
      <StepButton sign="+" label={t('field.more', { label })} onStep={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  input: {
    ...fonts.bold,
    flex: 1,
    paddingHorizontal: 2,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  unit: { minWidth: 16 },
});
