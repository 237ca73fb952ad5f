import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MotorPanel } from '@/components/motors/MotorPanel';
import { Timeline } from '@/components/timeline/Timeline';
import { Box } from '@/components/ui/layout/Box';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { PanelText } from '@/components/ui/text/Text';
import { useEditorStore } from '@/store/editor';
import { space, TARGET, useWindowShape } from '@/theme/metrics';
import { sizeEditor } from './editorSize';
import { FollowSwitch } from './FollowSwitch';
import { HintLine } from './HintLine';
import { Toolbar } from './Toolbar';
import { UndoButtons } from './UndoButtons';
import { FitButton, SelectButton } from './ViewButtons';

/** At this width the words of the switch break evenly in all three languages. */
const TWO_LINE_SWITCH = 118;

/** Motors above the timeline or, on a phone held sideways, beside it. */
export function Editor() {
  const shape = useWindowShape();
  const insets = useSafeAreaInsets();
  const motorCount = useEditorStore(({ project }) => project.motors.length);
  const hasGroups = useEditorStore(({ project }) => project.groups.length > 0);

  const { tablet, uprightPhone, sidewaysPhone, gutter } = shape;
  const paddingBottom = Math.max(insets.bottom, gutter);
  const barHeight = TARGET + 2 * (sidewaysPhone ? space.xs : space.sm);
  const width = shape.width - insets.left - insets.right - 2 * gutter;
  const height = shape.height - insets.top - barHeight - paddingBottom;
  const [lostHeight, setLostHeight] = useState(0);
  const size = useMemo(
    () => sizeEditor({ ...shape, width, height, lostHeight }, motorCount, hasGroups),
    [shape, width, height, lostHeight, motorCount, hasGroups],
  );

  return (
    <PanelText>
      {/* Scrolls only when banners or large text leave too little room. */}
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser gives a screen that lies behind another no height.
          if (layout.height > 0) setLostHeight(Math.round(height + paddingBottom - layout.height));
        }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.grow,
          sidewaysPhone && styles.sideways,
          { minHeight: size.leastHeight + paddingBottom, paddingBottom, paddingHorizontal: gutter },
        ]}
      >
        <Box style={{ width: size.motorsWidth }}>
          <MotorPanel grid={size.tiles} />
          {tablet ? (
            <Row style={styles.between}>
              <HintLine size={size} />
              <Box>
                <FollowSwitch />
              </Box>
            </Row>
          ) : (
            <>
              <Row style={styles.phoneTools}>
                <Box style={[styles.phoneSwitch, { maxWidth: TWO_LINE_SWITCH * shape.panelScale }]}>
                  <FollowSwitch />
                </Box>
                {uprightPhone && <UndoButtons />}
                <SelectButton iconOnly />
                <FitButton iconOnly />
              </Row>
              <HintLine size={size} />
            </>
          )}
        </Box>
        <Card style={[styles.timeline, { padding: size.timelinePadding }]}>
          <Toolbar wide={size.wide} />
          <Timeline size={size.strip} />
        </Card>
      </ScrollView>
    </PanelText>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  sideways: { flexDirection: 'row', gap: space.sm },
  between: { marginVertical: space.sm, gap: space.md },
  phoneTools: { marginTop: space.xs, gap: space.xs },
  phoneSwitch: { flexShrink: 1, marginRight: 'auto' },
  timeline: { flex: 1, gap: 0 },
});
