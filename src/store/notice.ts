import { create } from 'zustand';

const SHOWN_MS = 8000;

/** A passing warning that outlives the sheet which raised it. */
export const useNoticeStore = create<{ text: string | null }>(() => ({ text: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showNotice(text: string | null) {
  clearTimeout(timer);
  useNoticeStore.setState({ text });
  if (text) timer = setTimeout(() => showNotice(null), SHOWN_MS);
}
