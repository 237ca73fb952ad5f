import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MotorPanel } from '@/components/motors/MotorPanel';
import { FrameStrip } from '@/components/timeline/FrameStrip';
import { Card } from '@/components/ui/layout/Card';
import { PanelText } from '@/components/ui/text/Text';
import { useOpenProject } from '@/hooks/useOpenProject';
import { timelineOf } from '@/lib/motion/timeline';
import { clamp } from '@/lib/range';
import { space, useWindowShape } from '@/theme/metrics';
import { NextStep } from './NextStep';
import { Toolbar } from './Toolbar';
import { UndoButtons } from './UndoButtons';

/** The timeline's part of the window. It takes the room that a single row of tiles leaves. */
const TIMELINE_SHARE = { usual: 0.47, fewMotors: 0.56 };
const TIMELINE_HEIGHT = { min: 280, max: 520 };
const MOTORS_MIN_HEIGHT = 230;
const WIDE_TILE = 220;

/** Motors above the timeline or, on a phone held sideways, beside it. */
export function Editor() {
  const { id, loop, motors, frames } = useOpenProject();
  const { width, height, sidewaysPhone, uprightPhone, tablet, gutter, panelScale } =
    useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const timeline = timelineOf({ motors, frames });

  const oneRow = (motors.length + 1) * WIDE_TILE * panelScale <= width;
  const least = TIMELINE_HEIGHT.min * Math.sqrt(panelScale);
  const share = oneRow ? TIMELINE_SHARE.fewMotors : TIMELINE_SHARE.usual;
  const timelineHeight = clamp(height * share, least, TIMELINE_HEIGHT.max);
  const paddingBottom = Math.max(bottom, gutter);
  const minHeight =
    paddingBottom + (sidewaysPhone ? least : timelineHeight + MOTORS_MIN_HEIGHT * panelScale);

  return (
    <PanelText>
      {/* Scrolls only when banners or large text leave too little room. */}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.editor,
          sidewaysPhone && styles.sideways,
          { minHeight, paddingBottom, paddingHorizontal: gutter },
        ]}
      >
        <View style={styles.motors}>
          <MotorPanel projectId={id} timeline={timeline} tools={uprightPhone && <UndoButtons />} />
          <NextStep timeline={timeline} />
        </View>
        <Card
          style={[
            styles.timeline,
            !tablet && styles.tight,
            sidewaysPhone ? styles.beside : { height: timelineHeight },
          ]}
        >
          <Toolbar timeline={timeline} loop={loop} />
          <FrameStrip projectId={id} timeline={timeline} loop={loop} />
        </Card>
      </ScrollView>
    </PanelText>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: space.sm },
  sideways: { flexDirection: 'row' },
  motors: { flex: 3, gap: space.sm },
  timeline: { gap: 0 },
  tight: { padding: space.sm },
  beside: { flex: 5 },
});
