import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/store';
import { setTaskDone } from '../../store/tasks/thunks';
import type { TaskItem } from '../../types/task';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function TaskCheckbox({ task, disabled }: { task: TaskItem; disabled: boolean }) {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      role="checkbox"
      aria-checked={task.done}
      accessibilityLabel={`Complete: ${task.title}`}
      disabled={disabled}
      onPress={() => dispatch(setTaskDone(task.id, !task.done))}
      style={styles.checkbox}
    >
      <Icon
        name={task.done ? 'check-circle' : 'circle-outline'}
        color={task.done ? 'successText' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});
