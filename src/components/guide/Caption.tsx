import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGuide } from '../../content/guides';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePositionSeconds } from '../../hooks/usePlaybackPosition';
import { getAnnouncement, getCurrentCue, getLongestCue } from '../../rules/captions';
import type { Playback } from '../../store/playback/slice';
import { AppText } from '../common/AppText';

interface CaptionProps extends ComponentProps<typeof AppText> {
  playback: Playback;
}

/** Shows the current line of a guide, and announces its lines and phases to screen readers. */
export function Caption({ playback, ...textProps }: CaptionProps) {
  const guide = getGuide(playback.techniqueId, playback.minutes);
  const positionSeconds = usePositionSeconds();
  const isAnnounced = useIsFocused() && playback.status === 'playing';
  useAnnouncement(
    isAnnounced ? getAnnouncement(guide, positionSeconds, playback.audioStatus) : null,
  );

  return (
    <View style={styles.layers}>
      {/* The longest line reserves the height, so that nothing moves when the caption changes. */}
      <View aria-hidden style={[styles.layer, styles.spacer]}>
        <AppText {...textProps}>{getLongestCue(guide.cues).text}</AppText>
      </View>
      <View style={styles.layer}>
        <AppText testID="caption" {...textProps}>
          {getCurrentCue(guide.cues, positionSeconds).text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  layer: { width: '100%', justifyContent: 'center' },
  spacer: { marginRight: '-100%', opacity: 0 },
});
