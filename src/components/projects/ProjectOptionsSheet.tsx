import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import type { Project } from '@/lib/project/model';
import { copyProject } from '@/store/projects';

export function ProjectOptionsSheet({ project }: { project: Project }) {
  const { t } = useTranslation();
  const close = useGoBack();
  const params = { id: project.id };

  function duplicate() {
    close();
    copyProject(project, t('projects.copySuffix'));
  }

  return (
    <Sheet title={project.name} onClose={close}>
      <View>
        <MenuItem
          icon="rename"
          label={t('projects.rename')}
          onPress={() => router.replace({ pathname: '/rename/[id]', params })}
        />
        <MenuItem icon="copy" label={t('common.duplicate')} onPress={duplicate} />
        <MenuItem
          icon="delete"
          danger
          label={t('common.delete')}
          onPress={() => router.replace({ pathname: '/delete/[id]', params })}
        />
      </View>
    </Sheet>
  );
}
