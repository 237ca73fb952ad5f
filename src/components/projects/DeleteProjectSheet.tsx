import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useCloseAnd } from '@/components/ui/sheets/useCloseAnd';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Text } from '@/components/ui/text/Text';
import { BIN_DAYS } from '@/lib/storage/bin';
import type { StoredProject } from '@/lib/storage/projectFolder';
import { deleteProject } from '@/store/projects';
import { shownName } from './shownName';

export function DeleteProjectSheet({ project }: { project: StoredProject }) {
  const { t } = useTranslation();
  const close = useGoBack();
  const closeAnd = useCloseAnd();

  const footer = (
    <>
      <Button label={t('common.cancel')} onPress={close} />
      <Button
        testID="confirm-delete"
        look="danger"
        label={t('projects.deleteConfirm')}
        onPress={closeAnd(() => deleteProject(project.id))}
        style={styles.rightHalf}
      />
    </>
  );
  return (
    <Sheet title={t('projects.deleteTitle')} footer={footer} onClose={close}>
      <Text>{t('projects.deleteText', { name: shownName(t, project), days: BIN_DAYS })}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Clear of where the menu's Delete was.
  rightHalf: { maxWidth: '50%' },
});
