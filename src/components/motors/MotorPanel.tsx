import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AddSlot } from '@/components/ui/buttons/AddSlot';
import { Row } from '@/components/ui/layout/Row';
import { Hint } from '@/components/ui/text/Hint';
import { Text } from '@/components/ui/text/Text';
import type { Timeline } from '@/lib/motion/timeline';
import { MAX_MOTORS } from '@/lib/project/model';
import { space, useWindowShape } from '@/theme/metrics';
import { MotorTile } from './MotorTile';
import { TILE_GAP, tileSize } from './tileSize';

interface Props {
  projectId: string;
  timeline: Timeline;
  /** Shown at the right of the heading. */
  tools?: ReactNode;
}

export function MotorPanel({ projectId, timeline, tools }: Props) {
  const { t } = useTranslation();
  const { width, height, tablet, gutter, panelScale } = useWindowShape();
  const [area, setArea] = useState({ width: width - 2 * gutter, height: height / 3 });
  const { motors } = timeline;
  // A phone shows few tiles, and a slot after the last one would be out of sight.
  const addInHeading = !tablet && motors.length > 0;
  const size = tileSize(motors.length + (addInHeading ? 0 : 1), area, panelScale);
  const full = motors.length >= MAX_MOTORS;
  const reason = full && <Hint text={t('motor.full', { max: MAX_MOTORS })} />;

  const add = (
    <AddSlot
      testID="add-motor"
      label={t('motor.add')}
      iconOnly={addInHeading}
      disabled={full}
      onPress={() =>
        router.navigate({ pathname: '/project/[projectId]/motor', params: { projectId } })
      }
      style={!addInHeading && { width: size.width, height: size.height }}
    />
  );

  return (
    <View style={styles.panel}>
      <Row>
        <Text role="heading" bold>
          {t('motor.heading')}
        </Text>
        <Text size="small" color="secondary" tabular numberOfLines={1} style={styles.count}>
          {motors.length} / {MAX_MOTORS}
        </Text>
        {addInHeading && add}
        {tools}
      </Row>
      <ScrollView
        nestedScrollEnabled
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {addInHeading && reason && <View style={styles.wholeRow}>{reason}</View>}
        {motors.map((motor) => (
          <MotorTile
            key={motor.id}
            projectId={projectId}
            timeline={timeline}
            motor={motor}
            size={size}
          />
        ))}
        {!addInHeading && add}
        {!addInHeading && reason && (
          <View style={[styles.reason, { width: size.width }]}>{reason}</View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.sm },
  count: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  wholeRow: { width: '100%' },
  reason: { justifyContent: 'center' },
});
