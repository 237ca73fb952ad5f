import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Drawing } from '@/components/ui/drawing/Drawing';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { MovingView } from '@/components/ui/drawing/MovingView';
import { circle } from '@/components/ui/drawing/shape';
import { useLivePlayhead } from '@/hooks/useAtPlayhead';
import { SPEED, type Motor } from '@/lib/project/model';
import { posedFrame } from '@/store/posing';
import { shownValue } from '@/store/shownValues';
import { PORT_COLORS, useColors } from '@/theme/colors';
import type { KnobTrack, Point } from './knobTrack';

/** At full speed. Under half the angle between two spokes, or they would seem to run backwards. */
const DEGREES_A_STEP = 30;

interface Props {
  motor: Motor;
  /** Its tile's top left. */
  corner: Point;
  track: KnobTrack;
}

/** The spokes of a wheel, which turn only during play, scrubbing or posing. */
export function Spokes({ motor, corner, track }: Props) {
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const spokes = useRef<MovingHandle>(null);
  const degrees = useRef(0);
  const lastMs = useRef(0);

  useLivePlayhead('dials', (state, at) => {
    const running = (at.movedBy && at.elapsedMs !== lastMs.current) || posedFrame(state);
    lastMs.current = at.elapsedMs;
    if (reducedMotion || !running) return;
    degrees.current += (shownValue(state, at, motor) / SPEED.max) * DEGREES_A_STEP;
    spokes.current?.moveTo(Math.round(degrees.current % 360));
  });

  const { x, y, radius } = track.wheel;
  const inner = radius - 2;
  const size = { width: 2 * inner, height: 2 * inner };
  return (
    <MovingView
      ref={spokes}
      testID="wheel"
      motion="turn"
      style={[styles.wheel, { left: corner.x + x - inner, top: corner.y + y - inner, ...size }]}
    >
      <Drawing
        {...size}
        shapes={[
          {
            d: `M0 ${inner}h${size.width}M${inner} 0v${size.height}`,
            stroke: colors.outline,
            strokeWidth: 2,
          },
          { d: circle(inner, inner, 2 + inner / 5), fill: PORT_COLORS[motor.port] },
        ]}
      />
    </MovingView>
  );
}

const styles = StyleSheet.create({
  wheel: { position: 'absolute', pointerEvents: 'none' },
});
