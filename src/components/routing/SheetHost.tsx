import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasTabbed } from '@/components/ui/keys/keyboard';
import { useSheetOpen } from '@/hooks/useSheetOpen';

/** Draws a screen with its child route, a sheet, on top. */
export function SheetHost({ children }: { children: ReactNode }) {
  const covered = useSheetOpen();
  // `inert` keeps a browser's Tab key out of the screen behind. It also restyles all of that
  // screen, which those who only touch need not wait for.
  const behind = { 'aria-hidden': covered, inert: useHasTabbed() && covered };
  return (
    <View style={styles.fill}>
      <View {...behind} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <Slot />
    </View>
  );
}

/** The child route of a screen with no sheet open. */
export function NoSheet() {
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
