import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import type { IconName } from '../../../types/content';

const PRIMARY_SIZE = 80;
const SECONDARY_SIZE = 56;
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface ControlButtonProps {
  label: string;
  icon: IconName;
  testID: string;
  isPrimary?: boolean;
  onPress(): void;
}

/** Ignores the second half of a double tap, which would otherwise turn Start into Pause. */
export function ControlButton({ label, icon, testID, isPrimary, onPress }: ControlButtonProps) {
  const lastPressMs = useRef(0);

  function handlePress() {
    if (Math.abs(Date.now() - lastPressMs.current) >= DOUBLE_TAP_TIMEOUT_MS) {
      lastPressMs.current = Date.now();
      onPress();
    }
  }

  return (
    <View style={styles.control}>
      <View style={styles.buttonSlot}>
        <IconButton
          testID={testID}
          accessibilityLabel={label}
          icon={icon}
          variant={isPrimary ? 'filled' : 'raised'}
          size={isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE}
          onPress={handlePress}
        />
      </View>
      <AppText
        aria-hidden
        variant="small"
        weight="semiBold"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={1.6}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 104, alignItems: 'center', gap: 6 },
  buttonSlot: { height: PRIMARY_SIZE, justifyContent: 'center' },
});
