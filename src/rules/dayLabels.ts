import { format } from 'date-fns/format';
import type { LocalDate } from '../types/fields';
import { parseLocalDate, shiftDate } from './dates';

/** Formats `date` as "8 December", adding the year if it differs from that of `today`. */
export function formatDayAndMonth(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseLocalDate(date), isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
}

/** Returns "Today" or "Yesterday", or null for any other `date`. */
export function getRelativeDayLabel(date: LocalDate, today: LocalDate): string | null {
  if (date === today) {
    return 'Today';
  }
  return date === shiftDate(today, -1) ? 'Yesterday' : null;
}

/** Formats `date` as "Today", "Yesterday" or "Tuesday, 8 December". */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  return (
    getRelativeDayLabel(date, today) ??
    `${format(parseLocalDate(date), 'EEEE')}, ${formatDayAndMonth(date, today)}`
  );
}
