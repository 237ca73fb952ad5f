import type { ScrollView } from 'react-native';

/** A view that was told to scroll reports so a moment later, and must not be followed in turn. */
const ECHO_MS = 200;

export type RowScroller = ReturnType<typeof createRowScroller>;

/** Keeps the lanes and their names at one height, whichever of them is scrolled. */
export function createRowScroller() {
  const views = new Map<string, ScrollView | null>();
  let leader = { name: '', y: 0, atMs: -Infinity };

  return {
    attach(name: string, view: ScrollView | null) {
      views.set(name, view);
    },
    scrolled(name: string, y: number) {
      const atMs = performance.now();
      if (name !== leader.name && atMs - leader.atMs < ECHO_MS) return;
      leader = { name, y, atMs };
      views.forEach((view, other) => other !== name && view?.scrollTo({ y, animated: false }));
    },
    /** For a view that came later than the others. */
    catchUp(name: string) {
      views.get(name)?.scrollTo({ y: leader.y, animated: false });
    },
    scrollTo(y: number) {
      leader.y = y;
      views.forEach((view) => view?.scrollTo({ y, animated: false }));
    },
  };
}
