import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { readNumber, type Unit } from '@/lib/project/typedNumber';
import { fitToRange, type Range } from '@/lib/range';
import { useColors } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { radius, space, TARGET, useWindowShape } from '@/theme/metrics';
import { RepeatButton } from '../buttons/RepeatButton';
import { Row } from '../layout/Row';
import type { Typing } from '../sheets/useDraft';
import { Text } from '../text/Text';
import { FieldWarning } from './FieldWarning';
import { Input } from './Input';

interface Props {
  label: string;
  value: number;
  unit: Unit;
  range: Range;
  typing: Typing;
  onChange: (value: number) => void;
}

/** A stepper around a field. Typed text is judged when editing ends, never per keystroke. */
export function NumberField({ label, value, unit, range, typing, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { panelScale } = useWindowShape();
  const [typed, setTyped] = useState<string | null>(null);
  const [warning, setWarning] = useState<{ text: string; value: number } | null>(null);

  function judge(text: string) {
    const reading = readNumber(text, unit, range);
    const kept = reading.value ?? value;
    const withUnit = (amount: number) => t(`amount.${unit}`, { amount });
    const message =
      reading.problem &&
      t(`field.${reading.problem}`, {
        min: withUnit(range.min),
        max: withUnit(range.max),
        step: withUnit(range.step),
        value: withUnit(kept),
      });
    setTyped(null);
    setWarning(message ? { text: message, value: kept } : null);
    if (reading.value !== null) onChange(kept);
    return message && t('field.named', { label, warning: message });
  }

  function step(direction: 1 | -1) {
    const from = (typed === null ? null : readNumber(typed, unit, range).value) ?? value;
    onChange(fitToRange(from + direction * range.step, range));
    setWarning(null);
  }

  const shownWarning = warning?.value === value ? warning.text : null;
  return (
    <View style={[styles.field, { width: 2 * TARGET + 88 * panelScale }]}>
      <Row style={[styles.box, { borderColor: shownWarning ? colors.warning : colors.outline }]}>
        <RepeatButton icon="subtract" label={t('field.less', { label })} onStep={() => step(-1)} />
        <Input
          aria-label={label}
          value={typed ?? String(value)}
          keyboardType={keyboardFor(range)}
          selectTextOnFocus
          maxFontSizeMultiplier={panelScale}
          onChangeText={(text) => {
            setTyped(text);
            typing.begin(() => judge(text));
          }}
          onBlur={typing.end}
          onSubmitEditing={typing.end}
          style={styles.input}
        />
        <Text color="secondary" maxFontSizeMultiplier={panelScale} style={styles.unit}>
          {t(`unit.${unit}`)}
        </Text>
        <RepeatButton icon="add" label={t('field.more', { label })} onStep={() => step(1)} />
      </Row>
      {shownWarning && <FieldWarning text={shownWarning} />}
    </View>
  );
}

function keyboardFor(range: Range) {
  if (range.min >= 0) return 'number-pad';
  // Of the number keypads, only Android's has a minus sign.
  return Platform.select({
    android: 'numeric',
    ios: 'numbers-and-punctuation',
    default: 'default',
  } as const);
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { gap: 0, borderWidth: 1, borderRadius: radius.md },
  input: {
    ...fonts.bold,
    flex: 1,
    paddingHorizontal: 2,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  unit: { minWidth: 24 },
});
