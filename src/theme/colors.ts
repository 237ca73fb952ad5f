import { memoize } from 'es-toolkit';
import { Appearance, StyleSheet } from 'react-native';
import type { Port } from '@/lib/kit';
import { sharedReading } from './sharedReading';

const shared = {
  primary: '#155DFC',
  onFill: '#FFFFFF',
  selected: '#4D9CF524',
  selectedBorder: '#4D9CF5',
  connected: '#00C951',
  warning: '#FF6900',
  warningTint: '#FF69001A',
  danger: '#E7000B',
  dangerTint: '#E7000B14',
  scrim: '#000000A6',
  none: 'transparent',
};

const light = {
  ...shared,
  page: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F4F4F5',
  text: '#09090B',
  secondary: '#525254',
  border: '#DADADB',
  divider: '#E6E6E6',
  outline: '#8A8A8E',
  metal: '#3F3F46',
  primaryText: '#155DFC',
  warningText: '#9A3412',
  dangerText: '#C10007',
};

const dark: typeof light = {
  ...shared,
  page: '#09090B',
  card: '#18181B',
  inset: '#09090B',
  text: '#FAFAFA',
  secondary: '#A0A0A1',
  border: '#3A3A3C',
  divider: '#2F2F32',
  outline: '#71717A',
  metal: '#A1A1AA',
  primaryText: '#4D9CF5',
  warningText: '#FFB86A',
  dangerText: '#FF8A8C',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

/** Mid tones that stand out on both the light and the dark card. */
export const PORT_COLORS: Record<Port, string> = {
  S1: '#E5484D',
  S2: '#2B7FFF',
  S3: '#2F9E44',
  S4: '#9B5DE5',
  S5: '#E8700C',
  S6: '#0C9BAE',
  S7: '#D6409F',
  S8: '#84900B',
  M1: '#B7791F',
  M2: '#6B7FA3',
  M3: '#0D9475',
  M4: '#B0607F',
};

const readColors = () => (Appearance.getColorScheme() === 'dark' ? dark : light);

export const [useColors, ColorsProvider] = sharedReading(readColors, (onChange) =>
  Appearance.addChangeListener(onChange),
);

/** A hook for a style sheet with colours, made once for each theme. An inline style costs more. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesIn: (colors: Colors) => Styles,
) {
  const sheetIn = memoize((colors: Colors) => StyleSheet.create(stylesIn(colors)));
  return function useStyles(): Styles {
    return sheetIn(useColors());
  };
}
