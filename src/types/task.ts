import * as z from 'zod/mini';
import { countSchema, timestampSchema } from './fields';

export const QUADRANTS = [1, 2, 3, 4] as const;
export const KANBAN_COLUMNS = ['todo', 'doing', 'done'] as const;

export const taskItemSchema = z.object({
  id: z.string(),
  board: z.enum(['matrix', 'kanban']),
  title: z.string(),
  quadrant: z.nullable(z.literal(QUADRANTS)),
  column: z.nullable(z.enum(KANBAN_COLUMNS)),
  done: z.boolean(),
  createdAt: timestampSchema,
  /** A lane lists its tasks in descending rank. An absent rank counts as 0. */
  rank: z.optional(countSchema),
});

/** An unsaved title, as typed. `id` is the id of its task, or that of `getNewTaskDraftId`. */
export const taskDraftSchema = z.object({ id: z.string(), title: z.string() });

export type TaskItem = z.infer<typeof taskItemSchema>;
export type TaskDraft = z.infer<typeof taskDraftSchema>;
type Quadrant = (typeof QUADRANTS)[number];
type KanbanColumn = (typeof KANBAN_COLUMNS)[number];
export type BoardName = TaskItem['board'];

/** A lane is one list of a board: a quadrant of the matrix or a Kanban column. */
export type LaneId = Quadrant | KanbanColumn;
