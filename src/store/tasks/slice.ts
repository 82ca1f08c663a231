import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import { getNewTaskDraftId } from '../../rules/tasks';
import type { TaskDraft, TaskItem } from '../../types/task';
import { removeStateRows, upsertStateRows } from '../stateRows';

export const taskAdded = createAction<{ task: TaskItem }>('tasks/added');
export const taskRenamed = createAction<{ task: TaskItem }>('tasks/renamed');
export const taskChanged = createAction<{ task: TaskItem }>('tasks/changed');
export const tasksDeleted = createAction<{ taskIds: string[] }>('tasks/deleted');
export const tasksRestored = createAction<{ tasks: TaskItem[]; drafts: TaskDraft[] }>(
  'tasks/restored',
);
export const taskDraftChanged = createAction<TaskDraft>('tasks/draftChanged');
export const taskDraftDiscarded = createAction<{ id: string }>('tasks/draftDiscarded');

export const taskItemsReducer = createReducer<TaskItem[]>([], builder => {
  builder
    .addCase(tasksDeleted, (tasks, { payload }) => removeStateRows(tasks, payload.taskIds))
    .addCase(tasksRestored, (tasks, { payload }) => upsertStateRows(tasks, payload.tasks, getId))
    .addMatcher(isAnyOf(taskAdded, taskRenamed, taskChanged), (tasks, { payload }) =>
      upsertStateRows(tasks, [payload.task], getId),
    );
});

export const taskDraftsReducer = createReducer<TaskDraft[]>([], builder => {
  builder
    .addCase(taskDraftChanged, (drafts, { payload }) => upsertStateRows(drafts, [payload], getId))
    .addCase(taskDraftDiscarded, (drafts, { payload }) => removeStateRows(drafts, [payload.id]))
    .addCase(taskAdded, (drafts, { payload }) =>
      removeStateRows(drafts, [getNewTaskDraftId(payload.task.board)]),
    )
    .addCase(taskRenamed, (drafts, { payload }) => removeStateRows(drafts, [payload.task.id]))
    .addCase(tasksDeleted, (drafts, { payload }) => removeStateRows(drafts, payload.taskIds))
    .addCase(tasksRestored, (drafts, { payload }) =>
      upsertStateRows(drafts, payload.drafts, getId),
    );
});
