import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { valueText } from '@/components/motors/valueText';
import { Dot } from '@/components/ui/Dot';
import { Text } from '@/components/ui/Text';
import type { MotorSummary } from '@/lib/motion/frameSummary';
import { PORT_COLORS } from '@/theme/colors';
import { space, useWindowShape } from '@/theme/metrics';

export function FrameSummary({ summaries }: { summaries: MotorSummary[] }) {
  const { t } = useTranslation();
  const cells = useWindowShape().short ? 2 : 4;
  const shown = summaries.length > cells ? summaries.slice(0, cells - 1) : summaries;
  return (
    <View style={styles.summary}>
      {shown.map(({ motor, value, changed }) => (
        <View key={motor.id} style={styles.cell}>
          <Dot color={PORT_COLORS[motor.port]} />
          <Text
            size="small"
            bold={changed}
            color={changed ? 'text' : 'secondary'}
            numberOfLines={1}
          >
            {motor.port} {valueText(motor, value)}
          </Text>
        </View>
      ))}
      {shown.length < summaries.length && (
        <Text size="small" color="secondary" numberOfLines={1} style={styles.cell}>
          {t('frame.more', { amount: summaries.length - shown.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: space.sm,
    paddingBottom: space.xs,
  },
  cell: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 3 },
});
