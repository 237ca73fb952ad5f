import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '@/theme/metrics';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Touch } from './Touch';

interface Props {
  testID?: string;
  icon: IconName;
  label: string;
  danger?: boolean;
  /** Disables the item, and is shown under it. */
  whyNot?: string | false | null;
  onPress: () => void;
}

export function MenuItem({ icon, label, danger, whyNot, ...touch }: Props) {
  const ink = danger ? 'dangerText' : 'text';
  return (
    <View>
      <Touch {...touch} label={label} disabled={Boolean(whyNot)} style={styles.item}>
        <Icon name={icon} color={ink} />
        <Text bold color={ink} style={styles.words}>
          {label}
        </Text>
      </Touch>
      {whyNot && (
        <Text size="small" color="secondary" style={styles.reason}>
          {whyNot}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  reason: { marginLeft: 36, marginTop: -space.sm, marginBottom: space.xs, pointerEvents: 'none' },
});
