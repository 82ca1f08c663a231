import type { LocalDate } from '../types/fields';
import { SESSION_XP, type TechniqueSession } from '../types/progress';

const COMPLETION_PERCENT = 80;
const MAX_REWARDED_SESSIONS_PER_DAY = 3;

export interface SessionReport {
  id: string;
  techniqueId: string;
  startedAt: string;
  secondsListened: number;
  durationSeconds: number;
}

/** `setDate` is the date of the quest set on screen, so a clock change cannot reset the XP cap. */
export function createSession(
  { durationSeconds, ...fields }: SessionReport,
  setDate: LocalDate,
  sessions: TechniqueSession[],
): TechniqueSession {
  const completed = fields.secondsListened * 100 >= durationSeconds * COMPLETION_PERCENT;
  const rewardedCount = sessions.filter(row => row.date === setDate && row.xpAwarded > 0).length;
  const isRewarded = completed && rewardedCount < MAX_REWARDED_SESSIONS_PER_DAY;
  return { ...fields, completed, date: setDate, xpAwarded: isRewarded ? SESSION_XP : 0 };
}
