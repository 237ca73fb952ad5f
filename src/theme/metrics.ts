import { Dimensions } from 'react-native';
import { sharedReading } from './sharedReading';
import { MAX_PANEL_TEXT_SCALE, space } from './sizes';

export * from './sizes';

/** A window has exactly one of three shapes. A small tablet with large text counts as a phone. */
function readWindowShape() {
  const { width, height, fontScale } = Dimensions.get('window');
  const panelScale = Math.min(Math.max(fontScale, 1), MAX_PANEL_TEXT_SCALE);
  const sidewaysPhone = height < 500;
  const uprightPhone = !sidewaysPhone && width / panelScale < 700;
  const tablet = !sidewaysPhone && !uprightPhone;
  const gutter = tablet ? space.md : space.sm;
  return { width, height, panelScale, tablet, uprightPhone, sidewaysPhone, gutter };
}

export const [useWindowShape, WindowShapeProvider] = sharedReading(readWindowShape, (onChange) =>
  Dimensions.addEventListener('change', onChange),
);
