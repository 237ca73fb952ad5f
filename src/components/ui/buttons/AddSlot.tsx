import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/colors';
import { radius, space, TARGET } from '@/theme/metrics';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  iconOnly?: boolean;
}

/** The dashed outline of the next tile or card. */
export function AddSlot({ iconOnly, style, ...props }: Props) {
  const colors = useColors();
  return (
    <Touch {...props} style={[styles.slot, { borderColor: colors.outline }, style]}>
      <Icon name="add" color="primaryText" size={24} />
      {!iconOnly && (
        <Text bold color="primaryText" style={styles.words}>
          {props.label}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  slot: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
  },
  words: { textAlign: 'center' },
});
