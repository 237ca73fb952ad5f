import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createRowScroller } from '@/components/motors/rowScroller';
import { AddSlot } from '@/components/ui/buttons/AddSlot';
import { Box } from '@/components/ui/layout/Box';
import { useQuickT } from '@/i18n/quickT';
import { MAX_FRAMES } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';
import { addFrame } from '@/store/edits';
import { useFit } from '@/store/fit';
import { TARGET } from '@/theme/metrics';
import { FrameStrip } from './FrameStrip';
import { LaneNames } from './LaneNames';
import { ADD_WIDTH, bandHeight, type StripSize } from './stripSize';

/** The lanes' names, the strip, and "+", which stays under a finger that taps it again and again. */
export function Timeline({ size }: { size: StripSize }) {
  const t = useQuickT();
  const [lanes] = useState(createRowScroller);
  const fit = useFit();
  const empty = useEditorStore(({ project }) => project.frames.length === 0);
  const full = useEditorStore(({ project }) => project.frames.length >= MAX_FRAMES);
  const top = useEditorStore(({ project }) => bandHeight(project.groups.length > 0));

  return (
    <Box style={styles.timeline}>
      <LaneNames size={size} scroller={lanes} top={top} />
      {!empty && <FrameStrip size={size} lanes={lanes} />}
      {!fit && (
        <AddSlot
          testID="add-frame"
          label={t('frame.add')}
          iconOnly={!empty}
          disabled={full}
          onPress={addFrame}
          style={[styles.add, empty && styles.addFirst, { marginTop: top }]}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, flexDirection: 'row' },
  add: { marginLeft: ADD_WIDTH - TARGET },
  addFirst: { flex: 1 },
});
