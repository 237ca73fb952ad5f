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
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, hint, onChange } = props;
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
          />
        ))}
      </Row>
      {hint && <Hint text={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
});
