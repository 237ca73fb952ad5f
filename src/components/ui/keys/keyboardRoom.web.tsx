import { Fragment } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

// A browser makes room for its keyboard, and scrolls to the focused field, by itself.

export { Fragment as KeyboardRoot, View as AboveKeyboard };

export function KeyboardScroll({ style, children }: ViewProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={style}>
      {children}
    </ScrollView>
  );
}
