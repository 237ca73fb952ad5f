import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout/Row';
import { Dot } from '@/components/ui/text/Dot';
import { Text } from '@/components/ui/text/Text';
import type { Port } from '@/lib/kit';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

export function PortChip({ port }: { port: Port }) {
  const colors = useColors();
  return (
    <Row style={[styles.chip, { backgroundColor: colors.inset }]}>
      <Dot color={PORT_COLORS[port]} />
      <Text size="small" bold>
        {port}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
});
