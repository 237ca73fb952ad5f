import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { surviveError } from '@/store/lifecycle';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => surviveError(error), [error]);

  function startOver() {
    router.dismissTo('/');
    void retry();
  }

  return (
    <Page>
      <EmptyState icon="warning" title={t('crash.title')} text={t('crash.text')}>
        <Button look="primary" label={t('projects.backToList')} onPress={startOver} />
      </EmptyState>
    </Page>
  );
}
