import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StopButton } from '@/components/connection/StopButton';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { formatSeconds } from '@/i18n/format';
import type { Timeline } from '@/lib/motion/timeline';
import { toggleLoop } from '@/lib/project/projectEdits';
import { useConnected } from '@/store/connection';
import { edit } from '@/store/editor';
import { player } from '@/store/playback';
import { restPlayhead, usePlayhead } from '@/store/playhead';
import { space, useWindowShape } from '@/theme/metrics';

export function Toolbar({ timeline, loop }: { timeline: Timeline; loop: boolean }) {
  const { t } = useTranslation();
  const { tablet } = useWindowShape();
  const connected = useConnected();

  function goToStart() {
    if (connected) player.goToStart(timeline.motors);
    restPlayhead(0);
  }

  return (
    <Row wrap style={!tablet && styles.tight}>
      <Button
        testID="connect"
        icon="bluetooth"
        iconOnly={!tablet}
        label={t('connect.title')}
        onPress={() => router.navigate('/connect')}
      />
      <Button
        testID="play"
        look="primary"
        icon="play"
        iconOnly={!tablet}
        label={t('editor.play')}
        disabled={!connected || timeline.frames.length === 0}
        onPress={() => player.play(timeline, { loop })}
      />
      <StopButton testID="stop" icon="stop" iconOnly={!tablet} label={t('common.stop')} />
      <Button
        testID="loop"
        role="switch"
        aria-checked={loop}
        look={loop ? 'selected' : 'plain'}
        icon="loop"
        iconOnly={!tablet}
        label={t('editor.loop')}
        onPress={() => edit(toggleLoop)}
      />
      <Button icon="home" iconOnly={!tablet} label={t('editor.goToStart')} onPress={goToStart} />
      <TimeReadout totalMs={timeline.totalMs} />
    </Row>
  );
}

/** Two short lines where that keeps it beside the buttons; otherwise one, which may go under them. */
function TimeReadout({ totalMs }: { totalMs: number }) {
  const { t } = useTranslation();
  const { tablet, uprightPhone, panelScale } = useWindowShape();
  const total = t('amount.seconds', { amount: formatSeconds(totalMs) });
  const size = tablet ? 'body' : 'small';
  const stacked = !uprightPhone || panelScale === 1;
  return (
    <View style={[styles.time, !stacked && styles.oneLine]}>
      <Text testID="elapsed" size={size} bold tabular color="primaryText">
        <ElapsedSeconds />
      </Text>
      <Text testID="total" size={size} tabular>
        {stacked ? total : ` / ${total}`}
      </Text>
    </View>
  );
}

function ElapsedSeconds() {
  return usePlayhead('readout', ({ elapsedMs }) => formatSeconds(elapsedMs));
}

const styles = StyleSheet.create({
  tight: { gap: space.xs },
  time: { flexGrow: 1, alignItems: 'flex-end' },
  oneLine: { flexDirection: 'row', justifyContent: 'flex-end' },
});
