import { flattenObject } from 'es-toolkit';
import { expect, test } from 'vitest';
import { i18n } from '.';
import { quickT } from './quickT';
import { en } from './strings';

const TYPED = '<b>$& $t(common.save)';

test.each(['en', 'zh-Hant', 'zh-Hans'])(
  'in %s every string reads as i18next has it',
  (language) => {
    const [quick, t] = [quickT(language), i18n.getFixedT(language)];
    for (const [path, text] of Object.entries(flattenObject(en))) {
      const key = path.replace(/_(one|other)$/, '');
      const names = text.match(/(?<={{)\w+/g) ?? [];
      for (const count of [1, 2]) {
        const values = Object.fromEntries(names.map((name) => [name, `${name} ${count} ${TYPED}`]));
        if (key !== path) values.count = count;
        expect(quick(key, names.length > 0 ? values : undefined)).toBe(t(key, values));
      }
    }
  },
);
