import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { TECHNIQUE_GROUP_TONES } from '../../../components/TechniqueRow';
import { TECHNIQUE_GROUPS } from '../../../content/techniqueGroups';
import type { TechniqueGroup } from '../../../types/content';

interface GroupChipsProps {
  /** Null selects every group. */
  selectedGroup: TechniqueGroup | null;
  onSelect(group: TechniqueGroup | null): void;
}

export function GroupChips({ selectedGroup, onSelect }: GroupChipsProps) {
  return (
    <View role="radiogroup" aria-label="Technique group" style={styles.row}>
      <ChipScroller>
        <Chip
          role="radio"
          label="All"
          isSelected={selectedGroup === null}
          onPress={() => onSelect(null)}
        />
        {TECHNIQUE_GROUPS.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            tone={TECHNIQUE_GROUP_TONES[id]}
            isSelected={selectedGroup === id}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -10 },
});
