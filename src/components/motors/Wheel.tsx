import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { SPEED, type Motor } from '@/lib/project/model';
import { PORT_COLORS, useColors } from '@/theme/colors';
import type { DialProps } from './ServoDial';

const ARROW_RADIUS = 60;
/** Half of the arrow's sweep, in degrees, when barely moving and at full speed. */
const HALF_SWEEP = { slowest: 12, fastest: 44 };
const HEAD = { halfWidth: 8.5, degrees: 10 };
const SPOKE_DEGREES = [30, 90, 150];

export interface WheelProps extends DialProps {
  /** A `SpeedArrow`. It is handed in so that it can change without the wheel. */
  arrow: ReactNode;
}

export function Wheel({ motor, height, turn, arrow }: WheelProps) {
  const colors = useColors();
  return (
    <View style={styles.wheel}>
      {/* Plain views, since a browser repaints an SVG whenever it turns. */}
      <Animated.View testID="dial" style={[styles.spokes, { width: 0.8 * height }, turn]}>
        {SPOKE_DEGREES.map((degrees) => (
          <View
            key={degrees}
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.outline, transform: [{ rotate: `${degrees}deg` }] },
            ]}
          />
        ))}
      </Animated.View>
      <Svg width={height * 1.5} height={height} viewBox="-75 -50 150 100" style={styles.rim}>
        <Circle r={40} fill="none" stroke={colors.metal} strokeWidth={12} />
        <Circle r={11} fill={PORT_COLORS[motor.port]} />
        {arrow}
      </Svg>
    </View>
  );
}

/** Grows with the speed. Forwards it runs clockwise on the wheel's right; backwards is its mirror. */
export function SpeedArrow({ motor, speed }: { motor: Motor; speed: number }) {
  if (speed === 0) return null;
  const effort = Math.abs(speed) / SPEED.max;
  const sweep = HALF_SWEEP.slowest + effort * (HALF_SWEEP.fastest - HALF_SWEEP.slowest);
  const point = (distance: number, degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    const x = Math.sign(speed) * distance * Math.cos(radians);
    return `${x.toFixed(2)} ${(distance * Math.sin(radians)).toFixed(2)}`;
  };
  const tip = point(ARROW_RADIUS, sweep);
  const shaft = `M ${point(ARROW_RADIUS, -sweep)} A ${ARROW_RADIUS} ${ARROW_RADIUS} 0 0 ${speed > 0 ? 1 : 0} ${tip}`;
  const barb = (side: 1 | -1) => point(ARROW_RADIUS + side * HEAD.halfWidth, sweep - HEAD.degrees);
  return (
    <Path
      d={`${shaft} M ${barb(-1)} L ${tip} L ${barb(1)}`}
      fill="none"
      stroke={PORT_COLORS[motor.port]}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center', justifyContent: 'center' },
  spokes: { position: 'absolute', height: 2 },
  // In a browser only a positioned element is drawn over the spokes.
  rim: { position: 'relative' },
});
