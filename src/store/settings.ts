import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { showLanguage } from '@/i18n';
import { systemLanguage } from '@/i18n/languages';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import { crashReporter, storage } from './storage';

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export function applySettings(settings: Settings) {
  useSettingsStore.setState(settings);
  crashReporter.setEnabled(settings.crashReports);
  applyLanguage();
}

export function changeSettings(change: Partial<Settings>) {
  const settings = { ...useSettingsStore.getState(), ...change };
  applySettings(settings);
  storage.saveSettings(settings);
}

export function applyLanguage() {
  const { language } = useSettingsStore.getState();
  showLanguage(language === 'system' ? systemLanguage(getLocales()) : language);
}
