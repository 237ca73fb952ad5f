import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Message } from '../text/Message';
import { Text } from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';
import { guardBrowserExits } from './browserExits';
import { Sheet, type SheetProps } from './Sheet';
import type { Draft } from './useDraft';
import { useGoBack } from './useGoBack';

interface Props<Value> extends Pick<SheetProps, 'title' | 'size' | 'pinned' | 'children'> {
  draft: Draft<Value>;
  /** Shown to the left of Cancel and Save. */
  tools?: ReactNode;
  saveLabel?: string;
  /** Why Save is refused. It is repeated beside Save, since its field may be scrolled away. */
  fault?: string | null;
  onSave: () => void;
}

/** A sheet with Cancel and Save, which asks before any way out loses a changed draft. */
export function DraftSheet<Value>(props: Props<Value>) {
  const { draft, tools, saveLabel, fault, pinned, onSave, ...sheet } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const close = useGoBack();
  const [asking, setAsking] = useState(false);
  const [triedSaving, setTriedSaving] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!draft.needsSaving()) return;
        event.preventDefault();
        setAsking(true);
      }),
    [navigation, draft],
  );

  useEffect(() => guardBrowserExits(draft.needsSaving, () => setAsking(true)), [draft]);

  function save() {
    setTriedSaving(true);
    onSave();
  }

  function discard() {
    draft.release();
    close();
  }

  const footer = asking ? (
    <DiscardQuestion onDiscard={discard} onKeep={() => setAsking(false)} />
  ) : (
    <>
      {tools && <Row style={styles.tools}>{tools}</Row>}
      <Row>
        <Button label={t('common.cancel')} onPress={close} />
        <Button look="primary" label={saveLabel ?? t('common.save')} onPress={save} />
      </Row>
    </>
  );
  const refusal = triedSaving && fault && (
    <Message tone="warning" text={t('draft.refused', { fault })} />
  );
  return <Sheet {...sheet} pinned={refusal || pinned} footer={footer} onClose={close} />;
}

function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('draft.question'));
  // "Keep editing" is wide enough to cover where Cancel was, so a double tap loses nothing.
  return (
    <>
      <Text role="alert" bold style={styles.lead}>
        {t('draft.question')}
      </Text>
      <Row>
        <Button look="danger" label={t('draft.discard')} onPress={onDiscard} />
        <Button look="primary" label={t('draft.keep')} onPress={onKeep} style={styles.keep} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { flexGrow: 1, flexShrink: 1 },
  tools: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  keep: { minWidth: 180 },
});
