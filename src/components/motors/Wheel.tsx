import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SPEED } from '@/lib/project/model';
import { PORT_COLORS, useColors } from '@/theme/colors';
import type { DialProps } from './ServoDial';

const ARROW_RADIUS = 60;
/** Half of the arrow's sweep, in degrees, when barely moving and at full speed. */
const HALF_SWEEP = { slowest: 12, fastest: 44 };

/** A DC motor's wheel. Its arrow shows the direction, and grows with the speed. */
export function Wheel({ motor, height, turn, speed }: DialProps & { speed: number }) {
  const colors = useColors();
  const color = PORT_COLORS[motor.port];
  return (
    <View style={styles.wheel}>
      <Svg width={height * 1.5} height={height} viewBox="-75 -50 150 100">
        {speed !== 0 && (
          <G transform={speed < 0 ? 'scale(-1 1)' : undefined}>
            <Arrow effort={Math.abs(speed) / SPEED.max} color={color} />
          </G>
        )}
      </Svg>
      <Animated.View testID="dial" style={[styles.layer, turn]}>
        <Svg width={height} height={height} viewBox="-50 -50 100 100">
          <Path d="M0-38V38M-33-19L33 19M33-19L-33 19" stroke={colors.outline} strokeWidth={3} />
          <Circle r={40} fill="none" stroke={colors.metal} strokeWidth={12} />
          <Circle r={11} fill={color} />
        </Svg>
      </Animated.View>
    </View>
  );
}

/** Clockwise, on the wheel's right. */
function Arrow({ effort, color }: { effort: number; color: string }) {
  const degrees = HALF_SWEEP.slowest + effort * (HALF_SWEEP.fastest - HALF_SWEEP.slowest);
  const x = (ARROW_RADIUS * Math.cos((degrees * Math.PI) / 180)).toFixed(2);
  const y = (ARROW_RADIUS * Math.sin((degrees * Math.PI) / 180)).toFixed(2);
  return (
    <G fill="none" stroke={color} strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
      <Path d={`M ${x} -${y} A ${ARROW_RADIUS} ${ARROW_RADIUS} 0 0 1 ${x} ${y}`} />
      <Path d={`M ${ARROW_RADIUS - 9} -10 l 9 10 l 8 -11`} transform={`rotate(${degrees})`} />
    </G>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center' },
  layer: { position: 'absolute' },
});
