import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/colors';
import { space, TARGET } from '@/theme/metrics';
import { Touch } from '../buttons/Touch';
import { Box } from '../layout/Box';
import { Text } from '../text/Text';

interface Props {
  text: string;
  /** Spoken in place of `text`, where several toggles share their words. */
  label?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose words are part of its target. */
export function Toggle({ text, label = text, value, disabled, onChange }: Props) {
  const colors = useColors();
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Box
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.primary : colors.outline },
        ]}
      >
        <Box style={[styles.knob, { backgroundColor: colors.onFill }]} />
      </Box>
      <Text style={styles.words}>{text}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
  },
  track: { width: 50, padding: 2, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  knob: { width: 26, height: 26, borderRadius: 13 },
  words: { flexShrink: 1 },
});
