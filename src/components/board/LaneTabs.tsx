import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { formatCount, formatInteger } from '../../rules/formatting';
import { TASK_NOUNS } from '../../rules/tasks';
import { selectLaneTasks } from '../../store/tasks/selectors';
import { SCREEN_PADDING } from '../../theme/spacing';
import { Chip } from '../common/Chip';
import { ChipScroller } from '../common/ChipScroller';
import type { BoardDefinition, LaneDefinition } from './types';

interface LaneTabProps {
  lane: LaneDefinition;
  taskNoun: string;
  isSelected: boolean;
  onPress(): void;
}

function LaneTab({ lane, taskNoun, ...chipProps }: LaneTabProps) {
  const taskCount = useAppSelector(state => selectLaneTasks(state, lane.id).length);
  return (
    <Chip
      role="radio"
      label={`${lane.title} · ${formatInteger(taskCount)}`}
      accessibilityLabel={`${lane.title}, ${formatCount(taskCount, taskNoun)}`}
      tone={lane.tone}
      {...chipProps}
    />
  );
}

interface LaneTabsProps {
  board: BoardDefinition;
  selectedIndex: number;
  onSelect(laneIndex: number): void;
}

/** Shows the size of the lanes that are off screen, and reaches them without a swipe. */
export function LaneTabs({ board, selectedIndex, onSelect }: LaneTabsProps) {
  return (
    <View role="radiogroup" aria-label="Column in view" style={styles.tabs}>
      <ChipScroller>
        {board.lanes.map((lane, index) => (
          <LaneTab
            key={lane.id}
            lane={lane}
            taskNoun={TASK_NOUNS[board.name]}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: 8, paddingHorizontal: SCREEN_PADDING },
});
