import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { along, MARK, THUMB, TRACK, type SliderTrackProps } from './sliderParts';

export function SliderTrack({ ref, thumbAt, markAt, color }: SliderTrackProps) {
  const colors = useColors();
  const [heldAt, setHeldAt] = useState<number | null>(null);
  useImperativeHandle(ref, () => setHeldAt, []);
  const place =
    heldAt === null ? along(thumbAt, THUMB.size) : { transform: [{ translateX: heldAt }] };
  return (
    <>
      <View style={[styles.track, { backgroundColor: colors.border }]} />
      <View style={[MARK, along(markAt, MARK.width), { backgroundColor: colors.text }]} />
      <View style={[styles.thumb, place, { backgroundColor: colors.onFill, borderColor: color }]} />
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK, borderRadius: radius.round, marginHorizontal: THUMB.size / 2 },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB.size,
    height: THUMB.size,
    borderRadius: radius.round,
    borderWidth: THUMB.ring,
  },
});
