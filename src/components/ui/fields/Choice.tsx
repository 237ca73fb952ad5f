import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Hint } from '../text/Hint';
import { Text } from '../text/Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  hint?: string;
  /** Lays the options out as equal cells. */
  columns?: number;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, hint, columns, onChange } = props;
  const cell = columns ? [styles.cell, { flexBasis: `${100 / (columns + 1)}%` } as const] : null;
  return (
    <View style={styles.choice}>
      <Text bold>{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Button
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            look={option.value === value ? 'selected' : 'plain'}
            label={option.label}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={cell}
          />
        ))}
      </Row>
      {hint && <Hint text={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
  cell: { flexGrow: 1, paddingHorizontal: 0 },
});
