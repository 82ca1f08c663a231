import type { LocalDate } from '../types/fields';
import { combineDateAndTime, shiftDate, toLocalDate } from './dates';
import { getNextSetDate } from './dayTransition';

export const DEFAULT_REMINDER_TIME = '20:00';

/** Returns the next `timeOfDay` (`HH:mm`) after `now` at which a quest will be pending. */
export function getNextReminderTime(
  timeOfDay: string,
  questSet: { date: LocalDate; hasPendingQuests: boolean },
  now: Date,
): Date {
  const today = toLocalDate(now);
  const nextDate = combineDateAndTime(today, timeOfDay) > now ? today : shiftDate(today, 1);
  const pendingDate = questSet.hasPendingQuests ? today : getNextSetDate(questSet.date, today);
  return combineDateAndTime(pendingDate > nextDate ? pendingDate : nextDate, timeOfDay);
}
