import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields/TextField';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useSheetExit } from '@/components/ui/sheets/useSheetExit';
import { NAME_LENGTH } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';

interface Props {
  title: string;
  initialName: string;
  saveLabel?: string;
  onSave: (name: string) => void;
}

export function NameSheet({ title, initialName, saveLabel, onSave }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const exit = useSheetExit(() => name !== initialName);
  const [triedSaving, setTriedSaving] = useState(false);

  function save() {
    setTriedSaving(true);
    if (textProblem(name, NAME_LENGTH) || !exit.leave()) return;
    onSave(name);
  }

  return (
    <DraftSheet title={title} exit={exit} saveLabel={saveLabel} onSave={save}>
      <TextField
        label={t('projects.name')}
        value={name}
        length={NAME_LENGTH}
        triedSaving={triedSaving}
        autoFocus
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </DraftSheet>
  );
}
