import type { TFunction } from 'i18next';
import { create } from 'zustand';
import { useEditorStore } from './editor';

/** Worded whenever it is drawn, so that it follows the language. */
type Wording = (t: TFunction) => string;

/** What the last edit did that the student may not expect. It outlives the sheet which raised it. */
export const useNoticeStore = create<{ wording: Wording | null }>(() => ({ wording: null }));

export const showNotice = (wording: Wording) => useNoticeStore.setState({ wording });
export const dismissNotice = () => useNoticeStore.setState({ wording: null });

// Another edit, Undo or leaving the project makes it untrue.
useEditorStore.subscribe(({ project }, before) => {
  if (project !== before.project) dismissNotice();
});
