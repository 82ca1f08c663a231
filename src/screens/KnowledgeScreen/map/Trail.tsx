import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RING_SIZE } from '../../../components/articles/TopicRing';
import { useTheme } from '../../../contexts/ThemeContext';
import { mapColors } from '../../../theme/mapColors';
import { createTrailPath, type Side } from './mapGeometry';

interface TrailProps {
  side: Side;
  mapWidth: number;
  rowHeight: number;
}

/** The trail from one ring to the next. It overflows into the next row, which is drawn over it. */
export function Trail({ side, mapWidth, rowHeight }: TrailProps) {
  const colors = mapColors[useTheme().colorScheme];
  const path = createTrailPath(side, mapWidth, rowHeight);
  return (
    <View aria-hidden style={styles.trail}>
      <Svg width={mapWidth} height={rowHeight}>
        <Path d={path} fill="none" stroke={colors.trail} strokeWidth={16} />
        <Path
          d={path}
          fill="none"
          stroke={colors.trailDots}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="0.1 11"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { position: 'absolute', top: RING_SIZE / 2, left: 0, pointerEvents: 'none' },
});
