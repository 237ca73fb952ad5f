import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { TextField } from '@/components/ui/fields/TextField';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useDraft } from '@/components/ui/sheets/useDraft';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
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
  const close = useGoBack();
  const draft = useDraft(initialName);
  const name = useStore(draft.store);
  const [triedSaving, setTriedSaving] = useState(false);

  function save() {
    setTriedSaving(true);
    if (textProblem(name, NAME_LENGTH) || !draft.release()) return;
    close();
    onSave(name);
  }

  return (
    <DraftSheet title={title} draft={draft} saveLabel={saveLabel} onSave={save}>
      <TextField
        label={t('projects.name')}
        value={name}
        length={NAME_LENGTH}
        triedSaving={triedSaving}
        autoFocus
        selectTextOnFocus
        onChangeText={(text) => draft.update(() => text)}
        onSubmitEditing={save}
      />
    </DraftSheet>
  );
}
