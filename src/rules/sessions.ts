import type { LocalDate } from '../types/fields';
import { SESSION_XP, type TechniqueSession } from '../types/progress';
import { toLocalDate } from './dates';

const COMPLETION_PERCENT = 80;
const MAX_REWARDED_SESSIONS_PER_DAY = 3;

export interface SessionReport {
  id: string;
  techniqueId: string;
  startedAt: string;
  secondsListened: number;
  durationSeconds: number;
  /** When the session last ran. It is long before the report if the app was locked or closed. */
  lastActiveAtMs: number;
}

export function isSessionCompleted({ secondsListened, durationSeconds }: SessionReport): boolean {
  return secondsListened * 100 >= durationSeconds * COMPLETION_PERCENT;
}

/**
 * Returns the date on which the session last ran. While the clock is behind the quest set on
 * screen it returns `setDate`, so that a backward clock step cannot reset the XP cap.
 */
export function getSessionDate(
  report: SessionReport,
  setDate: LocalDate,
  today: LocalDate,
): LocalDate {
  const activeDate = toLocalDate(new Date(report.lastActiveAtMs));
  return setDate === today && activeDate < today ? activeDate : setDate;
}

export function createSession(
  report: SessionReport,
  date: LocalDate,
  sessions: TechniqueSession[],
): TechniqueSession {
  const { id, techniqueId, startedAt, secondsListened } = report;
  const completed = isSessionCompleted(report);
  const rewardedCount = sessions.filter(row => row.date === date && row.xpAwarded > 0).length;
  const xpAwarded = completed && rewardedCount < MAX_REWARDED_SESSIONS_PER_DAY ? SESSION_XP : 0;
  return { id, techniqueId, startedAt, secondsListened, completed, date, xpAwarded };
}
