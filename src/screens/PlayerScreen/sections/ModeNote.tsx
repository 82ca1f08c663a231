import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { AUDIO_FAILURE_MESSAGE } from '../../../components/guide/constants';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';
import type { AudioStatus } from '../../../types/guide';

const AUDIO_NOTE = { icon: 'lock-outline', text: 'Keeps playing when your screen locks' } as const;

const NOTES = {
  loading: AUDIO_NOTE,
  started: AUDIO_NOTE,
  missing: { icon: 'subtitles-outline', text: 'A read-along guide. Your screen stays on.' },
  failed: { icon: 'volume-off', text: AUDIO_FAILURE_MESSAGE },
} as const;

export function ModeNote({ audioStatus }: { audioStatus: AudioStatus }) {
  const { icon, text } = NOTES[audioStatus];
  return (
    <View style={styles.note}>
      <Icon name={icon} size={15} />
      <AppText
        variant="small"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
