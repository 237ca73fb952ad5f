import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text/Text';
import type { Motor } from '@/lib/project/model';
import { useScrubbingStore } from '@/store/scrubbing';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { MotorReadout } from './MotorReadout';

/** Covers tiles that do not all fit while the playhead is held, so that every value can be read. */
export function AllValues({ motors, columns }: { motors: readonly Motor[]; columns: number }) {
  const colors = useColors();
  if (!useScrubbingStore((state) => state.held)) return null;
  return (
    <View
      testID="all-values"
      style={[
        StyleSheet.absoluteFill,
        styles.table,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {motors.map((motor) => (
        <View
          key={motor.id}
          style={[
            styles.cell,
            { width: `${Math.floor(100 / columns)}%`, borderColor: PORT_COLORS[motor.port] },
          ]}
        >
          <Text size="small" numberOfLines={1} style={styles.label}>
            {motor.label}
          </Text>
          <Text size="small" bold tabular color="primaryText">
            <MotorReadout motor={motor} />
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    paddingLeft: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  cell: { flexDirection: 'row', paddingLeft: space.xs, paddingRight: 6, borderLeftWidth: 3 },
  label: { flex: 1 },
});
