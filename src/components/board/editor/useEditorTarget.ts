import { useCallback, useState } from 'react';
import { createId } from '../../../store/createId';
import type { TaskItem } from '../../../types/task';
import type { LaneDefinition } from '../types';

export type EditorTarget =
  { mode: 'add'; taskId: string; lane: LaneDefinition } | { mode: 'edit'; task: TaskItem };

/** `target` outlives `isVisible`, so that the sheet keeps its content while it animates out. */
export function useEditorTarget() {
  const [target, setTarget] = useState<EditorTarget | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openNewTask = useCallback((lane: LaneDefinition) => {
    setTarget({ mode: 'add', taskId: createId(), lane });
    setIsVisible(true);
  }, []);

  const openTask = useCallback((task: TaskItem) => {
    setTarget({ mode: 'edit', task });
    setIsVisible(true);
  }, []);

  function selectLane(lane: LaneDefinition) {
    setTarget(current => (current?.mode === 'add' ? { ...current, lane } : current));
  }

  return { target, isVisible, openNewTask, openTask, selectLane, close: () => setIsVisible(false) };
}
