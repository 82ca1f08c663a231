import { StyleSheet, View } from 'react-native';
import { PHASE_LABELS, SIDE_LABELS, type BreathState } from '../../rules/breathing';
import { AppText } from '../common/AppText';

const MIN_FONT_SIZE = 16;

/** The label scales with the orb that contains it, and not with the system text size. */
function getTextProps(baseFontSize: number, scale: number) {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(baseFontSize * scale));
  const style = { fontSize, lineHeight: Math.round(fontSize * 1.2) };
  return { color: 'onGradient', weight: 'semiBold', allowFontScaling: false, style } as const;
}

export function CircleLabel({ breath, scale }: { breath: BreathState; scale: number }) {
  const { phase, side, remainingSeconds } = breath;
  return (
    <View accessible style={styles.label}>
      <AppText testID="breath-phase" {...getTextProps(22, scale)}>
        {PHASE_LABELS[phase]}
      </AppText>
      <AppText testID="breath-count" {...getTextProps(side ? 50 : 64, scale)} weight="bold">
        {remainingSeconds}
      </AppText>
      {side && <AppText {...getTextProps(18, scale)}>{SIDE_LABELS[side]}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', paddingTop: 4 },
});
