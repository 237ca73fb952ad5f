import { StyleSheet } from 'react-native';
import { space } from '@/theme/metrics';
import { Box } from './Box';
import type { BoxProps } from './boxProps';

interface Props extends BoxProps {
  wrap?: boolean;
}

export function Row({ wrap, style, ...props }: Props) {
  return <Box {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
