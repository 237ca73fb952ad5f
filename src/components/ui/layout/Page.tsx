import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useWindowShape } from '@/theme/metrics';

/** A screen that is one scrolling column of readable width. */
export function Page({ children }: { children: ReactNode }) {
  const { gutter } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.column, { padding: gutter, paddingBottom: bottom + space.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: space.md },
});
