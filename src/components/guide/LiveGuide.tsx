import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getGuide } from '../../content/guides';
import { usePositionSeconds } from '../../hooks/usePlaybackPosition';
import { getBreathState } from '../../rules/breathing';
import { getCurrentCue, isCaptionMode } from '../../rules/captions';
import type { Playback } from '../../store/playback/slice';
import { useIsTextLarge } from '../common/useIsTextLarge';
import { Caption } from './Caption';
import { GuideCircle } from './GuideCircle';
import { PhasePills } from './PhasePills';
import { useBreathHaptics, useCueHaptics } from './useGuideHaptics';

/** The circle, the phases and the caption of a guide that has started. */
export function LiveGuide({ playback }: { playback: Playback }) {
  const guide = getGuide(playback.techniqueId, playback.minutes);
  const { pattern } = guide.technique;
  const positionSeconds = usePositionSeconds();
  const isTextLarge = useIsTextLarge();
  const breath = getBreathState(guide.technique, positionSeconds);
  const isPlaying = useIsFocused() && playback.status === 'playing';
  const signalsCues = isPlaying && pattern === null && isCaptionMode(playback.audioStatus);
  useBreathHaptics(isPlaying ? breath : null);
  useCueHaptics(signalsCues ? getCurrentCue(guide.cues, positionSeconds) : null);

  return (
    <View style={styles.column}>
      {/* With large text the caption needs the room, so only a circle that paces breath stays. */}
      {(pattern || !isTextLarge) && (
        <GuideCircle guide={guide} status={isPlaying ? 'playing' : 'paused'} breath={breath} />
      )}
      {pattern && !playback.isPanicHelp && !isTextLarge && (
        <PhasePills pattern={pattern} activeIndex={breath?.phaseIndex} />
      )}
      <Caption
        playback={playback}
        align="center"
        style={isTextLarge ? styles.compactCaption : styles.caption}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8, marginVertical: -12 },
  caption: { paddingHorizontal: 8, fontSize: 19, lineHeight: 27, letterSpacing: -0.3 },
  compactCaption: { lineHeight: 19 },
});
