import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useCloseAnd } from '@/components/ui/sheets/useCloseAnd';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { isUnopened, type StoredProject } from '@/lib/storage/projectFolder';
import { addCopies } from '@/store/projects';
import { shareProject } from '@/store/sharing';
import { shownName } from './shownName';

export function ProjectOptionsSheet({ project }: { project: StoredProject }) {
  const { t } = useTranslation();
  const close = useGoBack();
  const closeAnd = useCloseAnd();
  const params = { id: project.id };

  return (
    <Sheet title={shownName(t, project)} onClose={close}>
      <View>
        {!isUnopened(project) && (
          <>
            <MenuItem
              icon="rename"
              label={t('projects.rename')}
              onPress={() => router.replace({ pathname: '/rename/[id]', params })}
            />
            <MenuItem
              icon="copy"
              label={t('common.duplicate')}
              onPress={closeAnd(() => addCopies([project]))}
            />
          </>
        )}
        <MenuItem
          testID="share-project"
          icon="share"
          label={t('sharing.share')}
          onPress={closeAnd(() => shareProject(project))}
        />
        <View style={styles.leftHalf}>
          <MenuItem
            testID="delete-project"
            icon="delete"
            danger
            label={t('common.delete')}
            onPress={() => router.replace({ pathname: '/delete/[id]', params })}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The button that confirms keeps to the right half, so no run of taps on one spot can reach both.
  leftHalf: { width: '48%' },
});
