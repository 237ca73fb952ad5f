import { Dimensions, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * From version 26, iPadOS draws a window's own controls over its top left corner, and leaves them
 * out of the safe area. React Native does not report them, but they go with any window that does
 * not fill the screen.
 */
export function WindowControlsGap() {
  const window = useWindowDimensions();
  return hasControls(window) ? <View testID="window-controls-gap" style={styles.gap} /> : null;
}

function hasControls(window: { width: number; height: number }): boolean {
  if (Platform.OS !== 'ios' || !Platform.isPad || parseInt(Platform.Version, 10) < 26) return false;
  const screen = Dimensions.get('screen');
  return window.width * window.height < screen.width * screen.height;
}

const styles = StyleSheet.create({
  gap: { width: 64 },
});
