import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { addProject } from '@/store/projects';
import { NameSheet } from './NameSheet';

function create(name: string) {
  const params = { projectId: addProject(name) };
  // Once the sheet has closed, or a browser's Back would lead to it and not to the list.
  setTimeout(() => router.push({ pathname: '/project/[projectId]', params }));
}

export function NewProjectSheet() {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('projects.new')}
      initialName=""
      saveLabel={t('projects.create')}
      onSave={create}
    />
  );
}
