import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_TARGET } from '../../theme/spacing';

interface AppSliderProps extends Pick<
  SliderProps,
  'step' | 'testID' | 'onValueChange' | 'onSlidingComplete'
> {
  accessibilityLabel: string;
  /** From 0 to 100. */
  value: number;
}

export function AppSlider({ accessibilityLabel, ...sliderProps }: AppSliderProps) {
  const { colors } = useTheme();
  return (
    <Slider
      aria-label={accessibilityLabel}
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={sliderProps.value}
      minimumValue={0}
      maximumValue={100}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.control}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.control}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
});
