import { useShallow } from 'zustand/react/shallow';
import { findTooFast } from '@/lib/motion/servoSpeed';
import { placeOf } from '@/lib/motion/timeline';
import { useEditorStore } from '@/store/editor';
import { shownPoseAfter } from '@/store/shownValues';

export type CardFacts = NonNullable<ReturnType<typeof useCardFacts>>;

/** A frame and the pose before it. An edit elsewhere changes neither, and so renders no card. */
export function useCardFacts(index: number) {
  const { frame, motors, tooFast } = useEditorStore(
    useShallow(({ project, timeline }) => ({
      frame: project.frames[index],
      motors: project.motors,
      tooFast: findTooFast(timeline, index, project.loop) !== null,
    })),
  );
  const before = usePose(index, -1);
  const after = usePose(index, 0);
  const lanes = motors.map((motor, lane) => ({
    motor,
    from: before[lane] ?? 0,
    to: after[lane] ?? 0,
  }));
  return frame && { number: index + 1, frame, lanes, tooFast };
}

function usePose(index: number, placesLater: number) {
  return useEditorStore(
    useShallow((state) => shownPoseAfter(state, placeOf(state.timeline, index) + placesLater)),
  );
}
