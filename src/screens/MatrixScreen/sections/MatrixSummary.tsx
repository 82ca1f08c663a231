import { StyleSheet, View } from 'react-native';
import { ClearDoneButton } from '../../../components/board/ClearDoneButton';
import { AppText } from '../../../components/common/AppText';
import { useAppSelector } from '../../../hooks/store';
import { formatInteger } from '../../../rules/formatting';
import { selectBoardTasks, selectDoneTasks } from '../../../store/tasks/selectors';
import { MIN_TOUCH_TARGET, SCREEN_PADDING } from '../../../theme/spacing';

export function MatrixSummary() {
  const taskCount = useAppSelector(state => selectBoardTasks(state, 'matrix').length);
  const doneCount = useAppSelector(state => selectDoneTasks(state, 'matrix').length);
  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.summary}>
        {taskCount === 0
          ? 'Is it urgent? Is it important?'
          : `${formatInteger(doneCount)} of ${formatInteger(taskCount)} done`}
      </AppText>
      <ClearDoneButton boardName="matrix" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: SCREEN_PADDING,
  },
  summary: { flex: 1 },
});
