import { createEditor } from '@/lib/editor/editor';

/** An editor with this project open. `now` gives its state. */
export function openEditor(project) {
  let state;
  let ids = 0;
  const editor = createEditor({ newId: () => `new-${ids++}`, onChange: (next) => (state = next) });
  editor.open(project);

  function stepAll(direction) {
    while (state.history[direction].length > 0) editor.stepHistory(direction);
    return state.project;
  }

  return { editor, now: () => state, stepAll };
}
