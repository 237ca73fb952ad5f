import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { servosOf, type Motor } from '@/lib/project/model';
import { useWindowShape } from '@/theme/metrics';

const ROW_HEIGHT = 54;
/** The bar, and the sheet's heading, duration and footer. */
const AROUND_ROWS = 285;
/** With less, a slider would be shorter than on a phone. */
const LEAST_WIDTH = 960;

/** Whether servos stand two to a row. That shortens their sliders, so it is only for a low window. */
export function usePairedServos(motors: readonly Motor[]): boolean {
  const { width, height, panelScale } = useWindowShape();
  const { top, bottom } = useSafeAreaInsets();
  // As the sheet opened: a browser's keyboard lowers the window, and must not move the fields.
  const [room] = useState(height - top - bottom - AROUND_ROWS);
  return width / panelScale >= LEAST_WIDTH && servosOf(motors).length * ROW_HEIGHT > room;
}
