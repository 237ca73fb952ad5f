import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { startOf, valueAt, type Timeline } from '@/lib/motion/timeline';
import { ANGLE, servosOf, SPEED } from '@/lib/project/model';
import { PORT_COLORS, useColors } from '@/theme/colors';

// Drawn on a square of 100 that stretches to the chart, which so needs no measuring.
const MARGIN = 5;
const DC_LANE = 11;

/** This frame's slice of every motor's curve: angles as lines, and speeds as bars below them. */
export function FrameCurves({ timeline, index }: { timeline: Timeline; index: number }) {
  const colors = useColors();
  const startMs = startOf(timeline, index);
  const endMs = startOf(timeline, index + 1);
  const servos = servosOf(timeline.motors);
  const wheels = timeline.motors.filter((motor) => motor.type === 'dc');

  const lane = servos.length ? DC_LANE : (100 - 2 * MARGIN) / wheels.length;
  const lanesTop = 100 - MARGIN - lane * wheels.length;
  const heightOf = (angle: number) => lanesTop - ((lanesTop - MARGIN) * angle) / ANGLE.max;
  const zeroOf = (wheel: number) => lanesTop + lane * (wheel + 0.5);
  const guides = [
    ...(servos.length ? [heightOf(ANGLE.max / 2)] : []),
    ...wheels.map((_, at) => zeroOf(at)),
  ];

  return (
    <View style={[styles.chart, { backgroundColor: colors.inset }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={guides.map((y) => `M 0 ${y} H 100`).join(' ')}
          vectorEffect="non-scaling-stroke"
          stroke={colors.border}
        />
        {wheels.map((motor, wheel) => {
          const rise = (valueAt(timeline, motor, endMs) / SPEED.max) * (lane / 2);
          return (
            <Rect
              key={motor.id}
              y={zeroOf(wheel) - Math.max(rise, 0)}
              width={100}
              height={Math.abs(rise)}
              fill={PORT_COLORS[motor.port]}
            />
          );
        })}
        {servos.map((motor) => (
          <Line
            key={motor.id}
            testID={`curve-${motor.port}`}
            x2={100}
            vectorEffect="non-scaling-stroke"
            y1={heightOf(valueAt(timeline, motor, startMs))}
            y2={heightOf(valueAt(timeline, motor, endMs))}
            stroke={PORT_COLORS[motor.port]}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, pointerEvents: 'none' },
});
