import { StyleSheet, View } from 'react-native';
import { getLaneId, TASK_NOUNS } from '../../../rules/tasks';
import type { TaskItem } from '../../../types/task';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import type { LaneDefinition } from '../types';
import { MoveButton } from './MoveButton';

interface TaskActionsProps {
  lanes: LaneDefinition[];
  task: TaskItem;
  /** False while the sheet slides out, when a second tap would land on another control. */
  isEnabled: boolean;
  onMove(taskId: string, lane: LaneDefinition): void;
  onDelete(taskId: string): void;
}

export function TaskActions({ lanes, task, isEnabled, onMove, onDelete }: TaskActionsProps) {
  const taskNoun = TASK_NOUNS[task.board];
  return (
    <View style={!isEnabled && styles.disabled}>
      <AppText role="heading" variant="rowTitle">
        Move to
      </AppText>
      <AppText variant="small" color="secondaryText">
        {`You can also hold a ${taskNoun} and drag it.`}
      </AppText>
      <View style={styles.moveButtons}>
        {lanes.map(lane => (
          <MoveButton
            key={lane.id}
            lane={lane}
            isCurrent={lane.id === getLaneId(task)}
            onPress={() => onMove(task.id, lane)}
          />
        ))}
      </View>
      <View style={styles.deleteRow}>
        <ListRow
          testID="task-delete"
          icon="trash-can-outline"
          tone="danger"
          title={`Delete ${taskNoun}`}
          onPress={() => onDelete(task.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 8 },
  // Cancels the padding of ListRow, so that its icon aligns with the buttons.
  deleteRow: { marginHorizontal: -14 },
});
