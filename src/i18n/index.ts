import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from './languages';
import { en, zhHans, zhHant } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: {
    en: { translation: en },
    'zh-Hant': { translation: zhHant },
    'zh-Hans': { translation: zhHans },
  },
  // React shows text as text, so escaping would only garble the names that students type.
  interpolation: { escapeValue: false },
});

export function showLanguage(language: Language) {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
