import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Sheet } from '../../../components/common/Sheet';
import { useAppDispatch } from '../../../hooks/store';
import { SEEK_BACK_SECONDS } from '../../../rules/playbackPosition';
import { seekBackRequested, type Playback } from '../../../store/playback/slice';
import { togglePlayback } from '../../../store/playback/thunks';
import type { Guide } from '../../../types/guide';
import { Transcript } from './Transcript';

const REGULAR_SIZES = { play: 80, side: 56, margin: 10 };
const COMPACT_SIZES = { play: 64, side: 48, margin: 0 };
/** Below this window height, smaller controls leave room for the circle. */
const MIN_REGULAR_HEIGHT = 680;

interface ControlsProps {
  guide: Guide;
  /** Null before Play. */
  playback: Playback | null;
  onStart(): void;
}

export function Controls({ guide, playback, onStart }: ControlsProps) {
  const dispatch = useAppDispatch();
  const [isScriptVisible, setIsScriptVisible] = useState(false);
  const sizes = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? COMPACT_SIZES : REGULAR_SIZES;
  const isPlaying = playback?.status === 'playing';

  return (
    <View style={{ marginVertical: sizes.margin }}>
      <View style={styles.row}>
        <IconButton
          testID="seek-back"
          isRepeatable
          variant="raised"
          size={sizes.side}
          icon="rewind-15"
          accessibilityLabel={`Rewind ${SEEK_BACK_SECONDS} seconds`}
          disabled={!playback}
          onPress={() => dispatch(seekBackRequested())}
          style={!playback && styles.disabled}
        />
        <IconButton
          testID="play-pause"
          variant="filled"
          size={sizes.play}
          icon={isPlaying ? 'pause' : 'play'}
          accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
          onPress={playback ? () => dispatch(togglePlayback()) : onStart}
        />
        <IconButton
          variant="raised"
          size={sizes.side}
          icon="text-long"
          accessibilityLabel="Read the script"
          onPress={() => setIsScriptVisible(true)}
        />
      </View>
      <Sheet
        title="Script"
        closeLabel="Close"
        isVisible={isScriptVisible}
        onClose={() => setIsScriptVisible(false)}
      >
        <Transcript cues={guide.cues} hasStarted={playback !== null} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
  disabled: { opacity: 0.5 },
});
