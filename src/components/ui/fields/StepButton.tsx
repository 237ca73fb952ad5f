import { StyleSheet } from 'react-native';
import { TARGET } from '@/theme/metrics';
import { Touch } from '../buttons/Touch';
import { Text } from '../text/Text';
import { useStepping, type StepButtonProps } from './useStepping';

export function StepButton({ sign, label, onStep }: StepButtonProps) {
  const { hold, release, press } = useStepping(onStep);
  return (
    <Touch
      label={label}
      onPressIn={hold}
      onPressOut={release}
      onPress={press}
      style={styles.button}
    >
      <Text size="title" allowFontScaling={false}>
        {sign}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
