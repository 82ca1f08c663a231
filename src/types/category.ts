import * as z from 'zod/mini';

export const CATEGORIES = ['physical', 'mental', 'emotional', 'spiritual'] as const;

export const categorySchema = z.enum(CATEGORIES);

export type Category = z.infer<typeof categorySchema>;
export type CategoryCounts = Record<Category, number>;
