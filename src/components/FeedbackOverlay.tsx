import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../hooks/store';
import { CARD_GAP, SCREEN_PADDING } from '../theme/spacing';
import { LevelCelebration } from './LevelCelebration';
import { ToastHost } from './ToastHost';

/** The height of the tab bar and the Panic help button above it, which must stay uncovered. */
const BOTTOM_CLEARANCE = 140;

/** Lays out the toast and the level celebration in one column, so that they cannot overlap. */
export function FeedbackOverlay() {
  const insets = useSafeAreaInsets();
  const { toast, celebratedLevel } = useAppSelector(state => state.feedback);

  if (toast === null && celebratedLevel === null) {
    return null;
  }
  return (
    <View
      style={[styles.overlay, { top: insets.top + 8, bottom: insets.bottom + BOTTOM_CLEARANCE }]}
    >
      {toast && <ToastHost toast={toast} celebratedLevel={celebratedLevel} />}
      {celebratedLevel !== null && (
        <LevelCelebration key={celebratedLevel} level={celebratedLevel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    gap: CARD_GAP,
    pointerEvents: 'box-none',
  },
});
