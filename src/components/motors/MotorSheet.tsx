import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { StaleSheet } from '@/components/routing/StaleSheet';
import { Button } from '@/components/ui/buttons/Button';
import { textFault, TextField } from '@/components/ui/fields/TextField';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Row } from '@/components/ui/layout/Row';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useDraft } from '@/components/ui/sheets/useDraft';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Hint } from '@/components/ui/text/Hint';
import { useEndMotionOnClose } from '@/hooks/useEndMotionOnClose';
import { useOpenProject } from '@/hooks/useOpenProject';
import { toRobotValue } from '@/lib/motion/formula';
import { LABEL_LENGTH, type Motor } from '@/lib/project/model';
import {
  canSaveMotor,
  hasValidLimits,
  nextMotor,
  removeMotor,
  saveMotor,
  tidyMotor,
} from '@/lib/project/motorEdits';
import { useConnected } from '@/store/connection';
import { edit } from '@/store/editor';
import { showNotice } from '@/store/notice';
import { player } from '@/store/playback';
import { limitWarnings, ServoLimits } from './ServoLimits';
import { suggestedLabel, TypeAndPort } from './TypeAndPort';

export function MotorSheet() {
  const { t } = useTranslation();
  const project = useOpenProject();
  const { motorId } = useLocalSearchParams<{ motorId?: string }>();
  const [initial] = useState(() => {
    if (motorId) return project.motors.find(({ id }) => id === motorId);
    const motor = nextMotor(project, randomUUID());
    return motor && { ...motor, label: suggestedLabel(t, motor) };
  });
  return initial ? <MotorForm initial={initial} isNew={!motorId} /> : <StaleSheet />;
}

function MotorForm({ initial, isNew }: { initial: Motor; isNew: boolean }) {
  const { t } = useTranslation();
  const project = useOpenProject();
  const close = useGoBack();
  const connected = useConnected();
  const draft = useDraft(initial);
  const motor = useStore(draft.store);
  useEndMotionOnClose('tryMotor');

  const change = (fields: Partial<Motor>) => draft.update((old) => ({ ...old, ...fields }));

  function save() {
    const { value, changed, warning } = draft.settle();
    if (!canSaveMotor(project, value) || !draft.release()) return;
    close();
    if (changed || isNew) edit((current) => saveMotor(current, value));
    showNotice([warning, ...limitWarnings(t, project, value)].filter(Boolean).join(' '));
  }

  function remove() {
    if (!draft.release()) return;
    close();
    edit((current) => removeMotor(current, initial.id));
    showNotice(t('motor.removed', { label: initial.label }));
  }

  function tryMotor() {
    const { value } = draft.settle();
    if (hasValidLimits(value)) player.tryMotor(tidyMotor(value));
  }

  return (
    <DraftSheet
      title={t(isNew ? 'motor.add' : 'motor.edit')}
      size="medium"
      draft={draft}
      fault={
        hasValidLimits(motor)
          ? textFault(t, t('motor.label'), motor.label, LABEL_LENGTH)
          : t('motor.badLimits')
      }
      onSave={save}
    >
      <TextField
        label={t('motor.label')}
        value={motor.label}
        length={LABEL_LENGTH}
        triedSaving
        selectTextOnFocus
        onChangeText={(label) => change({ label })}
      />
      <TypeAndPort project={project} motor={motor} onChange={change} />
      {motor.type === 'servo' && (
        <ServoLimits project={project} motor={motor} typing={draft.typing} onChange={change} />
      )}
      <View>
        <Toggle
          text={t('motor.reverse')}
          value={motor.reversed}
          onChange={(reversed) => change({ reversed })}
        />
        {motor.type === 'servo' && motor.reversed && hasValidLimits(motor) && (
          <Hint
            text={t('motor.reversedRange', {
              min: toRobotValue(motor, motor.maxAngle),
              max: toRobotValue(motor, motor.minAngle),
            })}
          />
        )}
      </View>
      <Row wrap>
        <Button icon="play" label={t('motor.try')} disabled={!connected} onPress={tryMotor} />
        {!isNew && <Button icon="delete" label={t('motor.remove')} onPress={remove} />}
      </Row>
      {!connected && <Hint text={t('motor.tryNeedsRobot')} />}
    </DraftSheet>
  );
}
