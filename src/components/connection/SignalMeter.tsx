import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/colors';

/** Each bar lights above this strength in dBm. The top one needs a robot within arm's reach. */
const BAR_THRESHOLDS = [-Infinity, -85, -75, -65, -55];

export const MOST_BARS = BAR_THRESHOLDS.length;

export function barsFor(rssi: number | null): number {
  return BAR_THRESHOLDS.filter((threshold) => rssi !== null && rssi > threshold).length;
}

export function SignalMeter({ bars }: { bars: number }) {
  const colors = useColors();
  return (
    <View style={styles.meter}>
      {BAR_THRESHOLDS.map((threshold, index) => (
        <View
          key={threshold}
          style={[
            styles.bar,
            {
              height: 6 + 4 * index,
              backgroundColor: index < bars ? colors.primaryText : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 2 },
});
