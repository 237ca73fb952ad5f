import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { useProjectsStore } from '@/store/projects';
import { pickAndOpenFiles, useSharingStore } from '@/store/sharing';
import { useWindowShape } from '@/theme/metrics';

export function ListActions() {
  const { t } = useTranslation();
  const style = useWindowShape().uprightPhone && styles.wide;
  const hasDeleted = useProjectsStore((state) => state.binned.length > 0);
  const opening = useSharingStore((state) => state.report?.kind === 'opening');
  return (
    <Row wrap style={styles.actions}>
      <Button
        look="primary"
        icon="add"
        label={t('projects.new')}
        onPress={() => router.navigate('/new-project')}
        style={style}
      />
      <Button
        testID="open-file"
        icon="openFile"
        label={t('sharing.open')}
        disabled={opening}
        onPress={pickAndOpenFiles}
        style={style}
      />
      {hasDeleted && (
        <Button
          testID="recently-deleted"
          icon="delete"
          label={t('bin.title')}
          onPress={() => router.navigate('/recently-deleted')}
          style={style}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%' },
  wide: { flexGrow: 1 },
});
