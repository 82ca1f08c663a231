import * as z from 'zod/mini';
import { CATEGORIES } from './category';
import { countSchema, createRangeSchema, localDateSchema, timestampSchema } from './fields';

export const FOCUS_OPTIONS = ['balanced', ...CATEGORIES] as const;
export const MIN_POMODORO_MINUTES = 5;
export const MAX_POMODORO_MINUTES = 60;

const pomodoroMinutesSchema = createRangeSchema(MIN_POMODORO_MINUTES, MAX_POMODORO_MINUTES);

/** A missing or invalid setting takes its default without affecting the other fields. */
const settingsSchema = z.object({
  dailyQuestCount: z.catch(z.literal([3, 4]), 4),
  focus: z.catch(z.enum(FOCUS_OPTIONS), 'balanced'),
  reminderEnabled: z.catch(z.boolean(), false),
  reminderTime: z.catch(z.nullable(z.iso.time({ precision: z.TimePrecision.Minute })), null),
  pomodoroWorkMin: z.catch(pomodoroMinutesSchema, 25),
  pomodoroShortMin: z.catch(pomodoroMinutesSchema, 5),
  pomodoroLongMin: z.catch(pomodoroMinutesSchema, 15),
  volume: z.catch(z.number().check(z.minimum(0), z.maximum(1)), 1),
  vibrationEnabled: z.catch(z.boolean(), true),
  appearance: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
});

const streakSchema = z.object({
  currentStreak: countSchema,
  bestStreak: countSchema,
  lastActiveDate: z.nullable(localDateSchema),
});

export const profileSchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  totalXp: countSchema,
  ...streakSchema.shape,
  ...settingsSchema.shape,
  swapUsedOn: z.catch(z.nullable(localDateSchema), null),
  /** Date of the quest set on screen. It is ahead of the device after the clock steps back. */
  questSetDate: z.catch(z.nullable(localDateSchema), null),
  /** Device date at the last day check. It tells a forward clock step from a backward one. */
  lastSeenDate: z.catch(z.nullable(localDateSchema), null),
  /** Streak before the first completion of the set dated `date`, which undo restores. */
  streakSnapshot: z.catch(
    z.nullable(z.object({ date: localDateSchema, streak: streakSchema })),
    null,
  ),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Focus = Settings['focus'];
export type Streak = z.infer<typeof streakSchema>;
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
