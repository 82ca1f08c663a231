import { StyleSheet, View } from 'react-native';
import { getLaneId, TASK_NOUNS } from '../../../rules/tasks';
import type { TaskItem } from '../../../types/task';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import type { LaneDefinition } from '../types';

interface TaskActionsProps {
  lanes: LaneDefinition[];
  task: TaskItem;
  /** False while the sheet slides out, when a second tap would land on a different row. */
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
      <View style={styles.rows}>
        {lanes.map(lane => {
          const isCurrent = lane.id === getLaneId(task);
          return (
            <ListRow
              key={lane.id}
              testID={`move-${lane.id}`}
              icon={isCurrent ? 'arrow-collapse-up' : lane.icon}
              tone={isCurrent ? 'neutral' : lane.tone}
              title={isCurrent ? `Top of ${lane.title}` : lane.title}
              accessibilityLabel={`Move to ${isCurrent ? 'top of ' : ''}${lane.title}`}
              onPress={() => onMove(task.id, lane)}
            />
          );
        })}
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
  // Cancels the padding of ListRow, so that the icons align with the title field.
  rows: { marginTop: 4, marginHorizontal: -14 },
});
