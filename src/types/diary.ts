import * as z from 'zod/mini';
import { createRangeSchema, timestampSchema } from './fields';

export const MIN_INTENSITY = 0;
export const MAX_INTENSITY = 100;

export const DIARY_TEXT_FIELD_NAMES = [
  'situation',
  'thought',
  'emotion',
  'evidenceFor',
  'evidenceAgainst',
  'balancedThought',
] as const;

const intensitySchema = createRangeSchema(MIN_INTENSITY, MAX_INTENSITY);

const sharedFields = {
  id: z.string(),
  situation: z.string(),
  thought: z.string(),
  emotion: z.string(),
  evidenceFor: z.string(),
  evidenceAgainst: z.string(),
  balancedThought: z.string(),
  thinkingTraps: z.prefault(z.array(z.string()), []),
};

export const diaryEntrySchema = z.object({
  ...sharedFields,
  createdAt: timestampSchema,
  intensityBefore: intensitySchema,
  intensityAfter: intensitySchema,
});

/** Unsaved form values, as typed. `id` is the id of the entry that saving creates or updates. */
export const diaryDraftSchema = z.object({
  ...sharedFields,
  intensityBefore: z.string(),
  /** Null until the user edits it; it then follows `intensityBefore`. */
  intensityAfter: z.nullable(z.string()),
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
export type DiaryDraft = z.infer<typeof diaryDraftSchema>;
export type DiaryTextFieldName = (typeof DIARY_TEXT_FIELD_NAMES)[number];
export type IntensityFieldName = 'intensityBefore' | 'intensityAfter';
export type DiaryFieldName = DiaryTextFieldName | IntensityFieldName;
