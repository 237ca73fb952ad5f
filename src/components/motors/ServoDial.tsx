import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { ANGLE, type Motor } from '@/lib/project/model';
import { PORT_COLORS, useColors } from '@/theme/colors';

export interface DialProps {
  motor: Motor;
  height: number;
  /** Turns the moving part. It may be an animated style, which moves it without rendering. */
  turn: ComponentProps<typeof Animated.View>['style'];
}

// Drawn on a square of 100 around the pivot, of which the top 60 show.
const VIEW_BOX = '-50 -50 100 100';
const SHOWN = 0.6;
const RADIUS = 45;

/** A servo's horn, on an arc that is coloured between its limits. */
export function ServoDial({ motor, height, turn }: DialProps) {
  const colors = useColors();
  const color = PORT_COLORS[motor.port];
  const side = height / SHOWN;
  return (
    <View style={[styles.dial, { width: side, height }]}>
      <Svg width={side} height={side} viewBox={VIEW_BOX} style={styles.layer}>
        <Path d={arc(ANGLE.min, ANGLE.max)} stroke={colors.divider} {...STROKE} />
        <Path d={arc(motor.minAngle, motor.maxAngle)} stroke={color} opacity={0.5} {...STROKE} />
      </Svg>
      <Animated.View testID="dial" style={[styles.layer, turn]}>
        <Svg width={side} height={side} viewBox={VIEW_BOX}>
          <Line x2={-RADIUS + 9} stroke={color} {...STROKE} strokeWidth={8} />
          <Circle r={5.5} fill={colors.card} stroke={colors.metal} strokeWidth={5} />
        </Svg>
      </Animated.View>
    </View>
  );
}

/** 0° points left and 180° right, as on a slider. */
function arc(from: number, to: number): string {
  const point = (degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    return `${(-RADIUS * Math.cos(radians)).toFixed(2)} ${(-RADIUS * Math.sin(radians)).toFixed(2)}`;
  };
  return `M ${point(from)} A ${RADIUS} ${RADIUS} 0 0 1 ${point(to)}`;
}

const STROKE = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round' } as const;

const styles = StyleSheet.create({
  dial: { overflow: 'hidden' },
  layer: { position: 'absolute' },
});
