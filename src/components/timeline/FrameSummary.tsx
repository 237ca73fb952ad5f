import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { valueText } from '@/components/motors/valueText';
import { Dot } from '@/components/ui/text/Dot';
import { Text } from '@/components/ui/text/Text';
import type { MotorSummary } from '@/lib/motion/frameSummary';
import { PORT_COLORS } from '@/theme/colors';
import { space } from '@/theme/metrics';

interface Cell {
  text: string;
  color?: string;
  changed?: boolean;
}

/** As many motors as fit in `room` cells, the last of which counts any that are left out. */
export function summaryCells(t: TFunction, summaries: MotorSummary[], room: number): Cell[] {
  const shown = summaries.length > room ? summaries.slice(0, room - 1) : summaries;
  const cells = shown.map(({ motor, value, changed }) => ({
    text: `${motor.port} ${valueText(motor, value)}`,
    color: PORT_COLORS[motor.port],
    changed,
  }));
  const amount = summaries.length - shown.length;
  return amount > 0 ? [...cells, { text: t('frame.more', { amount }) }] : cells;
}

export function FrameSummary({ cells }: { cells: Cell[] }) {
  const rows = Math.ceil(cells.length / 2);
  return (
    <View style={styles.summary}>
      {[cells.slice(0, rows), cells.slice(rows)].map((column, side) => (
        <View key={side} style={styles.column}>
          {column.map(({ text, color, changed }, row) => (
            <View key={row} style={styles.cell}>
              {color && <Dot color={color} />}
              <Text
                size="small"
                bold={changed}
                color={changed ? 'text' : 'secondary'}
                numberOfLines={1}
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', paddingLeft: space.sm, paddingBottom: space.xs },
  column: { flex: 1 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
