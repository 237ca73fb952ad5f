import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { FieldWarning } from '@/components/ui/fields/FieldWarning';
import { Hint } from '@/components/ui/text/Hint';
import type { MessageAction } from '@/components/ui/text/Message';
import { useTypingStore } from '@/store/typing';
import { useColors } from '@/theme/colors';
import { radius, space, textSizes, useWindowShape } from '@/theme/metrics';
import { warningText } from './fieldText';

const LINES = 3;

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

/**
 * The one place for all that a sheet has to say. It is always in view and always there, so that a
 * warning is seen wherever its field has scrolled to, and moves no control as it comes and goes.
 */
export function Advice({ hints, warnings, fault, refused, action }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { panelScale, sidewaysPhone } = useWindowShape();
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
      testID="sheet-advice"
      style={[
        styles.advice,
        sidewaysPhone && styles.grow,
        {
          minHeight: LINES * textSizes.small.lineHeight * panelScale + space.xs,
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
