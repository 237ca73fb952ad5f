import { union } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraftNumber } from '@/components/drafts/DraftNumber';
import { DraftRoute } from '@/components/drafts/DraftRoute';
import { warningText } from '@/components/drafts/fieldText';
import { Button } from '@/components/ui/buttons/Button';
import { BoxedInput } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/layout/Row';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useSheetExit } from '@/components/ui/sheets/useSheetExit';
import { Hint } from '@/components/ui/text/Hint';
import { PanelText, Text } from '@/components/ui/text/Text';
import { useQuickT } from '@/i18n/quickT';
import { draftIndex } from '@/lib/editor/draftNumbers';
import { NOTE_LENGTH, servosOf } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';
import {
  draftFrame,
  hasDraftChanges,
  saveDraft,
  setHomePose,
  setNote,
  stepFrame,
} from '@/store/draft';
import { useEditorStore } from '@/store/editor';
import { showNotice } from '@/store/notice';
import { space, useWindowShape } from '@/theme/metrics';
import { FrameAdvice } from './FrameAdvice';
import { FrameStepper } from './FrameStepper';
import { MotorControl } from './MotorControl';
import { TestFrameButton } from './TestFrameButton';
import { usePairedServos } from './usePairedServos';

/** The route names the frame that it opens with. Stepping leaves the route alone. */
export function FrameSheet() {
  const { frameId } = useLocalSearchParams<{ frameId: string }>();
  return (
    <DraftRoute key={frameId} begin={() => draftFrame(frameId)}>
      <FrameForm />
    </DraftRoute>
  );
}

function FrameForm() {
  const t = useQuickT();
  const { tablet, uprightPhone } = useWindowShape();
  const exit = useSheetExit(hasDraftChanges);
  const index = useEditorStore(draftIndex);
  const motors = useEditorStore((state) => state.project.motors);
  const [refused, setRefused] = useState(false);
  const paired = usePairedServos(motors);
  const inOrder = paired ? union(servosOf(motors), motors) : motors;

  function save() {
    const saved = saveDraft();
    if (!saved) return setRefused(true);
    exit.leave();
    const { warning } = saved;
    if (warning) showNotice((t) => warningText(t, warning));
  }

  function step(direction: 1 | -1) {
    setRefused(!stepFrame(direction));
    exit.stay();
  }

  return (
    <DraftSheet
      title={t('frame.title', { number: index + 1 })}
      heading={<FrameStepper index={index} onStep={step} />}
      size={paired ? 'wide' : 'large'}
      exit={exit}
      advice={<FrameAdvice index={index} refused={refused} />}
      tools={<TestFrameButton />}
      onSave={save}
    >
      <View style={styles.rows}>
        <PanelText>
          <Row wrap>
            <Text bold style={uprightPhone && styles.grow}>
              {t('frame.duration')}
            </Text>
            <DraftNumber field="durationMs" label={t('frame.duration')} />
            <Button icon="home" label={t('frame.homePose')} onPress={setHomePose} />
            <Note />
          </Row>
          <View style={styles.motors}>
            {inOrder.map((motor) => (
              <MotorControl key={motor.id} motor={motor} paired={paired} />
            ))}
          </View>
        </PanelText>
        {!tablet && motors.length > 0 && <Hint text={t('frame.markHint')} />}
      </View>
    </DraftSheet>
  );
}

function Note() {
  const t = useQuickT();
  const note = useEditorStore((state) => state.pending?.frame?.note ?? '');
  return (
    <BoxedInput
      aria-label={t('frame.note')}
      placeholder={t('frame.note')}
      value={note}
      warned={textProblem(note, NOTE_LENGTH) !== null}
      onChangeText={setNote}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  motors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  grow: { flexGrow: 1 },
  note: { flexGrow: 1, flexBasis: 120 },
});
