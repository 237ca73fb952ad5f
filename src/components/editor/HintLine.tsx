import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Box } from '@/components/ui/layout/Box';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/components/ui/text/useAnnouncement';
import { useQuickT } from '@/i18n/quickT';
import type { LastPose } from '@/lib/editor/heldAngle';
import { startPractising, useConnected } from '@/store/connection';
import { useEditorStore } from '@/store/editor';
import { usePlaybackStore } from '@/store/playback';
import { usePlayhead } from '@/store/playhead';
import { changeHeldFrames } from '@/store/posing';
import { useScrubbingStore } from '@/store/scrubbing';
import { space, useWindowShape } from '@/theme/metrics';
import type { EditorSize } from './editorSize';
import { useHint } from './useHint';

/** Its height is fixed, so that no hint moves the ruler. */
export function HintLine({ size: { hintHeight, wide } }: { size: EditorSize }) {
  const t = useQuickT();
  const { tablet, panelScale } = useWindowShape();
  const connected = useConnected();
  const held = useEditorStore(({ lastPose, selection }) =>
    !selection.selecting && lastPose?.heldCount ? lastPose : null,
  );
  const moving = usePlaybackStore((state) => state.motion !== null);
  const scrubbed = usePlayhead('readout', ({ movedBy }) => movedBy === 'scrub');
  const scrubbing = useScrubbingStore((state) => state.held && !tablet);
  // A phone has room for the offer or for a hint.
  const offer = tablet || !(moving || scrubbed) ? held : null;

  return (
    <Row style={[tablet && styles.grow, { height: hintHeight }]}>
      {(tablet || !offer) && <HintWords />}
      {offer && <AlsoChangeButton {...offer} />}
      {!connected && (wide || !offer) && !scrubbing && (
        <Button
          testID="practice-robot"
          icon={tablet ? 'robot' : undefined}
          label={t(tablet ? 'practice.use' : 'practice.name')}
          onPress={startPractising}
          style={tablet ? styles.last : [styles.slim, { maxWidth: 96 * panelScale }]}
        />
      )}
    </Row>
  );
}

function HintWords() {
  const { tablet } = useWindowShape();
  const { text, asks, refused, aboutPlay } = useHint();
  const size = tablet ? 'body' : 'small';
  return (
    <Box testID="hint" aria-live="polite" style={tablet ? styles.shrink : styles.grow}>
      {text && (
        <Text
          size={size}
          bold={asks}
          color={refused ? 'warningText' : 'text'}
          tabular={!asks}
          numberOfLines={(tablet ? 2 : 3) - (aboutPlay ? 1 : 0)}
        >
          {text}
        </Text>
      )}
      {refused && text && <Announcement text={text} />}
      {aboutPlay && (
        <Text size={size} color="secondary" numberOfLines={1}>
          {aboutPlay}
        </Text>
      )}
    </Box>
  );
}

function Announcement({ text }: { text: string }) {
  useAnnouncement(text);
  return null;
}

function AlsoChangeButton({ index, heldCount }: LastPose) {
  const t = useQuickT();
  const [first, last] = [index + 2, index + 1 + heldCount];
  return (
    <Button
      testID="also-change"
      look="selected"
      label={
        first === last
          ? t('editor.alsoChangeFrame', { first })
          : t('editor.alsoChangeFrames', { first, last })
      }
      onPress={changeHeldFrames}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, columnGap: space.md },
  shrink: { flexShrink: 1 },
  last: { marginLeft: 'auto' },
  slim: { paddingHorizontal: space.xs, paddingVertical: 0 },
});
