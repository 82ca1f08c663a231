import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapFilter } from '../../contexts/DoubleTapContext';
import { MIN_TOUCH_TARGET } from '../../theme/spacing';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  /** Accepts every tap of a quick series. By default a double tap counts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a spoken label, the minimum target and press feedback. */
export function Touchable(props: TouchableProps) {
  const { accessibilityLabel, isRepeatable, onPress, style, ...pressableProps } = props;
  const { acceptTap } = useDoubleTapFilter();

  function handlePress(event: GestureResponderEvent) {
    if (isRepeatable || acceptTap(event)) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
