import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { Box } from './Box';
import type { BoxProps } from './boxProps';

export function Card({ style, ...props }: BoxProps) {
  const colors = useColors();
  return (
    <Box
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, padding: space.md, gap: space.md },
});
