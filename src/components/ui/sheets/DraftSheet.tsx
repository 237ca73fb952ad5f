import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';
import { Sheet, type SheetProps } from './Sheet';
import { useGoBack } from './useGoBack';
import type { SheetExit } from './useSheetExit';

interface Props extends Omit<SheetProps, 'footer' | 'onClose'> {
  exit: SheetExit;
  /** Shown to the left of Cancel and Save. */
  tools?: ReactNode;
  saveLabel?: string;
  onSave: () => void;
}

/** A sheet with Cancel and Save, which asks before any way out loses a change. */
export function DraftSheet({ exit, tools, saveLabel, advice, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const close = useGoBack();

  const question = exit.asking && <DiscardQuestion />;
  const footer = question ? (
    <>
      {!advice && <Row style={styles.lead}>{question}</Row>}
      <Row>
        <Button look="danger" label={t('draft.discard')} onPress={exit.leave} />
        <Button look="primary" label={t('draft.keep')} onPress={exit.stay} style={styles.keep} />
      </Row>
    </>
  ) : (
    <>
      {tools && <Row style={styles.lead}>{tools}</Row>}
      <Row>
        <Button label={t('common.cancel')} onPress={close} />
        <Button look="primary" label={saveLabel ?? t('common.save')} onPress={onSave} />
      </Row>
    </>
  );
  return (
    <Sheet {...sheet} advice={advice && (question || advice)} footer={footer} onClose={close} />
  );
}

function DiscardQuestion() {
  const { t } = useTranslation();
  useAnnouncement(t('draft.question'));
  return (
    <Text role="alert" bold>
      {t('draft.question')}
    </Text>
  );
}

const styles = StyleSheet.create({
  lead: { flexGrow: 1, flexShrink: 1 },
  // Wide enough to cover where Cancel was, so a double tap loses nothing.
  keep: { minWidth: 180 },
});
