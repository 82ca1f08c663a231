import { combineDateAndTime, shiftDate, toLocalDate } from './dates';

export const DEFAULT_REMINDER_TIME = '20:00';

/** Returns the next `timeOfDay` (`HH:mm`) after `now`, skipping today if no quest is pending. */
export function getNextReminderTime(timeOfDay: string, hasPendingQuests: boolean, now: Date): Date {
  const today = toLocalDate(now);
  const timeToday = combineDateAndTime(today, timeOfDay);
  return hasPendingQuests && timeToday > now
    ? timeToday
    : combineDateAndTime(shiftDate(today, 1), timeOfDay);
}
