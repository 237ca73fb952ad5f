import { isEqual } from 'es-toolkit';
import { fitToRange } from '@/lib/range';
import { framesIn } from './membership';
import { DURATION_MS, type Frame, type FrameRange, type Project } from './model';
import type { Edited } from './rangeEdits';

/** One press adds a tenth of the range's length, or takes one away. */
export type Tempo = 'slower' | 'faster';

export const STRETCH_REFUSALS = ['slowest', 'fastest', 'tooSmall'] as const;

export type StretchRefusal = (typeof STRETCH_REFUSALS)[number];

/** Slower and Faster always scale the durations as they were selected, so rounding never adds up. */
export interface Stretch {
  selectedMs: readonly number[];
  /** The length, in tenths, at first and after each press. Undo may have gone back to any. */
  tenths: readonly number[];
}

const WHOLE = 10;

const TEMPOS = {
  slower: { step: 1, limitMs: DURATION_MS.max, atLimit: 'slowest' },
  faster: { step: -1, limitMs: DURATION_MS.min, atLimit: 'fastest' },
} as const;

function durationsOf(frames: readonly Frame[]): number[] {
  return frames.map((frame) => frame.durationMs);
}

function isAtLimit(frames: readonly Frame[], tempo: Tempo): boolean {
  return frames.every((frame) => frame.durationMs === TEMPOS[tempo].limitMs);
}

function scaled(durationsMs: readonly number[], tenths: number): number[] {
  return durationsMs.map((ms) => fitToRange((ms * tenths) / WHOLE, DURATION_MS));
}

/** The presses that led to these durations. Durations that were changed another way start afresh. */
function leadingTo(durationsMs: readonly number[], earlier?: Stretch): Stretch {
  const { selectedMs, tenths } = earlier ?? { selectedMs: [], tenths: [] };
  const at = tenths.findLastIndex((each) => isEqual(scaled(selectedMs, each), durationsMs));
  if (at < 0) return { selectedMs: durationsMs, tenths: [WHOLE] };
  return { selectedMs, tenths: tenths.slice(0, at + 1) };
}

/** Counts one more press after the `earlier` ones, even one too small to change anything yet. */
export function nextStretch(frames: readonly Frame[], tempo: Tempo, earlier?: Stretch): Stretch {
  const before = leadingTo(durationsOf(frames), earlier);
  if (isAtLimit(frames, tempo)) return before;
  const next = (before.tenths.at(-1) ?? WHOLE) + TEMPOS[tempo].step;
  return { ...before, tenths: [...before.tenths, next] };
}

/** Gives the range the durations that the last press asks for. */
export function stretchRange(
  project: Project,
  range: FrameRange,
  tempo: Tempo,
  { selectedMs, tenths }: Stretch,
): Edited<StretchRefusal> {
  const before = framesIn(project.frames, range);
  if (isAtLimit(before, tempo)) return { refusal: TEMPOS[tempo].atLimit };
  const afterMs = scaled(selectedMs, tenths.at(-1) ?? WHOLE);
  if (isEqual(afterMs, durationsOf(before))) return { refusal: 'tooSmall' };

  const frames = project.frames.map((frame, index) => {
    const durationMs = afterMs[index - range.first] ?? frame.durationMs;
    return durationMs === frame.durationMs ? frame : { ...frame, durationMs };
  });
  return { project: { ...project, frames } };
}
