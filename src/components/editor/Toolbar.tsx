import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatSeconds } from '@/i18n/format';
import type { Timeline } from '@/lib/motion/timeline';
import { toggleLoop } from '@/lib/project/projectEdits';
import { useConnected } from '@/store/connection';
import { edit } from '@/store/editor';
import { player } from '@/store/playback';
import { restPlayhead, usePlayheadStore } from '@/store/playhead';
import { space, useWindowShape } from '@/theme/metrics';

export function Toolbar({ timeline, loop }: { timeline: Timeline; loop: boolean }) {
  const { t } = useTranslation();
  const { compact } = useWindowShape();
  const connected = useConnected();

  function goToStart() {
    if (connected) player.goToStart(timeline.motors);
    restPlayhead(0);
  }

  return (
    <Row style={compact && styles.tight}>
      <Button
        testID="connect"
        icon="bluetooth"
        iconOnly={compact}
        label={t('connect.title')}
        onPress={() => router.navigate('/connect')}
      />
      <Button
        testID="play"
        look="primary"
        icon="play"
        iconOnly={compact}
        label={t('editor.play')}
        disabled={!connected || timeline.frames.length === 0}
        onPress={() => player.play(timeline, { loop })}
      />
      <Button
        testID="stop"
        icon="stop"
        iconOnly={compact}
        label={t('common.stop')}
        onPress={() => player.stop()}
      />
      <Button
        testID="loop"
        role="switch"
        aria-checked={loop}
        look={loop ? 'selected' : 'plain'}
        icon="loop"
        iconOnly={compact}
        label={t('editor.loop')}
        onPress={() => edit(toggleLoop)}
      />
      <Button icon="home" iconOnly={compact} label={t('editor.goToStart')} onPress={goToStart} />
      <TimeReadout totalMs={timeline.totalMs} small={compact} />
    </Row>
  );
}

function TimeReadout({ totalMs, small }: { totalMs: number; small: boolean }) {
  const { t } = useTranslation();
  const now = usePlayheadStore((state) => formatSeconds(state.readout.elapsedMs));
  const look = {
    size: small ? 'small' : 'body',
    tabular: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <View style={[styles.time, !small && styles.inLine]}>
      <Text testID="elapsed" bold color="primaryText" {...look}>
        {now}
      </Text>
      <Text testID="total" {...look}>
        / {t('amount.seconds', { amount: formatSeconds(totalMs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.xs },
  time: { flex: 1, alignItems: 'flex-end' },
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
});
