import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Row } from '@/components/ui/layout/Row';
import { useDraftPart, type Draft } from '@/components/ui/sheets/useDraft';
import { Hint } from '@/components/ui/text/Hint';
import { useEndMotionOnClose } from '@/hooks/useEndMotionOnClose';
import { servosOf, valueIn, type Frame, type Motor } from '@/lib/project/model';
import { useConnected } from '@/store/connection';
import { player, useMotion, usePlaybackStore } from '@/store/playback';
import { space } from '@/theme/metrics';

export function TestFrameButton({ onTest }: { onTest: () => void }) {
  const { t } = useTranslation();
  const connected = useConnected();
  const testing = useMotion('testFrame');
  useEndMotionOnClose('testFrame');
  return testing ? (
    <Button icon="stop" label={t('common.stop')} onPress={() => player.stop()} />
  ) : (
    <Button icon="play" label={t('frame.test')} disabled={!connected} onPress={onTest} />
  );
}

/** The switch shows the player's own state, so whatever stops the robot also switches it off. */
export function FollowToggle({ motors, draft }: { motors: readonly Motor[]; draft: Draft<Frame> }) {
  const { t } = useTranslation();
  const connected = useConnected();
  const following = usePlaybackStore((state) => state.following);
  useEffect(() => player.stopFollowing, []);

  // From what is drawn, since the draft passes through half-typed numbers that must not be sent.
  const frame = useDraftPart(draft, (whole) => whole);
  useEffect(() => {
    if (usePlaybackStore.getState().following)
      player.follow(motors, (servo) => valueIn(frame, servo).target);
  }, [motors, frame]);

  return (
    <Row wrap style={styles.follow}>
      {servosOf(motors).length > 0 && (
        <Toggle
          text={t('frame.follow')}
          value={following}
          disabled={!connected}
          onChange={(on) =>
            on
              ? player.follow(motors, (servo) => valueIn(frame, servo).target)
              : player.stopFollowing()
          }
        />
      )}
      {!connected && (
        <View style={styles.reason}>
          <Hint text={t('frame.testNeedsRobot')} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  follow: { flexGrow: 1, flexShrink: 1, columnGap: space.md, rowGap: 0 },
  reason: { flexGrow: 1, flexBasis: 150, width: 150 },
});
