import { StyleSheet, Text } from 'react-native';
import { useColors } from '@/theme/colors';
import { captionStyle, type CaptionProps } from './captionStyle';

/** Words at a fixed place in a picture. Those at the right are readouts, and do not jitter. */
export function Caption(props: CaptionProps) {
  const colors = useColors();
  return (
    <Text
      testID={props.testID}
      allowFontScaling={false}
      numberOfLines={props.pitch ? undefined : 1}
      ellipsizeMode={props.typed ? 'tail' : 'clip'}
      style={[captionStyle(props, colors), props.at, props.align === 'right' && styles.tabular]}
    >
      {props.children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
