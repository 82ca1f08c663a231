import * as z from 'zod/mini';
import { timestampSchema } from './fields';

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
});

export type TaskItem = z.infer<typeof taskItemSchema>;
export type Quadrant = (typeof QUADRANTS)[number];
export type KanbanColumn = (typeof KANBAN_COLUMNS)[number];
