import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/colors';
import { radius, space, useWindowShape } from '@/theme/metrics';
import { Button } from '../buttons/Button';
import { isStrayTap } from '../buttons/strayTap';
import { KEEP_FOCUS, useFocusWhileOpen, useKeyPress } from '../keys/keyboard';
import { KeyboardScroll } from '../layout/KeyboardScroll';
import { Row } from '../layout/Row';
import { PanelText, Text } from '../text/Text';

const WIDTHS = { small: 440, medium: 680, large: 860 };

export interface SheetProps {
  title: string;
  /** A small sheet stays a card on a phone; the others fill it. */
  size?: keyof typeof WIDTHS;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Stays in view above the footer, so that it can come and go without moving the controls. */
  pinned?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** Drawn inside its screen and not as a native modal, which would cover Emergency stop. */
export function Sheet({ title, size = 'small', footer, pinned, children, onClose }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tablet, height } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const card = useRef<View>(null);
  const fills = !tablet && size !== 'small';

  useFocusWhileOpen(card);
  useKeyPress(({ key }) => key === 'Escape', onClose);

  return (
    <View
      onLayout={({ nativeEvent }) => setTop(height - nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, { backgroundColor: fills ? colors.card : colors.scrim }]}
    >
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={(event) => isStrayTap('backdrop', event) || onClose()}
        disabled={fills}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.room}>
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
            <KeyboardScroll>
              <Row>
                <Text role="heading" size="title" style={styles.title}>
                  {title}
                </Text>
                <Button
                  look="bare"
                  icon="close"
                  iconOnly
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              <View style={styles.body}>{children}</View>
            </KeyboardScroll>
            {pinned && <View style={styles.pinned}>{pinned}</View>}
            {footer && (
              <PanelText>
                <Row
                  wrap
                  {...KEEP_FOCUS}
                  style={[styles.footer, !tablet && styles.tight, { borderColor: colors.divider }]}
                >
                  {footer}
                </Row>
              </PanelText>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.sm },
  sheet: { outlineWidth: 0 },
  full: { flex: 1, borderTopWidth: 1 },
  card: { width: '100%', flexShrink: 1, borderWidth: 1, borderRadius: radius.lg },
  title: { flex: 1 },
  body: { gap: space.md },
  footer: { justifyContent: 'flex-end', padding: space.md, borderTopWidth: 1 },
  pinned: { padding: space.sm },
  tight: { padding: space.sm },
});
