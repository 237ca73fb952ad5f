import { valueText } from '@/components/motors/valueText';
import { rangeRefusalText } from '@/components/ranges/groupText';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import { useQuickT } from '@/i18n/quickT';
import type { EditorState } from '@/lib/editor/editor';
import { movesAnything } from '@/lib/motion/movesAnything';
import type { PlayerState } from '@/lib/playback/player';
import { MAX_FRAMES } from '@/lib/project/model';
import { useConnected, useConnectionStore } from '@/store/connection';
import { useEditorStore } from '@/store/editor';
import { usePlaybackStore } from '@/store/playback';
import { useRangeRefusal } from '@/store/ranges';
import { workedFormula } from './workedFormula';

interface Hint {
  text: string | null;
  /** It asks for something, where others only tell. */
  asks?: boolean;
  refused?: boolean;
  /** A second line, about Play. */
  aboutPlay?: string;
}

/** What is happening now or, if nothing is, the next step from an empty project to Play. */
export function useHint(): Hint {
  const t = useQuickT();
  const connected = useConnected();
  const practice = useConnectionStore((state) => state.practice);
  const robot = usePlaybackStore((state) => robotNews(state, practice));
  const refusal = rangeRefusalText(t, useRangeRefusal());
  const step = useEditorStore(nextStep);
  const lastPose = useEditorStore((state) => !state.selection.selecting && state.lastPose);
  const empty = useEditorStore(({ project }) => project.frames.length === 0);
  const formula = useAtPlayhead('readout', ({ timeline }, { elapsedMs, movedBy }) =>
    movedBy === 'scrub' ? workedFormula(timeline, elapsedMs) : null,
  );

  if (refusal) return { text: refusal, refused: true };
  if (robot) return { text: t(`nextStep.${robot}`) };
  if (formula) return { text: formula };

  const needs = !connected ? 'needsRobot' : empty && 'needsFrame';
  const aboutPlay = needs ? t(`nextStep.${needs}`) : undefined;
  if (lastPose) {
    const { motor, target, index } = lastPose;
    const value = valueText(motor, target);
    const text = t('editor.posed', { label: motor.label, value, number: index + 1 });
    return { text, aboutPlay: aboutPlay ?? t('nextStep.play') };
  }
  if (step === 'full') return { text: t('frame.full', { max: MAX_FRAMES }), aboutPlay };
  return { text: step === 'play' && needs ? null : t(`nextStep.${step}`), asks: true, aboutPlay };
}

function robotNews({ leadingIn, missingTurns, motion }: PlayerState, practice: boolean) {
  if (leadingIn) return 'leadingIn';
  if (missingTurns) return 'missingTurns';
  return motion === 'timeline' && (practice ? 'playingPractice' : 'playing');
}

function nextStep({ project, timeline, selection: { selecting, range } }: EditorState) {
  if (selecting) return !range ? 'pickFirst' : range.first === range.last ? 'pickLast' : 'pickTool';
  if (project.motors.length === 0) return 'addMotor';
  if (project.frames.length === 0) return 'addFrame';
  if (project.frames.length >= MAX_FRAMES) return 'full';
  return movesAnything(timeline) ? 'play' : 'changeValue';
}
