import { StyleSheet, View } from 'react-native';
import { AppText } from '../../common/AppText';
import { Chip } from '../../common/Chip';
import type { LaneDefinition } from '../types';

interface LanePickerProps {
  lanes: LaneDefinition[];
  selectedLane: LaneDefinition;
  onSelect(lane: LaneDefinition): void;
}

export function LanePicker({ lanes, selectedLane, onSelect }: LanePickerProps) {
  return (
    <View>
      <AppText variant="rowTitle">Add to</AppText>
      <View role="radiogroup" aria-label="Add to" style={styles.chips}>
        {lanes.map(lane => (
          <Chip
            key={lane.id}
            role="radio"
            label={lane.title}
            accessibilityHint={lane.description}
            tone={lane.tone}
            isSelected={lane.id === selectedLane.id}
            onPress={() => onSelect(lane)}
          />
        ))}
      </View>
      <AppText variant="small" color="secondaryText">
        {selectedLane.description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
