import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/buttons/Button';
import { Page } from '@/components/ui/layout/Page';
import { EmptyState } from '@/components/ui/text/EmptyState';
import { surviveError } from '@/store/safety';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => surviveError(error), [error]);

  // Leaving takes the broken screen away. Only the list itself has to be drawn again.
  const atHome = usePathname() === '/';
  const startOver = () => (atHome ? retry() : router.dismissTo('/'));

  return (
    <Page>
      <EmptyState icon="warning" title={t('crash.title')} text={t('crash.text')}>
        <Button look="primary" label={t('projects.backToList')} onPress={startOver} />
      </EmptyState>
    </Page>
  );
}
