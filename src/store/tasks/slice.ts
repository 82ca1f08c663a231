import { createAction, createReducer, freeze, isAnyOf, original } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { TaskItem } from '../../types/task';
import { upsertDraftRows } from '../upsertDraftRows';

export const taskAdded = createAction<{ task: TaskItem }>('tasks/added');
export const taskChanged = createAction<{ task: TaskItem }>('tasks/changed');
export const tasksDeleted = createAction<{ taskIds: string[] }>('tasks/deleted');
export const tasksRestored = createAction<{ tasks: TaskItem[] }>('tasks/restored');

export const taskItemsReducer = createReducer<TaskItem[]>([], builder => {
  builder
    .addCase(tasksDeleted, (tasks, { payload }) => {
      const deletedIds = new Set(payload.taskIds);
      return freeze(original(tasks).filter(task => !deletedIds.has(task.id)));
    })
    .addCase(tasksRestored, (tasks, { payload }) => upsertDraftRows(tasks, payload.tasks, getId))
    .addMatcher(isAnyOf(taskAdded, taskChanged), (tasks, { payload }) =>
      upsertDraftRows(tasks, [payload.task], getId),
    );
});
