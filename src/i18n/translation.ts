/**
 * Every key of the English. Chinese has no singular and still needs the `_one` keys: Hermes lacks
 * Intl.PluralRules, and without it i18next counts in the English way.
 */
type Translation<English> = {
  readonly [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** The Chinese is model-translated, in the classroom words of Taiwan, Hong Kong and the mainland. */
export function inEveryLanguage<const English>(strings: {
  en: English;
  zhHant: NoInfer<Translation<English>>;
  zhHans: NoInfer<Translation<English>>;
}) {
  return strings;
}
