import * as z from 'zod/mini';
import { countSchema, timestampSchema } from './fields';

export const POMODORO_PHASES = ['work', 'shortBreak', 'longBreak'] as const;

const cycleFields = {
  phase: z.enum(POMODORO_PHASES),
  /** Work blocks finished since the last long break. */
  completedBlockCount: countSchema,
};

const startedBlockFields = {
  ...cycleFields,
  startedAt: timestampSchema,
  durationMs: countSchema,
};

export const pomodoroTimerSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('idle'), ...cycleFields }),
  z.object({ status: z.literal('running'), ...startedBlockFields, endsAtMs: countSchema }),
  z.object({ status: z.literal('paused'), ...startedBlockFields, remainingMs: countSchema }),
]);

export type PomodoroTimer = z.infer<typeof pomodoroTimerSchema>;
export type PomodoroPhase = PomodoroTimer['phase'];

export const INITIAL_POMODORO_TIMER: PomodoroTimer = {
  status: 'idle',
  phase: 'work',
  completedBlockCount: 0,
};
