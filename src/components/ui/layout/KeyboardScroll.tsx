import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { space } from '@/theme/metrics';
import { FocusWatcher } from '../fields/Input';

/** Scrolls its focused input back into view when the keyboard takes its room. */
export function KeyboardScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<TextInput | null>(null);
  const viewHeight = useRef(0);

  function fitTo(height: number) {
    const shrank = height < viewHeight.current;
    viewHeight.current = height;
    if (!shrank || !content.current) return;
    focused.current?.measureLayout(content.current, (_x, y, _width, inputHeight) => {
      scroll.current?.scrollTo({ y: Math.max(0, y + (inputHeight - height) / 2), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => fitTo(nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <FocusWatcher
          value={(input) => {
            focused.current = input;
          }}
        >
          {children}
        </FocusWatcher>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.md },
});
