import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <View style={styles.state}>
      <Icon name={icon} color="primaryText" size={56} />
      <Text role="heading" size="title" style={styles.words}>
        {title}
      </Text>
      <Text color="secondary" style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  words: { maxWidth: 440, textAlign: 'center' },
});
