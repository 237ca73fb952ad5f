import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { MAX_TEXT_SCALE, TARGET, textSizes } from '@/theme/metrics';

export function Input({ style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      // Sideways, Android's own editor would cover Save and Emergency stop.
      disableFullscreenUI
      returnKeyType="done"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={props.placeholder && colors.secondary}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...fonts.regular, fontSize: textSizes.body.fontSize, minHeight: TARGET, minWidth: 0 },
});
