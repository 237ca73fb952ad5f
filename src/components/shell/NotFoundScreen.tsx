import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState icon="search" title={t('projects.missingTitle')} text={t('projects.missingText')}>
        <Button
          look="primary"
          label={t('projects.backToList')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Page>
  );
}
