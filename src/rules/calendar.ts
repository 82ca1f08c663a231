import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import type { LocalDate } from '../types/fields';
import type { DailyQuest } from '../types/progress';
import { parseLocalDate, toLocalDate } from './dates';
import { isQuestDone, listQuestsBetween } from './questSets';

export const DAYS_PER_WEEK = 7;

/** Consecutive active days within one week. */
export interface ActiveRun {
  firstColumn: number;
  dayCount: number;
}

export interface CalendarWeek {
  /** Days of the month from Monday to Sunday. Null for a day of an adjacent month. */
  days: (number | null)[];
  activeRuns: ActiveRun[];
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function shiftMonth(monthStart: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(monthStart), monthCount));
}

export function getMonthEnd(monthStart: LocalDate): LocalDate {
  return toLocalDate(lastDayOfMonth(parseLocalDate(monthStart)));
}

export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** `days` must be in ascending order. */
export function groupConsecutiveDays(days: number[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of days) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastDay === day - 1) {
      lastRange.lastDay = day;
    } else {
      ranges.push({ firstDay: day, lastDay: day });
    }
  }
  return ranges;
}

function findActiveRuns(days: CalendarWeek['days'], activeDays: Set<number>): ActiveRun[] {
  const activeWeekDays = days.filter(day => day !== null).filter(day => activeDays.has(day));
  return groupConsecutiveDays(activeWeekDays).map(({ firstDay, lastDay }) => ({
    firstColumn: days.indexOf(firstDay),
    dayCount: lastDay - firstDay + 1,
  }));
}

/** A day is active if it has a done quest, which is also what counts for the streak. */
export function createMonthCalendar(quests: DailyQuest[], monthStart: LocalDate) {
  const activeDays = new Set(
    listQuestsBetween(quests, monthStart, getMonthEnd(monthStart))
      .filter(isQuestDone)
      .map(quest => getDayOfMonth(quest.date)),
  );
  const dayCount = getDaysInMonth(parseLocalDate(monthStart));
  const firstColumn = getISODay(parseLocalDate(monthStart)) - 1;
  const weekCount = Math.ceil((firstColumn + dayCount) / DAYS_PER_WEEK);

  const weeks = Array.from({ length: weekCount }, (_week, weekIndex): CalendarWeek => {
    const days = Array.from({ length: DAYS_PER_WEEK }, (_day, column) => {
      const day = weekIndex * DAYS_PER_WEEK + column - firstColumn + 1;
      return day >= 1 && day <= dayCount ? day : null;
    });
    return { days, activeRuns: findActiveRuns(days, activeDays) };
  });
  return { weeks, activeDays: [...activeDays].sort((first, second) => first - second) };
}
