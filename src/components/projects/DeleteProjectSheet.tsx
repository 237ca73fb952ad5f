import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/buttons/Button';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Text } from '@/components/ui/text/Text';
import type { Project } from '@/lib/project/model';
import { deleteProject } from '@/store/projects';

export function DeleteProjectSheet({ project }: { project: Project }) {
  const { t } = useTranslation();
  const close = useGoBack();

  function confirm() {
    close();
    deleteProject(project.id);
  }

  const footer = (
    <>
      <Button label={t('common.cancel')} onPress={close} />
      <Button look="danger" icon="delete" label={t('projects.deleteConfirm')} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={t('projects.deleteTitle')} footer={footer} onClose={close}>
      <Text>{t('projects.deleteText', { name: project.name })}</Text>
    </Sheet>
  );
}
