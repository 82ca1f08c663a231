import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../../contexts/ThemeContext';
import type { ToneName } from '../../../theme/colors';
import { radii } from '../../../theme/spacing';

interface DropHighlightProps {
  laneIndex: number;
  targetIndex: DerivedValue<number | null>;
  tone: ToneName;
}

/** Outlines its lane while a lifted card is over it. */
export function DropHighlight({ laneIndex, targetIndex, tone }: DropHighlightProps) {
  const borderColor = useTheme().tones[tone].fill;
  const visibility = useAnimatedStyle(() => ({ opacity: targetIndex.get() === laneIndex ? 1 : 0 }));
  return (
    <Animated.View testID="drop-highlight" style={[styles.outline, { borderColor }, visibility]} />
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
