import { useLayoutEffect, useSyncExternalStore } from 'react';
import type { EditorState } from '@/lib/editor/editor';
import { useEditorStore } from '@/store/editor';
import { playhead, type Pace, type Playhead } from '@/store/playhead';

type Read<Part> = (state: EditorState, at: Playhead) => Part;

function watch(pace: Pace, onChange: () => void) {
  const stops = [useEditorStore.subscribe(onChange), playhead[pace].subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** Something that depends on both the project and the playhead. It renders only when it changes. */
export function useAtPlayhead<Part>(pace: Exclude<Pace, 'live'>, read: Read<Part>): Part {
  return useSyncExternalStore(
    (onChange) => watch(pace, onChange),
    () => read(useEditorStore.getState(), playhead[pace].getState()),
  );
}

/** Calls `onChange` now and whenever the project or the playhead changes, and renders nothing. */
export function useLivePlayhead(pace: Pace, onChange: Read<void>) {
  useLayoutEffect(() => {
    const report = () => onChange(useEditorStore.getState(), playhead[pace].getState());
    report();
    return watch(pace, report);
  }, [pace, onChange]);
}
