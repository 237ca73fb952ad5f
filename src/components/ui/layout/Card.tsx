import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, padding: space.md, gap: space.md },
});
