import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { addProject } from '@/store/projects';
import { NameSheet } from './NameSheet';

export function NewProjectSheet() {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('projects.new')}
      initialName=""
      saveLabel={t('projects.create')}
      onSave={(name) =>
        router.push({ pathname: '/project/[projectId]', params: { projectId: addProject(name) } })
      }
    />
  );
}
