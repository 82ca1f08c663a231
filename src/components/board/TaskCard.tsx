import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Arrangement } from '../../rules/boardLayout';
import { isTaskDone } from '../../rules/tasks';
import { radii } from '../../theme/spacing';
import type { TaskItem } from '../../types/task';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useIsTextLarge } from '../common/useIsTextLarge';
import { TaskCheckbox } from './TaskCheckbox';

/** Horizontal distance between a card and the edge of its lane. */
export const CARD_INSET = 8;

export interface TaskCardProps {
  task: TaskItem;
  arrangement: Arrangement;
  /** Without it the card's controls are disabled. */
  onOpen?(task: TaskItem): void;
}

export function TaskCard({ task, arrangement, onOpen }: TaskCardProps) {
  const styles = useStyles();
  const hasCheckbox = task.board === 'matrix';
  const isCompact = useIsTextLarge() || arrangement === 'grid';
  const isDone = isTaskDone(task);
  return (
    <View style={styles.card}>
      {hasCheckbox && <TaskCheckbox task={task} disabled={!onOpen} />}
      <Touchable
        testID="task-card"
        accessibilityLabel={task.title}
        accessibilityHint="Opens options to edit, move or delete"
        disabled={!onOpen}
        onPress={() => onOpen?.(task)}
        style={[styles.body, hasCheckbox ? styles.besideCheckbox : styles.fullWidth]}
      >
        <AppText
          variant={isCompact ? 'small' : 'body'}
          color={isDone ? 'secondaryText' : 'text'}
          style={[styles.title, isDone && hasCheckbox && styles.struckThrough]}
        >
          {task.title}
        </AppText>
        {isDone && !hasCheckbox && <Icon name="check-circle" size={20} color="successText" />}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    borderRadius: radii.block,
    backgroundColor: colors.card,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  besideCheckbox: { paddingVertical: 10, paddingRight: 8 },
  fullWidth: { padding: 14 },
  title: { flex: 1, minWidth: 0 },
  struckThrough: { textDecorationLine: 'line-through' },
}));
