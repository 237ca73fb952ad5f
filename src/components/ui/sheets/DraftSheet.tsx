import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWindowShape } from '@/theme/metrics';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';
import { Sheet, type SheetProps } from './Sheet';
import { useGoBack } from './useGoBack';
import type { SheetExit } from './useSheetExit';

interface Props extends Omit<SheetProps, 'footer' | 'onClose'> {
  exit?: SheetExit;
  /** @deprecated */
  draft?: { exit: SheetExit };
  /** @deprecated */
  fault?: string | null;
  /** Shown to the left of Cancel and Save. */
  tools?: ReactNode;
  saveLabel?: string;
  onSave: () => void;
}

/** A sheet with Cancel and Save, which asks before any way out loses a change. */
export function DraftSheet({ tools, saveLabel, advice, onSave, ...sheet }: Props) {
  const exit = (sheet.exit ?? sheet.draft?.exit)!;
  const { t } = useTranslation();
  const { tablet } = useWindowShape();
  const close = useGoBack();

  const footer = exit.asking ? (
    <DiscardQuestion exit={exit} />
  ) : (
    <>
      {tools && <Row style={styles.lead}>{tools}</Row>}
      <Row>
        <Button label={t('common.cancel')} onPress={close} />
        <Button look="primary" label={saveLabel ?? t('common.save')} onPress={onSave} />
      </Row>
    </>
  );
  // On a phone the question needs the advice's room.
  const advises = tablet || !exit.asking;
  return <Sheet {...sheet} advice={advises && advice} footer={footer} onClose={close} />;
}

function DiscardQuestion({ exit }: { exit: SheetExit }) {
  const { t } = useTranslation();
  useAnnouncement(t('draft.question'));
  // "Keep editing" is wide enough to cover where Cancel was, so a double tap loses nothing.
  return (
    <>
      <Text role="alert" bold style={styles.lead}>
        {t('draft.question')}
      </Text>
      <Row>
        <Button look="danger" label={t('draft.discard')} onPress={exit.leave} />
        <Button look="primary" label={t('draft.keep')} onPress={exit.stay} style={styles.keep} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { flexGrow: 1, flexShrink: 1 },
  keep: { minWidth: 180 },
});
