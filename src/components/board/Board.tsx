import { useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppDispatch } from '../../hooks/store';
import { TASK_NOUNS } from '../../rules/tasks';
import { addTask, moveTask } from '../../store/tasks/thunks';
import { IconButton } from '../common/IconButton';
import { TaskEditor } from './editor/TaskEditor';
import { useEditorTarget } from './editor/useEditorTarget';
import { Lanes } from './Lanes';
import type { BoardDefinition, LaneDefinition, RevealRequest } from './types';

/** The lanes, the add button and the task editor. Fills a `Screen` that does not scroll. */
export function Board({ board }: { board: BoardDefinition }) {
  const dispatch = useAppDispatch();
  const editor = useEditorTarget();
  const [revealRequest, setRevealRequest] = useState<RevealRequest | null>(null);

  function addAndReveal(taskId: string, text: string, lane: LaneDefinition) {
    dispatch(addTask(taskId, text, lane.id));
    setRevealRequest({ laneId: lane.id });
    AccessibilityInfo.announceForAccessibility(`Added to ${lane.title}`);
  }

  const moveAndReveal = useCallback(
    (taskId: string, lane: LaneDefinition) => {
      dispatch(moveTask(taskId, lane.id));
      setRevealRequest({ laneId: lane.id });
      AccessibilityInfo.announceForAccessibility(`Moved to the top of ${lane.title}`);
    },
    [dispatch],
  );

  // The gesture root is here, not in App, so that a cold start does not load the library.
  return (
    <GestureHandlerRootView>
      <Lanes
        board={board}
        revealRequest={revealRequest}
        onAddTask={editor.openNewTask}
        onOpenTask={editor.openTask}
        onMoveTask={moveAndReveal}
      />
      <IconButton
        testID="task-add"
        icon="plus"
        variant="filled"
        size={56}
        accessibilityLabel={`Add a ${TASK_NOUNS[board.name]}`}
        onPress={() => editor.openNewTask(board.lanes[0])}
        style={styles.addButton}
      />
      {editor.target && (
        <TaskEditor
          board={board}
          target={editor.target}
          isVisible={editor.isVisible}
          onSelectLane={editor.selectLane}
          onAdd={addAndReveal}
          onMove={moveAndReveal}
          onClose={editor.close}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  addButton: { position: 'absolute', right: 24, bottom: 20 },
});
