import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '@/components/ui/fields/NumberField';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/layout/Row';
import { useDraftPart, type Draft } from '@/components/ui/sheets/useDraft';
import { Text } from '@/components/ui/text/Text';
import { DURATION_MS, NOTE_LENGTH, type Frame } from '@/lib/project/model';
import { space } from '@/theme/metrics';

export function DurationAndNote({ draft }: { draft: Draft<Frame> }) {
  const { t } = useTranslation();
  const durationMs = useDraftPart(draft, (frame) => frame.durationMs);
  const note = useDraftPart(draft, (frame) => frame.note);
  return (
    <Row wrap style={styles.row}>
      <View style={styles.duration}>
        <Text bold>{t('frame.duration')}</Text>
        <NumberField
          label={t('frame.duration')}
          value={durationMs}
          unit="milliseconds"
          range={DURATION_MS}
          typing={draft.typing}
          onChange={(value) => draft.update((frame) => ({ ...frame, durationMs: value }))}
        />
      </View>
      <View style={styles.note}>
        <TextField
          label={t('frame.note')}
          value={note}
          length={NOTE_LENGTH}
          onChangeText={(text) => draft.update((frame) => ({ ...frame, note: text }))}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: space.md },
  duration: { gap: space.sm },
  note: { flexGrow: 1, flexBasis: 100 },
});
