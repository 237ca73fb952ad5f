import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StopButton } from '@/components/connection/StopButton';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import type { FrameRange } from '@/lib/project/model';
import { useConnected } from '@/store/connection';
import { useEditorStore } from '@/store/editor';
import {
  addBackwards,
  changeTempo,
  deleteRange,
  duplicateRange,
  playRange,
  selectAll,
} from '@/store/ranges';
import { space, useWindowShape } from '@/theme/metrics';
import { EndSelectingButton } from './EndSelectingButton';
import { rangeTitle } from './groupText';
import { useRangeLength } from './useRangeLength';

/** The window widths, at the usual text size, from which more and more fits in the row. */
const MEDIUM = 730;
const WIDE = 1080;
const WIDEST = 1240;

function useRoom() {
  const { tablet, width, panelScale } = useWindowShape();
  const room = tablet ? width / panelScale : 0;
  return { tablet, medium: room >= MEDIUM, wide: room >= WIDE, widest: room >= WIDEST };
}

/** Takes the toolbar's place while frames are being selected. Play and Stop keep their order. */
export function RangeToolbar() {
  const { t } = useTranslation();
  const { wide } = useRoom();
  const connected = useConnected();
  const range = useEditorStore((state) => state.selection.range);
  return (
    <Row style={!wide && styles.tight}>
      <EndSelectingButton />
      <Button
        testID="play-range"
        look="primary"
        icon="play"
        iconOnly={!wide}
        label={t('range.play')}
        disabled={!connected || !range}
        onPress={playRange}
        style={styles.snug}
      />
      <StopButton
        testID="stop"
        icon="stop"
        iconOnly={!wide}
        label={t('common.stop')}
        style={styles.snug}
      />
      <View style={styles.summary}>{range && <Summary range={range} />}</View>
      {range ? (
        <Tools />
      ) : (
        <Button testID="select-all" label={t('range.all')} onPress={selectAll} />
      )}
    </Row>
  );
}

/** Two lines in the height of a button leave no room for larger text. More says the same. */
function Summary({ range }: { range: FrameRange }) {
  const { t } = useTranslation();
  const { wide } = useRoom();
  const length = useRangeLength(range);
  const title = rangeTitle(t, range);
  const numbers = [...new Set([range.first + 1, range.last + 1])].join('–');
  const line = { size: 'small', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <View
      testID="range-summary"
      role="status"
      accessible
      aria-live="polite"
      aria-label={`${title}, ${length}`}
    >
      <Text {...line} bold>
        {wide ? title : numbers}
      </Text>
      <Text {...line} color="secondary">
        {length}
      </Text>
    </View>
  );
}

/** As many tools as fit in the row. More has the rest. */
function Tools() {
  const { t } = useTranslation();
  const { tablet, medium, wide, widest } = useRoom();
  const projectId = useEditorStore((state) => state.projectId);
  const opening = (sheet: 'repeat' | 'turn-steadily' | 'range-options') => () =>
    router.navigate(`/project/${projectId}/${sheet}`);
  return (
    <>
      <Tool testID="repeat-range" label={t('range.repeat')} onPress={opening('repeat')} />
      {wide && (
        <Tool testID="duplicate-range" label={t('common.duplicate')} onPress={duplicateRange} />
      )}
      {tablet && (
        <>
          <Tool testID="slower" label={t('range.slower')} onPress={() => changeTempo('slower')} />
          <Tool testID="faster" label={t('range.faster')} onPress={() => changeTempo('faster')} />
        </>
      )}
      {medium && (
        <Tool
          testID="add-backwards"
          singleTap
          label={t('range.backwards')}
          onPress={addBackwards}
        />
      )}
      {widest && (
        <>
          <Tool
            testID="turn-steadily"
            label={t('range.steadily')}
            onPress={opening('turn-steadily')}
          />
          <Tool testID="delete-range" label={t('common.delete')} onPress={deleteRange} />
        </>
      )}
      <Button
        testID="range-more"
        icon="menu"
        iconOnly
        label={t('range.more')}
        onPress={opening('range-options')}
      />
    </>
  );
}

function Tool(props: ComponentProps<typeof Button>) {
  const { tablet } = useRoom();
  return <Button {...props} style={tablet ? styles.snug : styles.slim} />;
}

const styles = StyleSheet.create({
  tight: { gap: space.xs },
  snug: { paddingHorizontal: 10 },
  slim: { paddingHorizontal: space.xs },
  summary: { flex: 1 },
});
