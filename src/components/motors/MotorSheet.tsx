import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftRoute } from '@/components/drafts/DraftRoute';
import { warningText } from '@/components/drafts/fieldText';
import { Button } from '@/components/ui/buttons/Button';
import { BoxedInput } from '@/components/ui/fields/TextField';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Row } from '@/components/ui/layout/Row';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useSheetExit } from '@/components/ui/sheets/useSheetExit';
import { Hint } from '@/components/ui/text/Hint';
import { Text } from '@/components/ui/text/Text';
import { useOpenProject } from '@/hooks/useOpenProject';
import { LABEL_LENGTH } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';
import { useConnected } from '@/store/connection';
import {
  changeMotor,
  draftMotor,
  draftNewMotor,
  hasDraftChanges,
  saveDraft,
  tryMotor,
} from '@/store/draft';
import { useEditorStore } from '@/store/editor';
import { removeMotor } from '@/store/edits';
import { showNotice } from '@/store/notice';
import { space, useWindowShape } from '@/theme/metrics';
import { limitWarnings, MotorAdvice } from './MotorAdvice';
import { ServoLimits } from './ServoLimits';
import { suggestedLabel, TypeAndPort } from './TypeAndPort';

/** A servo's form. A card keeps this height for a DC motor too, so that Type stays where it was. */
const FORM_HEIGHT = 464;

export function MotorSheet() {
  const { t } = useTranslation();
  const { motorId } = useLocalSearchParams<{ motorId?: string }>();
  const begin = () =>
    motorId ? draftMotor(motorId) : draftNewMotor((motor) => suggestedLabel(t, motor));
  return (
    <DraftRoute key={motorId} begin={begin}>
      <MotorForm isNew={!motorId} />
    </DraftRoute>
  );
}

function MotorForm({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const { tablet, panelScale } = useWindowShape();
  const project = useOpenProject();
  const connected = useConnected();
  const exit = useSheetExit(hasDraftChanges);
  const motor = useEditorStore((state) => state.pending?.motor);
  const [refused, setRefused] = useState(false);
  if (!motor) return null;
  const { id, label } = motor;

  function save() {
    const { motor: saved, warning } = saveDraft() ?? {};
    if (!saved) return setRefused(true);
    exit.leave();
    const wording = (t: TFunction) =>
      compact([warning && warningText(t, warning), ...limitWarnings(t, project, saved)]).join(' ');
    if (wording(t)) showNotice(wording);
  }

  function remove() {
    if (!exit.leave()) return;
    removeMotor(id);
    showNotice((t) => t('motor.removed', { label }));
  }

  return (
    <DraftSheet
      title={t(isNew ? 'motor.add' : 'motor.edit')}
      size="medium"
      exit={exit}
      advice={<MotorAdvice project={project} motor={motor} refused={refused} />}
      onSave={save}
    >
      <View style={[styles.form, tablet && { minHeight: FORM_HEIGHT * panelScale }]}>
        <Row>
          <Text bold>{t('motor.label')}</Text>
          <BoxedInput
            aria-label={t('motor.label')}
            value={label}
            warned={textProblem(label, LABEL_LENGTH) !== null}
            selectTextOnFocus
            onChangeText={(text) => changeMotor({ label: text })}
            style={styles.grow}
          />
        </Row>
        <TypeAndPort project={project} motor={motor} onChange={changeMotor} />
        {motor.type === 'servo' && <ServoLimits />}
        <Row wrap>
          <View style={styles.reverse}>
            <Toggle
              text={t('motor.reverse')}
              value={motor.reversed}
              onChange={(reversed) => changeMotor({ reversed })}
            />
          </View>
          <Button icon="play" label={t('motor.try')} disabled={!connected} onPress={tryMotor} />
          {!isNew && <Button icon="delete" label={t('motor.remove')} onPress={remove} />}
        </Row>
        {!connected && <Hint text={t('motor.tryNeedsRobot')} />}
      </View>
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  grow: { flex: 1 },
  reverse: { flexGrow: 1, maxWidth: '100%' },
});
