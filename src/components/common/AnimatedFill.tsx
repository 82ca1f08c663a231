import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const FILL_DURATION_MS = 600;

/** A view that is `percent` as wide as its parent, and animates when `percent` changes. */
export function AnimatedFill({ percent, style, children }: ViewProps & { percent: number }) {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: FILL_DURATION_MS }),
  }));
  return <Animated.View style={[style, widthStyle]}>{children}</Animated.View>;
}
