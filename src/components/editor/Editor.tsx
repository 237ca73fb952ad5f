import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MotorPanel } from '@/components/motors/MotorPanel';
import { FrameStrip } from '@/components/timeline/FrameStrip';
import { Card } from '@/components/ui/Card';
import { PanelText } from '@/components/ui/Text';
import { useOpenProject } from '@/hooks/useOpenProject';
import { timelineOf } from '@/lib/motion/timeline';
import { clamp } from '@/lib/range';
import { space, useWindowShape } from '@/theme/metrics';
import { NextStep } from './NextStep';
import { Toolbar } from './Toolbar';
import { UndoButtons } from './UndoButtons';

const TIMELINE_HEIGHT = { share: 0.47, min: 280, max: 460 };

/** Motors above the timeline or, on a phone held sideways, beside it. */
export function Editor() {
  const { id, loop, motors, frames } = useOpenProject();
  const { height, narrow, short, compact, gutter, panelScale } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const timeline = timelineOf({ motors, frames });

  const { share, min, max } = TIMELINE_HEIGHT;
  const timelineSize = short
    ? styles.beside
    : { height: clamp(height * share, min * Math.sqrt(panelScale), max) };

  return (
    <PanelText>
      <View
        style={[
          styles.editor,
          short && styles.sideways,
          { paddingHorizontal: gutter, paddingBottom: Math.max(bottom, gutter) },
        ]}
      >
        <View style={styles.motors}>
          <MotorPanel projectId={id} timeline={timeline} tools={narrow && <UndoButtons />} />
          <NextStep timeline={timeline} />
        </View>
        <Card style={[styles.timeline, compact && styles.tight, timelineSize]}>
          <Toolbar timeline={timeline} loop={loop} />
          <FrameStrip projectId={id} timeline={timeline} loop={loop} />
        </Card>
      </View>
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
