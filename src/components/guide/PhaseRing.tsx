import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { orbColors } from '../../theme/orbColors';
import {
  CENTER,
  createArcs,
  RING_CIRCUMFERENCE,
  RING_RADIUS,
  VIEW_BOX,
  type Arc,
} from './ringGeometry';

const STARS_PATH =
  'M8 22q0 6 6 6q-6 0 -6 6q0 -6 -6 -6q6 0 6 -6M32 3q0 3 3 3q-3 0 -3 3q0 -3 -3 -3q3 0 3 -3M314 291q0 5 5 5q-5 0 -5 5q0 -5 -5 -5q5 0 5 -5M310 17q0 4 4 4q-4 0 -4 4q0 -4 -4 -4q4 0 4 -4';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The filled fraction of the ring. Null leaves it empty and hides the knob. */
type RingProgress = DerivedValue<number | null>;

function ArcFill({ arc: { start, end, path }, progress }: { arc: Arc; progress: RingProgress }) {
  const animatedProps = useAnimatedProps(() => {
    const filledFraction = clamp((progress.get() ?? 0) - start, 0, end - start);
    return {
      strokeDashoffset: RING_CIRCUMFERENCE * (1 - filledFraction),
      // An empty dash would still draw its round cap.
      strokeOpacity: filledFraction > 0 ? 1 : 0,
    };
  });
  return (
    <AnimatedPath
      d={path}
      strokeDasharray={[RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}

/** A ring with one arc for each of `durations`, filled up to a knob. */
export function PhaseRing({
  durations,
  progress,
}: {
  durations: number[];
  progress: RingProgress;
}) {
  const { accent } = useTheme().colors;
  const knobStyle = useAnimatedStyle(() => ({
    opacity: progress.get() === null ? 0 : 1,
    transform: [{ rotate: `${(360 * (progress.get() ?? 0)).toFixed(3)}deg` }],
  }));

  return (
    <View style={styles.ring}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={STARS_PATH} fill={accent} opacity={0.5} />
        {createArcs(durations).map(arc => (
          <G key={arc.path} fill="none" stroke={accent} strokeWidth={6} strokeLinecap="round">
            <Path d={arc.path} strokeOpacity={0.22} />
            <ArcFill arc={arc} progress={progress} />
          </G>
        ))}
      </Svg>
      <Animated.View testID="breath-knob" style={[StyleSheet.absoluteFill, knobStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Circle
            cx={CENTER}
            cy={CENTER - RING_RADIUS}
            r={9}
            fill={orbColors.knob}
            stroke={accent}
            strokeWidth={4}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the knob's rotating square must not extend the scrollable area.
  ring: { flex: 1, overflow: 'hidden' },
});
