import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { StopButton } from '@/components/connection/StopButton';
import { RangeToolbar } from '@/components/ranges/RangeToolbar';
import { Button } from '@/components/ui/buttons/Button';
import { Box } from '@/components/ui/layout/Box';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { formatSeconds } from '@/i18n/format';
import { useQuickT } from '@/i18n/quickT';
import { useConnected } from '@/store/connection';
import { useEditorStore } from '@/store/editor';
import { toggleLoop } from '@/store/edits';
import { usePlayhead } from '@/store/playhead';
import { goToStart, play } from '@/store/playing';
import { space, TARGET, useWindowShape } from '@/theme/metrics';
import { SwitchButton } from './SwitchButton';
import { FitButton, SelectButton } from './ViewButtons';

/** One row, whatever it holds. A phone has Select and Fit above it. */
export function Toolbar({ wide }: { wide: boolean }) {
  const { tablet } = useWindowShape();
  const selecting = useEditorStore(({ selection }) => selection.selecting);

  return (
    <Row style={[styles.toolbar, !wide && styles.tight]}>
      {selecting ? (
        <Box style={styles.grow}>
          <RangeToolbar />
        </Box>
      ) : (
        <>
          <PlayButtons wide={wide} />
          <TimeReadout wide={wide} />
          {tablet && <SelectButton />}
        </>
      )}
      {tablet && <FitButton iconOnly={selecting || !wide} />}
    </Row>
  );
}

function PlayButtons({ wide }: { wide: boolean }) {
  const t = useQuickT();
  const { tablet } = useWindowShape();
  const connected = useConnected();
  const loop = useEditorStore(({ project }) => project.loop);
  const empty = useEditorStore(({ project }) => project.frames.length === 0);

  return (
    <>
      <Button
        testID="connect"
        icon="bluetooth"
        iconOnly={!wide}
        label={t('connect.title')}
        onPress={() => router.navigate('/connect')}
      />
      <Button
        testID="play"
        look="primary"
        icon="play"
        iconOnly={!tablet}
        label={t('editor.play')}
        disabled={!connected || empty}
        onPress={play}
      />
      <StopButton testID="stop" icon="stop" iconOnly={!tablet} label={t('common.stop')} />
      <SwitchButton
        testID="loop"
        on={loop}
        icon="loop"
        iconOnly={!wide}
        label={t('editor.loop')}
        onPress={toggleLoop}
      />
      <Button icon="toStart" iconOnly={!wide} label={t('editor.goToStart')} onPress={goToStart} />
    </>
  );
}

function TimeReadout({ wide }: { wide: boolean }) {
  const t = useQuickT();
  const totalMs = useEditorStore(({ timeline }) => timeline.totalMs);
  const total = t('amount.seconds', { amount: formatSeconds(totalMs) });
  // Two lines beside five buttons leave no room for larger text.
  const look = {
    size: wide ? 'body' : 'small',
    allowFontScaling: wide,
    tabular: true,
    numberOfLines: 1,
  } as const;
  return (
    <Box style={[styles.grow, wide ? styles.oneLine : styles.twoLines]}>
      <Text testID="elapsed" {...look} bold color="primaryText">
        <ElapsedSeconds />
      </Text>
      <Text testID="total" {...look}>
        {wide ? `/ ${total}` : total}
      </Text>
    </Box>
  );
}

function ElapsedSeconds() {
  return usePlayhead('readout', ({ elapsedMs }) => formatSeconds(elapsedMs));
}

const styles = StyleSheet.create({
  toolbar: { height: TARGET },
  tight: { gap: space.xs },
  grow: { flex: 1 },
  twoLines: { alignItems: 'flex-end' },
  oneLine: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.sm,
  },
});
