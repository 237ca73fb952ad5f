import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** The page's language picks a screen reader's voice and the shapes of Chinese characters. */
export function usePageLanguage() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const title = t('common.appName');
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);
}
