import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FILL_DURATION_MS = 600;

interface AnimatedFillProps extends ViewProps {
  initialPercent: number;
  percent: number;
}

/** A view whose width starts at `initialPercent` of its parent and moves to `percent`. */
export function AnimatedFill({ initialPercent, percent, style, children }: AnimatedFillProps) {
  const widthPercent = useSharedValue(initialPercent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));

  useEffect(() => {
    widthPercent.set(withTiming(percent, { duration: FILL_DURATION_MS }));
  }, [widthPercent, percent]);

  return <Animated.View style={[style, widthStyle]}>{children}</Animated.View>;
}
