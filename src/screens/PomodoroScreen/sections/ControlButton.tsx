import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import type { IconName } from '../../../types/content';

const PRIMARY_SIZE = 80;
const SECONDARY_SIZE = 56;

interface ControlButtonProps {
  label: string;
  icon: IconName;
  testID: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function ControlButton({ label, icon, testID, isPrimary, onPress }: ControlButtonProps) {
  return (
    <View style={styles.control}>
      <View style={styles.buttonSlot}>
        <IconButton
          testID={testID}
          accessibilityLabel={label}
          icon={icon}
          variant={isPrimary ? 'filled' : 'raised'}
          size={isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE}
          onPress={onPress}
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
