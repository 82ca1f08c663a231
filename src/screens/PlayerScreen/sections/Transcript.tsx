import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { usePositionSeconds } from '../../../hooks/usePlaybackPosition';
import { getCurrentCue } from '../../../rules/captions';
import { formatDuration } from '../../../rules/formatting';
import { radii } from '../../../theme/spacing';
import type { GuideCue } from '../../../types/content';

/** Enough to fill the sheet. The other lines mount in a background render. */
const INITIAL_LINE_COUNT = 20;

function CueLine({ cue, isCurrent }: { cue: GuideCue; isCurrent: boolean }) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={[styles.line, isCurrent && styles.current]}>
      <AppText
        weight={isCurrent ? 'bold' : 'medium'}
        color={isCurrent ? 'accentText' : 'secondaryText'}
        style={styles.time}
      >
        {formatDuration(cue.startSeconds)}
      </AppText>
      <AppText style={styles.text}>{cue.text}</AppText>
    </View>
  );
}

const MemoizedCueLine = memo(CueLine);

export function Transcript({ cues, hasStarted }: { cues: GuideCue[]; hasStarted: boolean }) {
  const currentCue = getCurrentCue(cues, usePositionSeconds());
  const lineCount = useDeferredValue(cues.length, INITIAL_LINE_COUNT);
  return (
    // Focusable, so that a keyboard can scroll it.
    <View role="list" tabIndex={0}>
      {cues.slice(0, lineCount).map(cue => (
        <MemoizedCueLine
          key={cue.startSeconds}
          cue={cue}
          isCurrent={hasStarted && cue === currentCue}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  line: { flexDirection: 'row', gap: 12, padding: 10, borderRadius: radii.block },
  current: { backgroundColor: tones.accent.tint },
  time: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
