import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BreathState } from '../../rules/breathing';
import type { Guide } from '../../types/guide';
import { Icon } from '../common/Icon';
import { CircleArt, type CircleStatus } from './CircleArt';
import { CircleLabel } from './CircleLabel';
import { CANVAS_SIZE } from './ringGeometry';

const MIN_SIZE = 150;
const MIN_IDLE_SIZE = 80;
/** On a tablet the circle grows to this fraction of the window's height. */
const MAX_HEIGHT_RATIO = 0.38;
const ICON_SIZE_RATIO = 0.22;
/** Approximate height of everything else on screen, which sizes the circle until it is measured. */
const ESTIMATED_SIBLING_HEIGHT = 400;

interface GuideCircleProps {
  guide: Guide;
  status: CircleStatus;
  /** If null, the orb shows the technique's icon. */
  breath: BreathState | null;
}

/** Fills the free height of its parent. While idle it gives way to text on a small screen. */
export function GuideCircle({ guide, status, breath }: GuideCircleProps) {
  const { technique, durationSeconds } = guide;
  const { height } = useWindowDimensions();
  const maxSize = Math.max(CANVAS_SIZE, Math.round(height * MAX_HEIGHT_RATIO));
  const estimatedSize = height - ESTIMATED_SIBLING_HEIGHT;
  const [size, setSize] = useState(Math.min(maxSize, Math.max(MIN_SIZE, estimatedSize)));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      style={[styles.area, { maxHeight: maxSize }, status !== 'idle' && styles.started]}
    >
      {size >= MIN_IDLE_SIZE && (
        <View style={[styles.circle, { width: size, height: size }]}>
          <CircleArt technique={technique} durationSeconds={durationSeconds} status={status} />
          {breath ? (
            <CircleLabel breath={breath} scale={size / CANVAS_SIZE} />
          ) : (
            <Icon
              name={technique.icon}
              size={Math.round(size * ICON_SIZE_RATIO)}
              color="onGradient"
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  started: { minHeight: MIN_SIZE },
  circle: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
