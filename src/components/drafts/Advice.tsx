import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { FieldWarning } from '@/components/ui/fields/FieldWarning';
import { Hint } from '@/components/ui/text/Hint';
import type { MessageAction } from '@/components/ui/text/Message';
import { useQuickT } from '@/i18n/quickT';
import { useTypingStore } from '@/store/typing';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { warningText } from './fieldText';

type Sentences = readonly (string | false | null | undefined)[];

interface Props {
  /** Shown while there is no warning. */
  hints: Sentences;
  warnings: Sentences;
  /** Why the draft cannot be saved, and whether that has been tried. */
  fault: string | null;
  refused: boolean;
  action?: MessageAction | null;
}

/** The one place for all that a sheet has to say, so a warning is seen wherever its field is. */
export function Advice({ hints, warnings, fault, refused, action }: Props) {
  const t = useQuickT();
  const colors = useColors();
  const typed = useTypingStore((state) => state.warning);
  const allWarnings = compact([
    fault && refused ? t('draft.refused', { fault }) : fault,
    typed && warningText(t, typed),
    ...warnings,
  ]);
  const warned = allWarnings.length > 0;
  const Sentence = warned ? FieldWarning : Hint;
  return (
    <View
      style={[
        styles.advice,
        {
          backgroundColor: warned ? colors.warningTint : colors.inset,
          borderColor: warned ? colors.warning : colors.inset,
        },
      ]}
    >
      <View style={styles.grow}>
        {(warned ? allWarnings : compact(hints)).map((text) => (
          <Sentence key={text} text={text} />
        ))}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  grow: { flex: 1 },
  action: { paddingHorizontal: space.sm },
});
