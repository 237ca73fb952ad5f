import { Slot } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetOpen } from '@/hooks/useSheetOpen';

/** Draws a screen with its child route, a sheet, on top. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheetOpen = useSheetOpen();
  // Hiding the screen restyles all of it, which can wait until the sheet has been drawn.
  const covered = useDeferredValue(sheetOpen) && sheetOpen;
  // `inert` keeps a browser's Tab key out of the screen behind; a phone ignores it.
  const behind = { 'aria-hidden': covered, inert: covered };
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
