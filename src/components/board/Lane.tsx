import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../hooks/store';
import type { BoardLayout } from '../../rules/boardLayout';
import { getId } from '../../rules/rows';
import { selectLaneTasks } from '../../store/tasks/selectors';
import { FLOATING_BUTTON_CLEARANCE, radii } from '../../theme/spacing';
import type { TaskItem } from '../../types/task';
import { AppText } from '../common/AppText';
import { DraggableCard } from './drag/DraggableCard';
import { DropHighlight } from './drag/DropHighlight';
import type { TaskDrag } from './drag/useTaskDrag';
import { EmptyLane } from './EmptyLane';
import { LaneHeader } from './LaneHeader';
import { CARD_INSET } from './TaskCard';
import type { BoardDefinition, LaneDefinition, RevealRequest } from './types';

const FIRST_BATCH_SIZE = 3;

interface LaneProps {
  board: BoardDefinition;
  lane: LaneDefinition;
  layout: BoardLayout;
  drag: TaskDrag;
  revealRequest: RevealRequest | null;
  onAddTask(lane: LaneDefinition): void;
  onOpenTask(task: TaskItem): void;
}

export const Lane = memo(function LaneView(props: LaneProps) {
  const { board, lane, layout, drag, revealRequest, onAddTask, onOpenTask } = props;
  const { colors, tones } = useTheme();
  const tasks = useAppSelector(state => selectLaneTasks(state, lane.id), shallowEqual);
  const listRef = useRef<FlatList<TaskItem>>(null);
  const laneIndex = board.lanes.indexOf(lane);
  const isInBottomRow = laneIndex >= board.lanes.length - layout.columnCount;
  const backgroundColor = board.name === 'matrix' ? tones[lane.tone].tint : colors.sunken;

  useEffect(() => {
    if (revealRequest) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [revealRequest]);

  return (
    <View
      testID={`column-${lane.id}`}
      style={[styles.lane, { width: layout.laneWidth, backgroundColor }]}
    >
      <LaneHeader board={board} lane={lane} taskCount={tasks.length} />
      <FlatList
        ref={listRef}
        data={tasks}
        keyExtractor={getId}
        renderItem={({ item }) => (
          <DraggableCard
            task={item}
            arrangement={layout.arrangement}
            isLifted={item.id === drag.liftedTask?.id}
            createGesture={drag.createGesture}
            onOpen={onOpenTask}
          />
        )}
        ListHeaderComponent={
          <AppText variant="caption" color="secondaryText" style={styles.description}>
            {lane.description}
          </AppText>
        }
        ListEmptyComponent={<EmptyLane board={board} lane={lane} onAddTask={onAddTask} />}
        initialNumToRender={FIRST_BATCH_SIZE}
        maxToRenderPerBatch={6}
        windowSize={3}
        contentContainerStyle={[
          styles.content,
          tasks.length > 0 && isInBottomRow && styles.buttonClearance,
        ]}
      />
      {drag.liftedTask && (
        <DropHighlight laneIndex={laneIndex} targetIndex={drag.targetIndex} tone={lane.tone} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { borderRadius: radii.card, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: CARD_INSET },
  buttonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  description: { paddingHorizontal: 6, paddingBottom: 10 },
});
