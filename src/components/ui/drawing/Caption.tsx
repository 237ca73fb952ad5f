import { StyleSheet, Text } from 'react-native';
import { captionStyle, type CaptionProps } from './captionStyle';

/** Words at a fixed place in a picture. Those at the right are readouts, and do not jitter. */
export function Caption(props: CaptionProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={props.pitch ? undefined : 1}
      ellipsizeMode={props.typed ? 'tail' : 'clip'}
      style={[captionStyle(props), props.align === 'right' && styles.tabular]}
    >
      {props.children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
