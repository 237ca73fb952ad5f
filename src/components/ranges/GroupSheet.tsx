import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/buttons/Button';
import { Choice } from '@/components/ui/fields/Choice';
import { TextField, textFault } from '@/components/ui/fields/TextField';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useDraft } from '@/components/ui/sheets/useDraft';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { useOpenProject } from '@/hooks/useOpenProject';
import { rangeOfGroup } from '@/lib/project/membership';
import { GROUP_NAME_LENGTH, TIMES, type Group } from '@/lib/project/model';
import { saveGroup, ungroup } from '@/store/ranges';
import { rangeTitle } from './groupText';

const COUNTS = range(TIMES.min, TIMES.max + 1).map((value) => ({ value, label: String(value) }));

/** Names and counts a group, which may be one that the project does not have yet. */
export function GroupSheet({ group }: { group: Group }) {
  const { t } = useTranslation();
  const project = useOpenProject();
  const close = useGoBack();
  const draft = useDraft(group);
  const { name, times } = useStore(draft.store);
  const fault = textFault(t, t('group.name'), name, GROUP_NAME_LENGTH);

  function save() {
    if (fault || !draft.release()) return;
    close();
    saveGroup({ ...group, name, times });
  }

  function remove() {
    if (!draft.release()) return;
    close();
    ungroup(group);
  }

  return (
    <DraftSheet
      title={t('group.title', { frames: rangeTitle(t, rangeOfGroup(project.frames, group)) })}
      draft={draft}
      fault={fault}
      tools={
        project.groups.includes(group) && (
          <Button testID="ungroup" label={t('group.ungroup')} onPress={remove} />
        )
      }
      onSave={save}
    >
      <Choice
        label={t('group.howMany')}
        options={COUNTS}
        value={times}
        onChange={(next) => draft.update((old) => ({ ...old, times: next }))}
      />
      <TextField
        testID="group-name"
        label={t('group.name')}
        value={name}
        length={GROUP_NAME_LENGTH}
        onChangeText={(next) => draft.update((old) => ({ ...old, name: next }))}
        onSubmitEditing={save}
      />
    </DraftSheet>
  );
}
