import { useCallback, useMemo, useState } from 'react';
import type { View } from 'react-native';
import {
  useAnimatedRef,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppDispatch } from '../../../hooks/store';
import { findLaneIndex, type BoardLayout } from '../../../rules/boardLayout';
import { triggerHaptic } from '../../../store/feedback/thunks';
import type { TaskItem } from '../../../types/task';
import { createDragGesture, type DragPosition } from './createDragGesture';

/** The drag state of one board. React renders only when a card is lifted or released. */
export function useTaskDrag(
  layout: BoardLayout,
  scrollOffset: SharedValue<number>,
  onDrop: (task: TaskItem, laneIndex: number) => void,
) {
  const dispatch = useAppDispatch();
  const [liftedTask, setLiftedTask] = useState<TaskItem | null>(null);
  const viewportRef = useAnimatedRef<View>();
  const position = useSharedValue<DragPosition | null>(null);
  const previewOpacity = useSharedValue(0);

  const targetIndex = useDerivedValue(() => {
    const current = position.get();
    return current && findLaneIndex(layout, current.viewport, scrollOffset.get(), current.pointer);
  });

  const createGesture = useCallback(
    (task: TaskItem) =>
      createDragGesture({
        taskId: task.id,
        viewportRef,
        position,
        previewOpacity,
        onLift() {
          setLiftedTask(task);
          dispatch(triggerHaptic('dragStart'));
        },
        onRelease({ viewport, pointer }) {
          const laneIndex = findLaneIndex(layout, viewport, scrollOffset.get(), pointer);
          if (laneIndex !== null) {
            onDrop(task, laneIndex);
          }
        },
        onFinish: () => setLiftedTask(null),
      }),
    [viewportRef, position, previewOpacity, layout, scrollOffset, onDrop, dispatch],
  );

  return useMemo(
    () => ({ liftedTask, viewportRef, position, previewOpacity, targetIndex, createGesture }),
    [liftedTask, viewportRef, position, previewOpacity, targetIndex, createGesture],
  );
}

export type TaskDrag = ReturnType<typeof useTaskDrag>;
