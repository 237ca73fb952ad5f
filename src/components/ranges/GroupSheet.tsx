import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/buttons/Button';
import { Choice } from '@/components/ui/fields/Choice';
import { TextField } from '@/components/ui/fields/TextField';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useSheetExit } from '@/components/ui/sheets/useSheetExit';
import { useOpenProject } from '@/hooks/useOpenProject';
import { rangeOfGroup } from '@/lib/project/membership';
import { GROUP_NAME_LENGTH, TIMES, type Group } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';
import { saveGroup, ungroup } from '@/store/ranges';
import { rangeTitle } from './groupText';

const COUNTS = range(TIMES.min, TIMES.max + 1).map((value) => ({ value, label: String(value) }));

/** Names and counts a group, which may be one that the project does not have yet. */
export function GroupSheet({ group }: { group: Group }) {
  const { t } = useTranslation();
  const project = useOpenProject();
  const [name, setName] = useState(group.name);
  const [times, setTimes] = useState(group.times);
  const exit = useSheetExit(() => name !== group.name || times !== group.times);

  function save() {
    if (textProblem(name, GROUP_NAME_LENGTH) || !exit.leave()) return;
    saveGroup({ ...group, name, times });
  }

  function remove() {
    if (exit.leave()) ungroup(group);
  }

  return (
    <DraftSheet
      title={t('group.title', { frames: rangeTitle(t, rangeOfGroup(project.frames, group)) })}
      exit={exit}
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
        columns={5}
        value={times}
        onChange={setTimes}
      />
      <TextField
        testID="group-name"
        label={t('group.name')}
        value={name}
        length={GROUP_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </DraftSheet>
  );
}
