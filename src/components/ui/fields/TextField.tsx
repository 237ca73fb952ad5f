import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import type { TextLength } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';
import { useColors } from '@/theme/colors';
import { radius, space, textSizes } from '@/theme/metrics';
import { Text } from '../text/Text';
import { FieldWarning } from './FieldWarning';
import { Input } from './Input';

interface Props extends TextInputProps {
  label: string;
  value: string;
  length: TextLength;
  /** An empty field is a fault only once the student has tried to save it. */
  triedSaving?: boolean;
}

/** What is wrong with a field's text, with the field's name, or null. */
export function textFault(t: TFunction, label: string, text: string, length: TextLength) {
  const problem = textProblem(text, length);
  return (
    problem && t('field.named', { label, warning: t(`field.${problem}`, { max: length.max }) })
  );
}

/** Has no `maxLength`, which would cut pinyin off before it becomes characters. */
export function BoxedInput({ warned, style, ...props }: TextInputProps & { warned: boolean }) {
  const colors = useColors();
  const borderColor = warned ? colors.warning : colors.outline;
  return <Input {...props} style={[styles.input, { borderColor }, style]} />;
}

/** For a sheet too small to scroll: it has its name above it, and a line below for its fault. */
export function TextField({ label, length, triedSaving, ...props }: Props) {
  const { t } = useTranslation();
  const problem = textProblem(props.value, length);
  const shown = problem === 'empty' && !triedSaving ? null : problem;
  return (
    <View style={styles.field}>
      <Text bold>{label}</Text>
      <BoxedInput aria-label={label} warned={shown !== null} {...props} />
      <View style={styles.fault}>
        {shown && <FieldWarning text={t(`field.${shown}`, { max: length.max })} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { borderWidth: 1, borderRadius: radius.md, paddingHorizontal: space.md },
  // Always there, or a fault would move Save from under the finger that raised it.
  fault: { minHeight: textSizes.small.lineHeight, marginBottom: -space.sm },
});
