import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import type { Unit } from '@/lib/project/typedNumber';
import { fonts } from '@/theme/fonts';
import { radius } from '@/theme/metrics';
import { Text } from '../text/Text';
import { Input } from './Input';
import { StepButton } from './StepButton';
import { useNumberField, type NumberFieldProps } from './useNumberField';

const KEYBOARDS: Record<Unit, KeyboardTypeOptions> = {
  milliseconds: 'decimal-pad',
  degrees: 'number-pad',
  // Of the number keypads, only Android's has a minus sign.
  percent: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
};

/** A stepper around a field. */
export function NumberField(props: NumberFieldProps) {
  const { label, text, unit, onType, onFinish } = props;
  const { panelScale, box, unitText, less, more } = useNumberField(props);
  return (
    <View style={[styles.box, box]}>
      <StepButton {...less} />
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
        {unitText}
      </Text>
      <StepButton {...more} />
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
