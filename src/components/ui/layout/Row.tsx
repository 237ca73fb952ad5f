import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/metrics';

interface Props extends ViewProps {
  wrap?: boolean;
}

export function Row({ wrap, style, ...props }: Props) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
