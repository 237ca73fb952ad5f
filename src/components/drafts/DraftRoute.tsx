import { useFocusEffect } from 'expo-router';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import type { EditorState } from '@/lib/editor/editor';
import { endDraft } from '@/store/draft';
import { useEditorStore } from '@/store/editor';

const hasDraft = ({ pending }: EditorState) => pending?.by === 'sheet';

/** Ties a sheet to its draft: they begin together, and the end of either ends the other. */
export function DraftRoute({ begin, children }: { begin: () => void; children: ReactNode }) {
  const close = useGoBack();
  const drafting = useEditorStore(hasDraft);
  const onOpen = useEffectEvent(begin);

  useLayoutEffect(() => {
    onOpen();
    return endDraft;
  }, []);
  useFocusEffect(() => {
    // The first render comes before `begin`, so the store has the last word.
    if (!drafting && !hasDraft(useEditorStore.getState())) close();
  });

  return drafting ? children : null;
}
