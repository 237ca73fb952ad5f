import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/colors';
import { radius, space, textSizes, useWindowShape } from '@/theme/metrics';
import { Button } from '../buttons/Button';
import { isStrayTap } from '../buttons/strayTap';
import { KEEP_FOCUS, useFocusWhileOpen, useKeyPress } from '../keys/keyboard';
import { AboveKeyboard, KeyboardScroll } from '../keys/keyboardRoom';
import { Row } from '../layout/Row';
import { PanelText, Text } from '../text/Text';

const WIDTHS = { small: 440, medium: 680, large: 860, wide: 1120 };
const ADVICE_LINES = 3;

export interface SheetProps {
  title: string;
  /** Shown in place of the title, which is still spoken. */
  heading?: ReactNode;
  /** A small sheet stays a card on a phone; the others fill it. */
  size?: keyof typeof WIDTHS;
  /** Has room of its own by the footer, so that it moves no control as it changes. */
  advice?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** Drawn inside its screen and not as a native modal, which would cover Emergency stop. */
export function Sheet(props: SheetProps) {
  const { title, heading, size = 'small', advice, footer, children, onClose } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { tablet, sidewaysPhone, width, gutter, panelScale } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const card = useRef<View>(null);
  const fills = !tablet && size !== 'small';
  const roomy = (size === 'large' || size === 'wide') && width >= WIDTHS.large * panelScale;
  const adviceBeside = Boolean(advice) && (sidewaysPhone || roomy);
  const minHeight = ADVICE_LINES * textSizes.small.lineHeight * panelScale + space.xs;

  useFocusWhileOpen(card);
  useKeyPress(({ key }) => key === 'Escape', onClose);

  const header = (
    <Row {...KEEP_FOCUS} style={!sidewaysPhone && styles.header}>
      {heading ?? (
        <Text role="heading" size="title" style={styles.grow}>
          {title}
        </Text>
      )}
      <Button look="bare" icon="close" iconOnly label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <AboveKeyboard
      style={[StyleSheet.absoluteFill, { backgroundColor: fills ? colors.card : colors.scrim }]}
    >
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        {...KEEP_FOCUS}
        onPress={(event) => isStrayTap('backdrop', event) || onClose()}
        disabled={fills}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.room, !fills && styles.centred, { marginBottom: bottom }]}>
        <View
          ref={card}
          role="dialog"
          aria-label={title}
          tabIndex={-1}
          style={[
            styles.sheet,
            fills ? styles.full : [styles.card, { maxWidth: WIDTHS[size] }],
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          {!sidewaysPhone && header}
          <KeyboardScroll style={[styles.body, sidewaysPhone && styles.low]}>
            {sidewaysPhone && header}
            {children}
          </KeyboardScroll>
          {footer && (
            <PanelText>
              <View
                {...KEEP_FOCUS}
                style={[
                  styles.foot,
                  adviceBeside && styles.oneRow,
                  { paddingHorizontal: gutter, borderColor: colors.divider },
                ]}
              >
                {advice && (
                  <View style={[styles.advice, adviceBeside && styles.grow, { minHeight }]}>
                    {advice}
                  </View>
                )}
                <Row wrap style={styles.buttons}>
                  {footer}
                </Row>
              </View>
            </PanelText>
          )}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.sm },
  sheet: { outlineWidth: 0 },
  full: { flex: 1, borderTopWidth: 1 },
  card: { width: '100%', flexShrink: 1, borderWidth: 1, borderRadius: radius.lg },
  grow: { flex: 1 },
  header: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
  body: { gap: space.md, padding: space.md, paddingTop: space.xs },
  low: { gap: space.sm },
  foot: { gap: space.sm, paddingVertical: space.sm, borderTopWidth: 1 },
  oneRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  advice: { justifyContent: 'center' },
  buttons: { justifyContent: 'flex-end' },
});
