import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getLaneId } from '../../rules/tasks';
import type { TaskItem } from '../../types/task';
import { DragPreview } from './drag/DragPreview';
import { useEdgePaging } from './drag/useEdgePaging';
import { useTaskDrag } from './drag/useTaskDrag';
import { Lane } from './Lane';
import { LaneTabs } from './LaneTabs';
import type { BoardDefinition, LaneDefinition, RevealRequest } from './types';
import { useBoardLayout } from './useBoardLayout';
import { useLanePager } from './useLanePager';

interface LanesProps {
  board: BoardDefinition;
  revealRequest: RevealRequest | null;
  onAddTask(lane: LaneDefinition): void;
  onOpenTask(task: TaskItem): void;
  onMoveTask(taskId: string, lane: LaneDefinition): void;
}

export const Lanes = memo(function LanesView(props: LanesProps) {
  const { board, revealRequest, onAddTask, onOpenTask, onMoveTask } = props;
  const { layout, laneRows, onLayout } = useBoardLayout(board);
  const pager = useLanePager(board.lanes, layout.pageOffsets, revealRequest);
  const isPaged = layout.pageOffsets.length > 0;

  const dropTask = useCallback(
    (task: TaskItem, laneIndex: number) => {
      const lane = board.lanes[laneIndex];
      if (lane && lane.id !== getLaneId(task)) {
        onMoveTask(task.id, lane);
      }
    },
    [board, onMoveTask],
  );
  const drag = useTaskDrag(layout, pager.scrollOffset, dropTask);
  useEdgePaging(drag.position, pager.pageIndex, pager.scrollToPage);

  return (
    <>
      {isPaged && (
        <LaneTabs board={board} selectedIndex={pager.pageIndex} onSelect={pager.scrollToPage} />
      )}
      <Animated.View
        ref={drag.viewportRef}
        collapsable={false}
        onLayout={onLayout}
        style={styles.viewport}
      >
        <ScrollView
          ref={pager.scrollViewRef}
          horizontal
          scrollEnabled={isPaged}
          snapToOffsets={isPaged ? layout.pageOffsets : undefined}
          decelerationRate="fast"
          disableIntervalMomentum
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={pager.onScroll}
        >
          <View style={[styles.rows, { gap: layout.gap, paddingHorizontal: layout.padding }]}>
            {laneRows.map((lanes, rowIndex) => (
              <View key={rowIndex} style={[styles.row, { gap: layout.gap }]}>
                {lanes.map(lane => (
                  <Lane
                    key={lane.id}
                    board={board}
                    lane={lane}
                    layout={layout}
                    drag={drag}
                    revealRequest={revealRequest?.laneId === lane.id ? revealRequest : null}
                    onAddTask={onAddTask}
                    onOpenTask={onOpenTask}
                  />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
        {drag.liftedTask && <DragPreview task={drag.liftedTask} drag={drag} layout={layout} />}
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  rows: { paddingVertical: 8 },
  row: { flex: 1, flexDirection: 'row' },
});
