import { createSelector } from '@reduxjs/toolkit';
import { isTaskDone, listLaneTasks } from '../../rules/tasks';
import type { BoardName, LaneId, TaskDraft, TaskItem } from '../../types/task';
import type { RootState } from '../types';

export function selectTasks(state: RootState): TaskItem[] {
  return state.taskItems;
}

export function selectTaskById(state: RootState, taskId: string): TaskItem | undefined {
  return selectTasks(state).find(task => task.id === taskId);
}

export function selectTaskDraftById(state: RootState, draftId: string): TaskDraft | undefined {
  return state.taskDrafts.find(draft => draft.id === draftId);
}

export const selectLaneTasks = createSelector(
  [selectTasks, (_state: RootState, laneId: LaneId) => laneId],
  listLaneTasks,
);

export const selectDoneTasks = createSelector(
  [selectTasks, (_state: RootState, boardName: BoardName) => boardName],
  (tasks, boardName) => tasks.filter(task => task.board === boardName && isTaskDone(task)),
);
