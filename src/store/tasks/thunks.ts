import { formatCount } from '../../rules/formatting';
import { isBlank } from '../../rules/input';
import { getId } from '../../rules/rows';
import { normalizeTitle, assignLane, TASK_NOUNS, validateTitle } from '../../rules/tasks';
import type { BoardName, LaneId, TaskDraft, TaskItem } from '../../types/task';
import { toastShown } from '../feedback/slice';
import { triggerHaptic } from '../feedback/thunks';
import type { AppThunk } from '../types';
import { selectDoneTasks, selectTaskById, selectTasks } from './selectors';
import {
  taskAdded,
  taskChanged,
  taskDraftChanged,
  taskDraftDiscarded,
  taskRenamed,
  tasksDeleted,
  tasksRestored,
} from './slice';

/** Keeps `draft` for as long as its title is neither blank nor the saved one. */
export function updateTaskDraft(draft: TaskDraft): AppThunk {
  return (dispatch, getState) => {
    const savedTitle = selectTaskById(getState(), draft.id)?.title;
    const isObsolete = isBlank(draft.title) || draft.title.trim() === savedTitle;
    dispatch(isObsolete ? taskDraftDiscarded({ id: draft.id }) : taskDraftChanged(draft));
  };
}

/** The caller supplies `taskId`, so that a repeated call does not add a second task. */
export function addTask(taskId: string, text: string, laneId: LaneId): AppThunk {
  return (dispatch, getState) => {
    if (validateTitle(text) || selectTaskById(getState(), taskId)) {
      return;
    }
    const createdAt = new Date().toISOString();
    const fields = { id: taskId, title: normalizeTitle(text), done: false, createdAt };
    dispatch(taskAdded({ task: assignLane(fields, laneId, selectTasks(getState())) }));
  };
}

export function renameTask(taskId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const task = selectTaskById(getState(), taskId);
    if (!task || validateTitle(text)) {
      return;
    }
    const title = normalizeTitle(text);
    if (title === task.title) {
      dispatch(taskDraftDiscarded({ id: taskId }));
    } else {
      dispatch(taskRenamed({ task: { ...task, title } }));
    }
  };
}

/** Moves the task to the top of the lane `laneId`, which can be its current lane. */
export function moveTask(taskId: string, laneId: LaneId): AppThunk {
  return (dispatch, getState) => {
    const task = selectTaskById(getState(), taskId);
    if (task) {
      const movedTask = assignLane(task, laneId, selectTasks(getState()));
      dispatch(taskChanged({ task: movedTask }));
      dispatch(triggerHaptic(movedTask.done && !task.done ? 'success' : 'tap'));
    }
  };
}

/** For a matrix task. A Kanban card is completed by moving it to Done. */
export function setTaskDone(taskId: string, done: boolean): AppThunk {
  return (dispatch, getState) => {
    const task = selectTaskById(getState(), taskId);
    if (task && task.done !== done) {
      dispatch(taskChanged({ task: { ...task, done } }));
      dispatch(triggerHaptic(done ? 'success' : 'tap'));
    }
  };
}

function deleteWithUndo(tasks: TaskItem[], message: string): AppThunk {
  return (dispatch, getState) => {
    const taskIds = tasks.map(getId);
    const drafts = getState().taskDrafts.filter(draft => taskIds.includes(draft.id));
    dispatch(tasksDeleted({ taskIds }));
    const event = tasksRestored({ tasks, drafts });
    dispatch(
      toastShown({ tone: 'info', message, action: { type: 'dispatch', label: 'Undo', event } }),
    );
  };
}

export function deleteTask(taskId: string): AppThunk {
  return (dispatch, getState) => {
    const task = selectTaskById(getState(), taskId);
    if (task) {
      dispatch(deleteWithUndo([task], `Deleted the ${TASK_NOUNS[task.board]}`));
    }
  };
}

export function clearDoneTasks(boardName: BoardName): AppThunk {
  return (dispatch, getState) => {
    const tasks = selectDoneTasks(getState(), boardName);
    if (tasks.length > 0) {
      dispatch(
        deleteWithUndo(tasks, `Cleared ${formatCount(tasks.length, TASK_NOUNS[boardName])}`),
      );
    }
  };
}
