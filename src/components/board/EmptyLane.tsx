import { StyleSheet } from 'react-native';
import { TASK_NOUNS } from '../../rules/tasks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { BoardDefinition, LaneDefinition } from './types';

interface EmptyLaneProps {
  board: BoardDefinition;
  lane: LaneDefinition;
  onAddTask(lane: LaneDefinition): void;
}

export function EmptyLane({ board, lane, onAddTask }: EmptyLaneProps) {
  return (
    <Touchable
      accessibilityLabel={`${lane.emptyMessage} Add a ${TASK_NOUNS[board.name]} to ${lane.title}`}
      onPress={() => onAddTask(lane)}
      style={styles.button}
    >
      <Icon name="plus-circle-outline" size={28} tone={lane.tone} />
      <AppText variant="small" color="secondaryText" align="center" style={styles.message}>
        {lane.emptyMessage}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingBottom: 48,
  },
  message: { maxWidth: 220 },
});
