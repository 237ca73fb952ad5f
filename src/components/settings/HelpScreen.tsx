import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/routing/NotFoundScreen';
import { Card } from '@/components/ui/layout/Card';
import { Page } from '@/components/ui/layout/Page';
import { Text } from '@/components/ui/text/Text';

export const HELP_TOPICS = [
  'ports',
  'posing',
  'frames',
  'repeats',
  'connecting',
  'trouble',
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ topic: string }>();
  const topic = HELP_TOPICS.find((each) => each === params.topic);
  if (!topic) return <NotFoundScreen />;
  return (
    <Page>
      <Card>
        <Text role="heading" size="title">
          {t(`help.${topic}.title`)}
        </Text>
        <Text>{t(`help.${topic}.text`)}</Text>
      </Card>
    </Page>
  );
}
