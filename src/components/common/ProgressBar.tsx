import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../contexts/ThemeContext';
import { GradientFill } from './GradientFill';

const FILL_DURATION_MS = 600;

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
  fillColor?: string;
  /** Drawn over `fillColor`. */
  fillGradient?: string[];
  trackColor?: string;
}

export function ProgressBar(props: ProgressBarProps) {
  const { colors } = useTheme();
  const { height = 8, fillColor = colors.control, trackColor = colors.track } = props;
  const percent = Math.min(1, props.progress) * 100;
  const shape = { height, borderRadius: height / 2, overflow: 'hidden' } as const;
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: FILL_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[shape, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[shape, { backgroundColor: fillColor }, fillWidth]}>
        {props.fillGradient && <GradientFill colors={props.fillGradient} direction="horizontal" />}
      </Animated.View>
    </View>
  );
}
