import { StyleSheet } from 'react-native';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii } from '../../../theme/spacing';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import type { LaneDefinition } from '../types';

interface MoveButtonProps {
  lane: LaneDefinition;
  /** True if the task is already in `lane`, so that the button only moves it to the top. */
  isCurrent: boolean;
  onPress(): void;
}

export function MoveButton({ lane, isCurrent, onPress }: MoveButtonProps) {
  const tone = isCurrent ? 'neutral' : lane.tone;
  const backgroundColor = useTheme().tones[tone].tint;
  const label = isCurrent ? `Top of ${lane.title}` : lane.title;
  return (
    <Touchable
      testID={`move-${lane.id}`}
      accessibilityLabel={`Move to ${label}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={isCurrent ? 'arrow-collapse-up' : lane.icon} size={18} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two buttons share a row until their text needs more room.
  button: {
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: 48,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    borderRadius: radii.block,
  },
  label: { flexShrink: 1 },
});
