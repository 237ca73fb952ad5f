import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StaleSheet } from '@/components/routing/StaleSheet';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useCloseAnd } from '@/components/ui/sheets/useCloseAnd';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Hint } from '@/components/ui/text/Hint';
import { Text } from '@/components/ui/text/Text';
import { BIN_DAYS, daysLeft } from '@/lib/storage/bin';
import { isUnopened, type BinnedProject } from '@/lib/storage/projectFolder';
import { restoreProject, useProjectsStore } from '@/store/projects';
import { shownName } from './shownName';

export function RecentlyDeletedSheet() {
  const { t } = useTranslation();
  const close = useGoBack();
  const binned = useProjectsStore((state) => state.binned);
  if (binned.length === 0) return <StaleSheet />;
  return (
    <Sheet title={t('bin.title')} size="medium" onClose={close}>
      <Text color="secondary">{t('bin.text', { days: BIN_DAYS })}</Text>
      {binned.map((each) => (
        <BinnedRow key={each.project.id} {...each} />
      ))}
    </Sheet>
  );
}

function BinnedRow({ project, deletedAt }: BinnedProject) {
  const { t } = useTranslation();
  const closeAnd = useCloseAnd();
  const name = shownName(t, project);
  const summary = isUnopened(project)
    ? t('unopened.title')
    : t('projects.frames', { count: project.frames.length });

  return (
    <Row>
      <View style={styles.words}>
        <Text bold>{name}</Text>
        <Hint text={`${summary} · ${t('bin.daysLeft', { count: daysLeft(deletedAt) })}`} />
      </View>
      <Button
        testID="restore-project"
        icon="restore"
        label={t('bin.restore')}
        aria-label={t('bin.restoreNamed', { name })}
        onPress={closeAnd(() => restoreProject(project))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, overflow: 'hidden' },
});
