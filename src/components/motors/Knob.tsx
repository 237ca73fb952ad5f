import { round } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Finger } from '@/components/ui/drag/drag';
import { DragArea } from '@/components/ui/drag/DragArea';
import { Drawing } from '@/components/ui/drawing/Drawing';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { MovingView } from '@/components/ui/drawing/MovingView';
import { circle } from '@/components/ui/drawing/shape';
import { useLivePlayhead } from '@/hooks/useAtPlayhead';
import { rangeOf, SPEED, type Motor } from '@/lib/project/model';
import { commitPose, previewPose } from '@/store/posing';
import { shownValue } from '@/store/shownValues';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { TARGET } from '@/theme/metrics';
import { gripKnob, type KnobGrip } from './knobGrip';
import type { KnobTrack, Point } from './knobTrack';
import { valueText } from './valueText';

const KEY_STEP = 5;
const MIDDLE = TARGET / 2;

interface Props {
  motor: Motor;
  label: string;
  /** Its tile's top left. */
  corner: Point;
  track: KnobTrack;
  /** Where it last stood still, for those who do not drag. */
  value: number;
  onTap: () => void;
}

/** Moves with the playhead until a finger takes it, and then poses the frame under the playhead. */
export function Knob({ motor, label, corner, track, value, onTap }: Props) {
  const colors = useColors();
  const view = useRef<MovingHandle>(null);
  const grip = useRef<KnobGrip | null>(null);
  const atPlayhead = useRef(value);
  const isServo = motor.type === 'servo';
  const { centre, radius, knobRadius } = track;

  function show(shown: number) {
    view.current?.moveTo(round(isServo ? shown : (shown * radius) / SPEED.max, 1));
  }
  useLivePlayhead('dials', (state, at) => {
    atPlayhead.current = shownValue(state, at, motor);
    if (!grip.current) show(atPlayhead.current);
  });
  useEffect(() => () => grip.current?.abandon(), []);

  function grab(finger: Finger) {
    grip.current = gripKnob(motor, track, atPlayhead.current, finger);
  }
  function move(finger: Finger) {
    if (grip.current) show(grip.current.move(finger));
  }
  function release(completed: boolean) {
    if (grip.current?.lift() === 'tapped' && completed) onTap();
    grip.current = null;
    show(atPlayhead.current);
  }
  function step(direction: 1 | -1) {
    previewPose(motor, value + direction * KEY_STEP);
    commitPose();
  }

  // A servo's knob is the left end of a bar that turns about its middle.
  const reach = isServo ? radius : 0;
  const width = TARGET + 2 * reach;
  const place = { left: corner.x + centre.x - width / 2, top: corner.y + centre.y - MIDDLE, width };
  const color = PORT_COLORS[motor.port];
  const horn = [
    { d: `M${MIDDLE} ${MIDDLE}h${reach}`, stroke: color, strokeWidth: knobRadius / 2 },
    {
      d: circle(width / 2, MIDDLE, knobRadius / 2),
      fill: colors.card,
      stroke: colors.metal,
      strokeWidth: 4,
    },
  ];
  const knob = {
    d: circle(MIDDLE, MIDDLE, knobRadius - 1),
    fill: colors.onFill,
    stroke: color,
    strokeWidth: 3,
  };

  return (
    <MovingView
      ref={view}
      testID="dial"
      motion={isServo ? 'turn' : 'slide'}
      style={[styles.bar, place]}
    >
      <Drawing width={width} height={TARGET} shapes={isServo ? [...horn, knob] : [knob]} />
      <DragArea
        testID="motor-knob"
        name={label}
        adjustable={{
          label,
          ...rangeOf(motor),
          now: value,
          text: valueText(motor, value),
          onStep: step,
        }}
        onGrab={grab}
        onMove={move}
        onRelease={release}
        style={styles.handle}
      />
    </MovingView>
  );
}

const styles = StyleSheet.create({
  // Over the picture of the dials, which lies over the tiles.
  bar: { position: 'absolute', zIndex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  handle: { width: TARGET, height: TARGET, borderRadius: MIDDLE, cursor: 'pointer' },
});
