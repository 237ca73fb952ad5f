import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/buttons/Button';
import { Page } from '@/components/ui/layout/Page';
import { EmptyState } from '@/components/ui/text/EmptyState';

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
