import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectDoneTasks } from '../../store/tasks/selectors';
import { clearDoneTasks } from '../../store/tasks/thunks';
import type { BoardName } from '../../types/task';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

interface ClearDoneButtonProps {
  boardName: BoardName;
  /** Floats the button over the bottom left corner of its parent. */
  isFloating?: boolean;
}

/** Renders nothing while the board has no done task. */
export function ClearDoneButton({ boardName, isFloating }: ClearDoneButtonProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasDoneTask = useAppSelector(state => selectDoneTasks(state, boardName).length > 0);
  if (!hasDoneTask) {
    return null;
  }
  return (
    <Touchable
      accessibilityLabel="Clear done"
      onPress={() => dispatch(clearDoneTasks(boardName))}
      style={[styles.button, isFloating && styles.floating]}
    >
      <Tag label="Clear done" icon="broom" style={[styles.pill, isFloating && styles.raised]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: { justifyContent: 'center' },
  pill: { paddingHorizontal: 11, paddingVertical: 6 },
  floating: { position: 'absolute', left: 24, bottom: 26 },
  raised: { paddingHorizontal: 14, paddingVertical: 10, boxShadow: shadows.floating },
}));
