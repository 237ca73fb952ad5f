import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardEvents,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import { clamp } from '@/lib/range';
import { space } from '@/theme/metrics';

export function KeyboardRoot({ children }: { children: ReactNode }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Gives its children the room that the keyboard leaves. */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/** Scrolls its focused field into view when the keyboard has come up, and at no other time. */
export function KeyboardScroll({ style, children }: ViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function reveal(_x: number, y: number, _width: number, fieldHeight: number) {
      const { top, height } = view.current;
      const nearest = clamp(top, y + fieldHeight + space.sm - height, y);
      if (nearest !== top) scroll.current?.scrollTo({ y: nearest });
    }
    const shown = KeyboardEvents.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (field && content.current) field.measureLayout(content.current, reveal);
    });
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}
