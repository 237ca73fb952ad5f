import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import type { TextLength } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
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
export function TextField({ label, length, triedSaving, ...props }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const problem = textProblem(props.value, length);
  const shown = problem === 'empty' && !triedSaving ? null : problem;
  return (
    <View style={styles.field}>
      <Text bold>{label}</Text>
      <Input
        aria-label={label}
        {...props}
        style={[styles.input, { borderColor: shown ? colors.warning : colors.outline }]}
      />
      {shown && <FieldWarning text={t(`field.${shown}`, { max: length.max })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { borderWidth: 1, borderRadius: radius.md, paddingHorizontal: space.md },
});
