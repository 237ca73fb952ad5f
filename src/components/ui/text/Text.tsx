import { mapValues } from 'es-toolkit';
import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, type ColorName } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { MAX_PANEL_TEXT_SCALE, MAX_TEXT_SCALE, textSizes } from '@/theme/metrics';

const MaxScale = createContext(MAX_TEXT_SCALE);

/** Wraps bars and panels, whose room is fixed, so that large system text still fits them. */
export function PanelText({ children }: { children: ReactNode }) {
  return <MaxScale value={MAX_PANEL_TEXT_SCALE}>{children}</MaxScale>;
}

interface Props extends TextProps {
  size?: keyof typeof textSizes;
  color?: ColorName;
  bold?: boolean;
  /** Digits of equal width, for a readout that should not jitter. */
  tabular?: boolean;
}

export function Text({ size = 'body', color = 'text', bold, tabular, style, ...props }: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxScale)}
      {...props}
      style={[
        styles[size],
        bold || size === 'title' ? styles.bold : styles.regular,
        tabular && styles.tabular,
        inks[color],
        style,
      ]}
    />
  );
}

const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  // Or a browser keeps a text as wide as its longest word, and pushes its neighbours out of view.
  ...mapValues(textSizes, (size) => ({ ...size, minWidth: 0 })),
  ...fonts,
  tabular: { fontVariant: ['tabular-nums'] },
});
