import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { ORB_SHADOW, orbColors } from '../../theme/orbColors';
import { CANVAS_SIZE, CENTER, VIEW_BOX } from './ringGeometry';

const ORB_RADIUS = 100;
/** The smallest orb that still contains the phase label and the count. */
const MIN_SCALE = 0.74;

/** `expansion` ranges from 0 to 1. */
export function Orb({ expansion }: { expansion: DerivedValue<number> }) {
  const { accent } = useTheme().colors;
  const fillId = useId();
  const glowId = useId();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: MIN_SCALE + (1 - MIN_SCALE) * expansion.get() }],
  }));

  return (
    <Animated.View testID="breath-orb" style={[StyleSheet.absoluteFill, scaleStyle]}>
      <View style={styles.shadow} />
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={styles.drawing}>
        <Defs>
          <LinearGradient id={fillId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={orbColors.gradientStart} />
            <Stop offset={1} stopColor={orbColors.gradientEnd} />
          </LinearGradient>
          <RadialGradient id={glowId} cx="72%" cy="108%" r="55%">
            <Stop offset={0} stopColor={orbColors.glowCenter} stopOpacity={0.95} />
            <Stop offset={1} stopColor={orbColors.glowEdge} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={CENTER} cy={CENTER} r={ORB_RADIUS + 33} fill={accent} opacity={0.08} />
        <Circle cx={CENTER} cy={CENTER} r={ORB_RADIUS + 17} fill={accent} opacity={0.14} />
        <Circle cx={CENTER} cy={CENTER} r={ORB_RADIUS} fill={`url(#${fillId})`} />
        <Circle cx={CENTER} cy={CENTER} r={ORB_RADIUS} fill={`url(#${glowId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    inset: `${(100 * (CENTER - ORB_RADIUS + 1)) / CANVAS_SIZE}%`,
    borderRadius: CANVAS_SIZE,
    boxShadow: ORB_SHADOW,
  },
  drawing: { position: 'absolute' },
});
