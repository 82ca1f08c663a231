import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { LocalDate } from '../types/fields';

export function toLocalDate(time: Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Negative if `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => shiftDate(firstDate, offset));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  return listDates(toLocalDate(startOfISOWeek(parseLocalDate(date))), 7);
}

export function getMsUntilMidnight(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}

/** Returns the local time of day of `time` as `HH:mm`. */
export function toTimeOfDay(time: Date): string {
  return lightFormat(time, 'HH:mm');
}

/** Returns the local moment `timeOfDay` (`HH:mm`) on `date`. */
export function combineDateAndTime(date: LocalDate, timeOfDay: string): Date {
  return parseISO(`${date}T${timeOfDay}`);
}
