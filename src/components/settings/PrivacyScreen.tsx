import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { Page } from '@/components/ui/layout/Page';
import { Text } from '@/components/ui/text/Text';
import { BIN_DAYS } from '@/lib/storage/bin';

const PARAGRAPHS = [
  'collecting',
  'keeping',
  Platform.OS === 'web' ? 'inBrowser' : 'onDevice',
  'sharing',
  'bluetooth',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <Card>
        {PARAGRAPHS.map((paragraph) => (
          <Text key={paragraph}>{t(`privacy.${paragraph}`, { days: BIN_DAYS })}</Text>
        ))}
      </Card>
    </Page>
  );
}
