import {
  KANBAN_COLUMNS,
  QUADRANTS,
  type BoardName,
  type LaneId,
  type TaskItem,
} from '../types/task';
import { isBlank, validateLength } from './input';
import { compareDescending } from './rows';

export const MAX_TITLE_LENGTH = 120;

/** What each board, and its guide, calls a task. */
export const TASK_NOUNS: Record<BoardName, string> = { matrix: 'task', kanban: 'card' };

/** Returns a message for the user if `text` is blank or too long. */
export function validateTitle(text: string): string | undefined {
  return isBlank(text)
    ? `Enter a title of 1 to ${MAX_TITLE_LENGTH} characters.`
    : validateLength(text, MAX_TITLE_LENGTH);
}

/** Trims `text` and joins its lines, which pasted text can have, with spaces. */
export function normalizeTitle(text: string): string {
  return text.trim().replace(/\s*[\r\n]\s*/g, ' ');
}

/** Each board has one draft for a task that is not added yet. */
export function getNewTaskDraftId(boardName: BoardName): string {
  return `new-${boardName}`;
}

/** A task stored without a lane belongs to the first lane of its board. */
export function getLaneId(task: TaskItem): LaneId {
  return task.board === 'matrix'
    ? (task.quadrant ?? QUADRANTS[0])
    : (task.column ?? KANBAN_COLUMNS[0]);
}

export function isTaskDone(task: TaskItem): boolean {
  return task.board === 'matrix' ? task.done : task.column === 'done';
}

function getRank(task: TaskItem): number {
  return task.rank ?? 0;
}

/** The order is independent of the order of `tasks`, so a restored task returns to its index. */
export function listLaneTasks(tasks: TaskItem[], laneId: LaneId): TaskItem[] {
  return tasks
    .filter(task => getLaneId(task) === laneId)
    .sort(
      (first, second) =>
        getRank(second) - getRank(first) ||
        compareDescending(first.createdAt, second.createdAt) ||
        compareDescending(first.id, second.id),
    );
}

/** Returns `task` positioned in the lane `laneId`, above all of `tasks`. */
export function assignLane(
  task: Pick<TaskItem, 'id' | 'title' | 'done' | 'createdAt'>,
  laneId: LaneId,
  tasks: TaskItem[],
): TaskItem {
  const rank = tasks.reduce((maxRank, other) => Math.max(maxRank, getRank(other)), 0) + 1;
  return typeof laneId === 'number'
    ? { ...task, rank, board: 'matrix', quadrant: laneId, column: null }
    : { ...task, rank, board: 'kanban', quadrant: null, column: laneId, done: laneId === 'done' };
}
