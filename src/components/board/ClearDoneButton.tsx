import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectDoneTasks } from '../../store/tasks/selectors';
import { clearDoneTasks } from '../../store/tasks/thunks';
import type { BoardName } from '../../types/task';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

/** Renders nothing while the board has no done task. */
export function ClearDoneButton({ boardName }: { boardName: BoardName }) {
  const dispatch = useAppDispatch();
  const hasDoneTask = useAppSelector(state => selectDoneTasks(state, boardName).length > 0);
  if (!hasDoneTask) {
    return null;
  }
  return (
    <Touchable
      accessibilityLabel="Clear done"
      onPress={() => dispatch(clearDoneTasks(boardName))}
      style={styles.button}
    >
      <Tag label="Clear done" icon="broom" style={styles.pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  pill: { paddingHorizontal: 11, paddingVertical: 6 },
});
