import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/layout/Box';
import { useColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import { useEditorStore } from '@/store/editor';
import { boundsOf, boundsOfRange, spanAtTime, type StripLayout } from './stripLayout';

/** Marks the selected range or, while not selecting, the frame under the playhead. */
export function Highlight({ layout }: { layout: StripLayout }) {
  const colors = useColors();
  const range = useEditorStore((state) => state.selection.range);
  const active = useAtPlayhead('dials', ({ selection }, { elapsedMs }) =>
    selection.selecting ? null : spanAtTime(layout, elapsedMs),
  );
  const bounds = active === null ? range && boundsOfRange(layout, range) : boundsOf(layout, active);
  if (!bounds) return null;
  return (
    <Box
      testID={active === null ? 'selected-range' : 'active-frame'}
      style={[
        styles.highlight,
        bounds,
        { backgroundColor: colors.selected, borderColor: colors.selectedBorder },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 2,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
});
