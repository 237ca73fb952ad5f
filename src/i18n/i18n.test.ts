import { describe, expect, test } from 'vitest';
import { i18n } from '.';
import { formatDateTime } from './format';
import { systemLanguage } from './languages';
import { en, zhHans, zhHant } from './strings';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(strings) {
  return Object.fromEntries(
    flatten(strings).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

describe.each([
  ['zh-Hant', zhHant],
  ['zh-Hans', zhHans],
])('%s', (language, strings) => {
  test('has every key, with the same placeholders', () => {
    expect(placeholdersByKey(strings)).toEqual(placeholdersByKey(en));
  });

  test('leaves no words in English', () => {
    const untranslated = flatten(strings).filter(
      ([, text]) => /[a-z]/i.test(text.replace(/{{\w+}}/g, '')) && !/\p{Script=Han}/u.test(text),
    );
    expect(untranslated).toEqual([]);
  });

  test('counts and dates are Chinese too', () => {
    expect(i18n.t('projects.frames', { count: 1, lng: language })).toMatch(/^1 (個影格|帧)$/);
    expect(formatDateTime('2027-06-15T12:00:00Z', language)).toContain('2027年6月');
  });
});

test.each(['<b>&"\'</b>', '$t(common.save)', '{{days}}', '$& $1', 'common.save'])(
  'the name %s is shown as typed',
  (name) => {
    expect(i18n.t('projects.deleteText', { name, days: 30 })).toBe(
      `“${name}” will go to Recently deleted. You can restore it for 30 days.`,
    );
  },
);

test.each([
  [['en-GB'], 'en'],
  [['fr-FR'], 'en'],
  [['fr-FR', 'zh-TW', 'en-US'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-SG'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['yue', 'en-GB'], 'zh-Hant'],
  [['yue-Hant-HK'], 'zh-Hant'],
  [['zh-yue'], 'zh-Hant'],
  [['yue-Hans-CN'], 'zh-Hans'],
])('a device set to %j gets %s', (tags, language) => {
  expect(systemLanguage(tags.map((languageTag) => ({ languageTag })))).toBe(language);
});

test.each([
  ['en', 'GB', /^15 Jun 2027.* 15:05$/],
  ['en', 'HK', /^15 Jun 2027.* 3:05\spm$/i],
  ['en', 'US', /^Jun 15, 2027.* 3:05\sPM$/],
  ['en', null, /^Jun 15, 2027/],
  ['en', 'EEA', /^Jun 15, 2027/],
  ['zh-Hant', 'GB', /^2027年6月15日/],
])('a date in %s for the region %s', (language, region, expected) => {
  expect(formatDateTime('2027-06-15T15:05:00', language, region)).toMatch(expected);
});
