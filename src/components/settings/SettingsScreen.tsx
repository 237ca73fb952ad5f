import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { Choice } from '@/components/ui/fields/Choice';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Card } from '@/components/ui/layout/Card';
import { Page } from '@/components/ui/layout/Page';
import { Hint } from '@/components/ui/text/Hint';
import { Text } from '@/components/ui/text/Text';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { LANGUAGE_CHOICES, SMOOTHING_STEPS_MS } from '@/lib/settings';
import { changeSettings, useSettingsStore } from '@/store/settings';
import { HELP_TOPICS } from './HelpScreen';

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Page>
      <Card>
        <Choice
          label={t('settings.language')}
          value={settings.language}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: value === 'system' ? t('settings.system') : LANGUAGE_NAMES[value],
          }))}
          onChange={(language) => changeSettings({ language })}
        />
        <Choice
          label={t('settings.smoothing')}
          hint={t('settings.smoothingHint')}
          value={settings.smoothingMs}
          options={SMOOTHING_STEPS_MS.map((value) => ({
            value,
            label: t('amount.milliseconds', { amount: value }),
          }))}
          onChange={(smoothingMs) => changeSettings({ smoothingMs })}
        />
        <View>
          <Toggle
            text={t('settings.crashReports')}
            value={settings.crashReports}
            onChange={(crashReports) => changeSettings({ crashReports })}
          />
          <Hint text={t('settings.crashHint')} />
        </View>
      </Card>
      <Card>
        <Text role="heading" size="title">
          {t('settings.about')}
        </Text>
        <View>
          {HELP_TOPICS.map((topic) => (
            <MenuItem
              key={topic}
              icon="forward"
              label={t(`help.${topic}.title`)}
              onPress={() => router.navigate({ pathname: '/help/[topic]', params: { topic } })}
            />
          ))}
        </View>
      </Card>
      <Card>
        <MenuItem
          icon="privacy"
          label={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <Hint text={t('settings.version', { version: Constants.expoConfig?.version ?? '' })} />
      </Card>
    </Page>
  );
}
