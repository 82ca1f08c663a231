import { View } from 'react-native';
import { getTechnique } from '../content/techniques';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useOwnedGuide } from '../hooks/useOwnedGuide';
import { formatCount } from '../rules/formatting';
import { selectActivePlayback } from '../store/playback/selectors';
import { guideStopped, type Playback } from '../store/playback/slice';
import { togglePlayback } from '../store/playback/thunks';
import { SCREEN_PADDING } from '../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../theme/typography';
import { AppText } from './common/AppText';
import { Icon } from './common/Icon';
import { IconButton } from './common/IconButton';
import { Touchable } from './common/Touchable';
import { Caption } from './guide/Caption';
import { AUDIO_FAILURE_MESSAGE } from './guide/constants';

const TEXT_PROPS = { variant: 'small', maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE } as const;

function ActiveGuideBar({ playback }: { playback: Playback }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isPlaying = playback.status === 'playing';
  return (
    <View testID="guide-bar" style={[styles.bar, styles.active]}>
      <View style={styles.texts}>
        <Caption playback={playback} {...TEXT_PROPS} />
        {playback.audioStatus === 'failed' && (
          <AppText {...TEXT_PROPS} variant="caption" color="secondaryText">
            {AUDIO_FAILURE_MESSAGE}
          </AppText>
        )}
      </View>
      <IconButton
        testID="play-pause"
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause guide' : 'Resume guide'}
        onPress={() => dispatch(togglePlayback())}
      />
      <IconButton
        testID="guide-stop"
        icon="stop"
        accessibilityLabel="Stop guide"
        onPress={() => dispatch(guideStopped())}
      />
    </View>
  );
}

/** Offers the guide of `techniqueId`, and controls whichever guide is running. */
export function GuideBar({ techniqueId }: { techniqueId: string }) {
  const styles = useStyles();
  const { title, minutes } = getTechnique(techniqueId);
  const { startPlayback } = useOwnedGuide(techniqueId, minutes);
  const playback = useAppSelector(selectActivePlayback);

  if (playback) {
    return <ActiveGuideBar playback={playback} />;
  }
  return (
    <Touchable
      testID="guide-start"
      accessibilityLabel={`Guide me through it: ${title}, ${formatCount(minutes, 'minute')}`}
      onPress={startPlayback}
      style={[styles.bar, styles.idle]}
    >
      <Icon name="play-circle" tone="accent" />
      <AppText {...TEXT_PROPS} variant="label" tone="accent" style={styles.texts}>
        Guide me through it
      </AppText>
      <AppText {...TEXT_PROPS} tone="accent">{`${minutes} min`}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    backgroundColor: tones.accent.tint,
  },
  idle: { gap: 8, paddingRight: SCREEN_PADDING },
  active: { paddingRight: 6 },
  texts: { flex: 1, paddingVertical: 6 },
}));
