import { create } from 'zustand';
import { CLOSED, createEditor, type EditorState } from '@/lib/editor/editor';
import { groupAt, placeAt, placeOf, startOf, storedAt, type Timeline } from '@/lib/motion/timeline';
import { indexOfFrame } from '@/lib/project/frameEdits';
import { newId } from './newId';
import { player } from './playback';
import { playhead, restPlayhead } from './playhead';
import { findProject, putProject, useProjectsStore } from './projects';
import { storage } from './storage';

export const useEditorStore = create<EditorState>(() => CLOSED);

/** For the store's actions. A component calls those, and never this. */
export const editor = createEditor({ newId, onChange: publish });

export const { stepHistory } = editor;

export function openProject(projectId: string) {
  const project = findProject(useProjectsStore.getState(), projectId);
  if (!project) return;
  player.interrupt();
  editor.open(project);
  restPlayhead(0);
}

export function leaveProject() {
  // Both the list and the closing editor ask, and a second interruption would start the stop again.
  if (!useEditorStore.getState().projectId) return;
  player.interrupt();
  editor.close();
  void storage.flush();
}

/** Makes a frame the current one. `place` is in `timeline.frames`, so it names one pass. */
export function goToPlace(place: number) {
  const { timeline } = useEditorStore.getState();
  player.endMotion();
  editor.select({ frameId: timeline.frames[place]?.id ?? null });
  restPlayhead(startOf(timeline, place + 1));
}

export function goToFrame(frameId: string) {
  if (useEditorStore.getState().selection.frameId !== frameId) editor.select({ frameId });
  restAfter(frameId, useEditorStore.getState().timeline);
}

function publish(state: EditorState) {
  const before = useEditorStore.getState();
  const edited = state.projectId === before.projectId && state.project !== before.project;
  const retimed = edited && state.timeline !== before.timeline;

  if (retimed) player.endMotion();
  else if (edited) player.setLoop(state.project.loop);
  useEditorStore.setState(state);
  // Behind a sheet the playhead waits for it to close, so that stepping redraws no tiles.
  const frameId = before.pending?.by === 'sheet' ? null : state.selection.frameId;
  if (retimed) restAfter(frameId, before.timeline);
  if (edited) putProject(state.project);
}

/** Rests the playhead at a frame's end. Within a group, it stays on the pass where it was. */
function restAfter(frameId: string | null, before: Timeline) {
  const { project, timeline } = useEditorStore.getState();
  const { elapsedMs } = playhead.live.getState();
  const index = indexOfFrame(project, frameId ?? '');
  if (index < 0) return restPlayhead(Math.min(elapsedMs, timeline.totalMs));
  const was = storedAt(before, placeAt(before, elapsedMs));
  const sameGroup = groupAt(before, was.index)?.id === groupAt(timeline, index)?.id;
  restPlayhead(startOf(timeline, placeOf(timeline, index, sameGroup ? was.pass : 1) + 1));
}
