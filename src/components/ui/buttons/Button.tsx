import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { themedStyles, type ColorName } from '@/theme/colors';
import { radius, space, TARGET } from '@/theme/metrics';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Touch, type TouchProps } from './Touch';

const LOOKS = {
  plain: { fill: 'card', border: 'border', ink: 'text' },
  bare: { fill: 'none', border: 'none', ink: 'text' },
  primary: { fill: 'primary', border: 'primary', ink: 'onFill' },
  danger: { fill: 'danger', border: 'danger', ink: 'onFill' },
  selected: { fill: 'selected', border: 'selectedBorder', ink: 'primaryText' },
} satisfies Record<string, Record<'fill' | 'border' | 'ink', ColorName>>;

interface Props extends TouchProps {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows the icon alone. The label is still spoken. */
  iconOnly?: boolean;
  /** Shown in place of the label, where that is too long. */
  words?: string;
}

export function Button({ look = 'plain', icon, iconOnly, words, style, ...props }: Props) {
  const looks = useLooks();
  const { ink } = LOOKS[look];
  return (
    <Touch {...props} style={[styles.button, !iconOnly && styles.worded, looks[look], style]}>
      {icon && <Icon name={icon} color={ink} />}
      {!iconOnly && (
        <Text bold color={ink} style={styles.words}>
          {words ?? props.label}
        </Text>
      )}
    </Touch>
  );
}

const useLooks = themedStyles((colors) =>
  mapValues(LOOKS, ({ fill, border }) => ({
    backgroundColor: colors[fill],
    borderColor: colors[border],
  })),
);

const styles = StyleSheet.create({
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  worded: { paddingHorizontal: space.md, paddingVertical: space.xs },
  words: { flexShrink: 1, textAlign: 'center' },
});
