import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../../rules/formatting';
import { TASK_NOUNS } from '../../rules/tasks';
import { MIN_TOUCH_TARGET } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { BoardDefinition, LaneDefinition } from './types';

interface LaneHeaderProps {
  board: BoardDefinition;
  lane: LaneDefinition;
  taskCount: number;
}

export function LaneHeader({ board, lane, taskCount }: LaneHeaderProps) {
  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        aria-label={`${lane.title}, ${formatCount(taskCount, TASK_NOUNS[board.name])}`}
        style={styles.titles}
      >
        <Icon name={lane.icon} size={18} tone={lane.tone} />
        <AppText variant="rowTitle" weight="bold" tone={lane.tone}>
          {lane.title}
        </AppText>
        <AppText variant="small" weight="semiBold" color="secondaryText">
          {formatInteger(taskCount)}
        </AppText>
      </View>
      {lane.headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: 2,
    paddingHorizontal: 14,
  },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
