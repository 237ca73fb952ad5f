export type Language = 'en' | 'zh-Hant' | 'zh-Hans';

/** Each in its own words, so that a student can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

const CANTONESE = 'yue';
const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo', CANTONESE];

/** The first of the device's languages that the app speaks. */
export function systemLanguage(locales: readonly { languageTag: string }[]): Language {
  for (const { languageTag } of locales) {
    // Read from the tag, since Android gives no script code for plain zh-HK and zh-TW.
    const subtags = languageTag.toLowerCase().split(/[-_]/);
    const [language] = subtags;
    if (language === 'en') return 'en';
    if (language !== 'zh' && language !== CANTONESE) continue;
    if (subtags.includes('hans')) return 'zh-Hans';
    const traditional = subtags.some((tag) => TRADITIONAL_SUBTAGS.includes(tag));
    return traditional ? 'zh-Hant' : 'zh-Hans';
  }
  return 'en';
}
