import { mapKeys, mapValues, memoize, once } from 'es-toolkit';
import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

const UNITLESS = ['flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex'];

const sheet = once(() => document.head.appendChild(document.createElement('style')).sheet!);

const classFor = memoize((json: string) => {
  const { cssRules } = sheet();
  const name = `look-${cssRules.length}`;
  const rule = cssRules[sheet().insertRule(`.${name} {}`, cssRules.length)] as CSSStyleRule;
  const style = mapValues(JSON.parse(json) as Record<string, unknown>, (value, key) =>
    typeof value === 'number' && !UNITLESS.includes(key) ? `${value}px` : value,
  );
  const cssName = (key: string) => key.replace('Horizontal', 'Inline').replace('Vertical', 'Block');
  Object.assign(
    rule.style,
    mapKeys(style, (_, key) => cssName(key)),
  );
  return name;
});

/** A class for plain elements that look alike, which would each have to parse an inline style. */
export function cssClass(style: CSSProperties | ViewStyle): string {
  return classFor(JSON.stringify(style));
}

/** The first class made, so that every other wins over it. */
const VIEW = cssClass({
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'stretch',
  alignContent: 'flex-start',
  flexShrink: 0,
  position: 'relative',
  zIndex: 0,
  boxSizing: 'border-box',
  minWidth: 0,
  minHeight: 0,
  margin: 0,
  padding: 0,
  border: '0 solid',
  background: 'none',
});

/** Lays a plain element out as a View, for a style whose values are CSS's too. */
export function likeView(style: StyleProp<ViewStyle>, otherClass = '') {
  // These two differ from card to card, so they would make classes without end.
  const { left, width, ...look } = StyleSheet.flatten(style) as CSSProperties;
  return { className: `${VIEW} ${cssClass(look)} ${otherClass}`, style: { left, width } };
}
