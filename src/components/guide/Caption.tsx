import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGuide } from '../../content/guides';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePositionSeconds } from '../../hooks/usePlaybackPosition';
import { getAnnouncement, getCurrentCue, getLongestCues } from '../../rules/captions';
import type { Playback } from '../../store/playback/slice';
import { AppText } from '../common/AppText';
import { useIsTextLarge } from '../common/useIsTextLarge';

/** The line with the most characters is not always the one that wraps most often. */
const SPACER_COUNT = 4;

interface CaptionProps extends ComponentProps<typeof AppText> {
  playback: Playback;
}

/** Shows the current line of a guide, and announces its lines and phases to screen readers. */
export function Caption({ playback, ...textProps }: CaptionProps) {
  const guide = getGuide(playback.techniqueId, playback.minutes);
  const spacerCues = useMemo(() => getLongestCues(guide.cues, SPACER_COUNT), [guide.cues]);
  const positionSeconds = usePositionSeconds();
  const isTextLarge = useIsTextLarge();
  const isAnnounced = useIsFocused() && playback.status === 'playing';
  useAnnouncement(
    isAnnounced ? getAnnouncement(guide, positionSeconds, playback.audioStatus) : null,
  );

  return (
    <View style={styles.layers}>
      {/* The longest lines reserve the height, so nothing moves when the caption changes. */}
      {spacerCues.map(({ startSeconds, text }) => (
        <View key={startSeconds} aria-hidden style={[styles.layer, styles.spacer]}>
          <AppText {...textProps}>{text}</AppText>
        </View>
      ))}
      <View style={[styles.layer, !isTextLarge && styles.centered]}>
        <AppText testID="caption" {...textProps}>
          {getCurrentCue(guide.cues, positionSeconds).text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  layer: { width: '100%' },
  // Large text reserves more height than is in view, where centring would hide a short line.
  centered: { justifyContent: 'center' },
  spacer: { marginRight: '-100%', opacity: 0 },
});
