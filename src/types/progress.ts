import { lightFormat } from 'date-fns/lightFormat';
import * as z from 'zod/mini';
import { countSchema, localDateSchema, timestampSchema } from './fields';

export const SESSION_XP = 5;

export const dailyQuestSchema = z.object({
  id: z.string(),
  date: localDateSchema,
  templateId: z.string(),
  slot: countSchema,
  status: z.enum(['pending', 'done', 'swapped']),
  completedAt: z.nullable(timestampSchema),
  note: z.nullable(z.string()),
  xpAwarded: countSchema,
});

/** `date` and `xpAwarded` are optional in storage and derived from the other fields if absent. */
export const techniqueSessionSchema = z.pipe(
  z.object({
    id: z.string(),
    techniqueId: z.string(),
    startedAt: timestampSchema,
    secondsListened: countSchema,
    completed: z.boolean(),
    date: z.optional(localDateSchema),
    xpAwarded: z.optional(countSchema),
  }),
  z.transform(session => ({
    ...session,
    date: session.date ?? lightFormat(session.startedAt, 'yyyy-MM-dd'),
    xpAwarded: session.xpAwarded ?? (session.completed ? SESSION_XP : 0),
  })),
);

export const articleStateSchema = z.object({
  articleId: z.string(),
  unlockedAt: z.nullable(timestampSchema),
  readAt: z.nullable(timestampSchema),
});

export const achievementEarnedSchema = z.object({
  achievementId: z.string(),
  earnedAt: timestampSchema,
});

export type DailyQuest = z.infer<typeof dailyQuestSchema>;
export type TechniqueSession = z.infer<typeof techniqueSessionSchema>;
export type ArticleState = z.infer<typeof articleStateSchema>;
export type AchievementEarned = z.infer<typeof achievementEarnedSchema>;
