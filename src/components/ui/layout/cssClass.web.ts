import { mapValues, memoize, once } from 'es-toolkit';
import type { CSSProperties } from 'react';

const sheet = once(() => document.head.appendChild(document.createElement('style')).sheet!);

const classFor = memoize((json: string) => {
  const { cssRules } = sheet();
  const name = `look-${cssRules.length}`;
  const rule = cssRules[sheet().insertRule(`.${name} {}`)] as CSSStyleRule;
  const inPixels = (value: unknown) => (typeof value === 'number' ? `${value}px` : value);
  Object.assign(rule.style, mapValues(JSON.parse(json), inPixels));
  return name;
});

/**
 * A class for plain elements that look alike, which would each have to parse an inline style.
 * Every number is a length.
 */
export function cssClass(style: CSSProperties): string {
  return classFor(JSON.stringify(style));
}
