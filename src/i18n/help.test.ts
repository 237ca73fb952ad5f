import { flattenObject } from 'es-toolkit';
import { expect, test } from 'vitest';
import * as languages from './strings';

test.each(Object.entries(languages))(
  'the %s help pages quote controls by their words',
  (_, all) => {
    const { help, ...strings } = all;
    const words = Object.values(flattenObject(strings));
    const quoted = JSON.stringify(help).match(/(?<=[“「]).+?(?=[”」])/g);
    expect(quoted).toContain(strings.range.repeat);
    expect(quoted.filter((name) => !words.includes(name))).toEqual([]);
  },
);
