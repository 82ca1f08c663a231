import { StyleSheet, View } from 'react-native';
import { SegmentedControl, type Segment } from '../../../components/common/SegmentedControl';
import { CARD_GAP, contentColumn, SCREEN_PADDING } from '../../../theme/spacing';

export type ViewMode = 'map' | 'list';

const SEGMENTS: Segment<ViewMode>[] = [
  { value: 'map', label: 'Map', icon: 'map-outline' },
  { value: 'list', label: 'List', icon: 'format-list-bulleted' },
];

interface ViewModeControlProps {
  value: ViewMode;
  onChange(value: ViewMode): void;
}

export function ViewModeControl(props: ViewModeControlProps) {
  return (
    <View style={styles.container}>
      <SegmentedControl accessibilityLabel="View" segments={SEGMENTS} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...contentColumn,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: CARD_GAP,
    paddingBottom: 8,
  },
});
