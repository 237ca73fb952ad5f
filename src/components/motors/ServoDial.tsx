import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ANGLE, type Motor } from '@/lib/project/model';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';

export interface DialProps {
  motor: Motor;
  height: number;
  /** Turns the moving part. It may be an animated style, which moves it without rendering. */
  turn: ComponentProps<typeof Animated.View>['style'];
}

// Sizes are hundredths of a square around the pivot, of which the top 60 show.
const SHOWN = 60;
const RADIUS = 45;
const HORN = { length: 40, width: 8 };
const HUB = { diameter: 16, ring: 5 };

/** A servo's horn, on an arc that is coloured between its limits. */
export function ServoDial({ motor, height, turn }: DialProps) {
  const colors = useColors();
  const color = PORT_COLORS[motor.port];
  const unit = height / SHOWN;
  const around = (length: number, width: number) => ({
    left: (50 - length / 2) * unit,
    top: (50 - width / 2) * unit,
    width: length * unit,
    height: width * unit,
  });
  return (
    <View>
      <Svg width={100 * unit} height={height} viewBox={`-50 -50 100 ${SHOWN}`}>
        <Path d={arc(ANGLE.min, ANGLE.max)} stroke={colors.divider} {...STROKE} />
        <Path
          d={arc(motor.minAngle, motor.maxAngle)}
          stroke={color}
          strokeOpacity={0.5}
          {...STROKE}
        />
      </Svg>
      {/* Plain views, since a browser repaints an SVG whenever it turns. */}
      <Animated.View testID="dial" style={[styles.part, around(2 * HORN.length, HORN.width), turn]}>
        <View style={[styles.horn, { backgroundColor: color }]} />
      </Animated.View>
      <View
        style={[
          styles.part,
          around(HUB.diameter, HUB.diameter),
          { borderWidth: HUB.ring * unit, borderColor: colors.metal, backgroundColor: colors.card },
        ]}
      />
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
  part: { position: 'absolute', borderRadius: radius.round },
  horn: { flex: 1, width: '50%', borderRadius: radius.round },
});
