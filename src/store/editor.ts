import { create } from 'zustand';
import { startOf, timelineOf } from '@/lib/motion/timeline';
import { indexOfFrame, moveFrame } from '@/lib/project/frameEdits';
import {
  EMPTY_HISTORY,
  recordStep,
  takeStep,
  type Direction,
  type History,
  type Step,
} from '@/lib/project/history';
import type { Project } from '@/lib/project/model';
import { player } from './playback';
import { playhead, restPlayhead } from './playhead';
import { findProject, putProject, useProjectsStore } from './projects';
import { storage } from './storage';

interface EditorState {
  projectId: string | null;
  history: History;
}

export const useEditorStore = create<EditorState>(() => ({
  projectId: null,
  history: EMPTY_HISTORY,
}));

export function openProject(projectId: string) {
  player.interrupt();
  useEditorStore.setState({ projectId, history: EMPTY_HISTORY });
  restPlayhead(0);
}

export function leaveProject() {
  player.interrupt();
  useEditorStore.setState({ projectId: null, history: EMPTY_HISTORY });
  void storage.flush();
}

/** Applies one undoable edit to the open project. The playhead comes to rest after `frameId`. */
export function edit(change: (project: Project) => Project, frameId: string | null = null) {
  const before = openedProject();
  const project = before && change(before);
  if (!before || !project || project === before) return;
  useEditorStore.setState(({ history }) => ({
    history: recordStep(history, { project: before, frameId }),
  }));
  apply({ project, frameId }, before);
}

export function reorderFrame(frameId: string, toIndex: number) {
  edit((project) => moveFrame(project, frameId, toIndex), frameId);
  void storage.flush();
}

export function travel(direction: Direction) {
  const before = openedProject();
  const taken = before && takeStep(useEditorStore.getState().history, direction, before);
  if (!before || !taken) return;
  useEditorStore.setState({ history: taken.history });
  apply(taken.step, before);
}

function apply({ project, frameId }: Step, before: Project) {
  if (project.loop !== before.loop) {
    player.setLoop(project.loop);
    putProject(project);
    return;
  }
  player.interrupt();
  putProject(project);

  const timeline = timelineOf(project);
  const index = frameId === null ? -1 : indexOfFrame(project, frameId);
  const { elapsedMs } = playhead.live.getState();
  restPlayhead(index < 0 ? Math.min(elapsedMs, timeline.totalMs) : startOf(timeline, index + 1));
}

function openedProject() {
  return findProject(useProjectsStore.getState(), useEditorStore.getState().projectId);
}
