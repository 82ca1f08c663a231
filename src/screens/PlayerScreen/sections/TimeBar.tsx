import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { describeDuration } from '../../../components/describeDuration';
import { useTheme } from '../../../contexts/ThemeContext';
import { usePositionSeconds } from '../../../hooks/usePlaybackPosition';
import { getBreathState } from '../../../rules/breathing';
import { formatDuration } from '../../../rules/formatting';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';
import type { Guide } from '../../../types/guide';

const TEXT_PROPS = {
  variant: 'small',
  color: 'secondaryText',
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

export function TimeBar({ guide: { technique, durationSeconds } }: { guide: Guide }) {
  const { colors } = useTheme();
  const positionSeconds = usePositionSeconds();
  const breath = getBreathState(technique, positionSeconds);
  return (
    <View style={styles.bar}>
      <ProgressBar
        accessibilityLabel="Guide progress"
        progress={positionSeconds / durationSeconds}
        height={6}
        trackColor={colors.accentOverlay}
      />
      <View style={styles.labels}>
        <AppText
          testID="elapsed-time"
          aria-label={`${describeDuration(positionSeconds)} played`}
          {...TEXT_PROPS}
          style={styles.time}
        >
          {formatDuration(positionSeconds)}
        </AppText>
        {technique.rounds !== null && (
          <AppText {...TEXT_PROPS} weight="semiBold">
            {breath ? `Round ${breath.roundNumber} of ${technique.rounds}` : 'At your own pace'}
          </AppText>
        )}
        <AppText
          aria-label={`${describeDuration(durationSeconds)} in all`}
          {...TEXT_PROPS}
          align="right"
          style={styles.time}
        >
          {formatDuration(durationSeconds)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: 16 },
  labels: { flexDirection: 'row' },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
