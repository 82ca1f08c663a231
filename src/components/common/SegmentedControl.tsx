import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii } from '../../theme/spacing';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

const SLIDE_DURATION_MS = 160;
/** With large text, more segments than this are stacked. */
const MAX_LARGE_TEXT_COLUMN_COUNT = 2;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { accessibilityLabel, segments, value, onChange } = props;
  const styles = useStyles();
  const isStacked = useIsTextLarge() && segments.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const widthPercent = 100 / segments.length;
  const leftPercent = widthPercent * segments.findIndex(segment => segment.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%`, { duration: SLIDE_DURATION_MS }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isStacked && styles.row]}
    >
      {!isStacked && (
        <Animated.View style={[styles.thumbSlot, { width: `${widthPercent}%` }, thumbPosition]}>
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onControl' : 'secondaryText';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={segment.label}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, !isStacked && styles.column]}
          >
            {isStacked && isSelected && <View style={styles.thumb} />}
            {segment.icon && <Icon name={segment.icon} size={18} color={color} />}
            <AppText variant="label" color={color} align="center" style={styles.label}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.card, backgroundColor: colors.segmentTrack },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0 },
  thumb: {
    position: 'absolute',
    inset: 4,
    borderRadius: radii.block,
    backgroundColor: colors.control,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
  },
  label: { flexShrink: 1 },
}));
