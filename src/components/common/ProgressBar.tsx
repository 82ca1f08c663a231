import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { AnimatedFill } from './AnimatedFill';
import { GradientFill } from './GradientFill';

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
  const fillStyle = [shape, { backgroundColor: fillColor }];
  const gradient = props.fillGradient && (
    <GradientFill colors={props.fillGradient} direction="horizontal" />
  );
  // False in the first frame, so that a cold start does not wait for Reanimated to load.
  const isAnimated = useDeferredValue(true, false);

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
      {isAnimated ? (
        <AnimatedFill percent={percent} style={fillStyle}>
          {gradient}
        </AnimatedFill>
      ) : (
        <View style={[fillStyle, { width: `${percent}%` }]}>{gradient}</View>
      )}
    </View>
  );
}
