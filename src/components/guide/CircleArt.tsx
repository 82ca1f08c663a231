import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';
import { useAnimatedPosition } from '../../hooks/usePlaybackPosition';
import { getExpansion, getRoundProgress, getRoundSeconds } from '../../rules/breathing';
import type { Technique } from '../../types/content';
import { Orb } from './Orb';
import { PhaseRing } from './PhaseRing';

export type CircleStatus = 'idle' | 'playing' | 'paused';

interface CircleArtProps {
  technique: Technique;
  durationSeconds: number;
  status: CircleStatus;
}

/** The ring spans one round of the breathing pattern, or the whole guide if there is none. */
function AnimatedCircle({
  technique: { pattern, rounds },
  durationSeconds,
  status,
}: CircleArtProps) {
  const isMotionReduced = useReducedMotion();
  const position = useAnimatedPosition(status === 'playing');
  const roundSeconds = pattern ? getRoundSeconds(pattern) : durationSeconds;
  const arcDurations = pattern ? pattern.map(({ seconds }) => seconds) : [durationSeconds];
  const pacedPattern = status === 'idle' || isMotionReduced ? null : pattern;

  const progress = useDerivedValue(() =>
    status === 'idle' ? null : getRoundProgress(roundSeconds, rounds ?? 1, position.get()),
  );
  const expansion = useDerivedValue(() =>
    pacedPattern ? getExpansion(pacedPattern, progress.get() ?? 0) : 1,
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Orb expansion={expansion} />
      <PhaseRing durations={arcDurations} progress={progress} />
    </View>
  );
}

export const CircleArt = memo(AnimatedCircle);
