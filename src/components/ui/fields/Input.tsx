import { createContext, use, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { MAX_TEXT_SCALE, TARGET, textSizes } from '@/theme/metrics';

/** Lets a scrolling parent keep the focused input clear of the keyboard. */
export const FocusWatcher = createContext<(input: TextInput | null) => void>(() => {});

export function Input({ style, onFocus, onBlur, ...props }: TextInputProps) {
  const colors = useColors();
  const watchFocus = use(FocusWatcher);
  const input = useRef<TextInput>(null);
  return (
    <TextInput
      ref={input}
      autoComplete="off"
      autoCorrect={false}
      // Sideways, Android's own editor would cover Save and Emergency stop.
      disableFullscreenUI
      returnKeyType="done"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.secondary}
      {...props}
      onFocus={(event) => {
        watchFocus(input.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        watchFocus(null);
        onBlur?.(event);
      }}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...fonts.regular, fontSize: textSizes.body.fontSize, minHeight: TARGET, minWidth: 0 },
});
