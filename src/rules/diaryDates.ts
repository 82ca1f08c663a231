import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../types/fields';
import { shiftDate, toLocalDate, toTimeOfDay } from './dates';

function formatDay(time: Date, today: LocalDate): string {
  const date = toLocalDate(time);
  if (date === today) {
    return 'Today';
  }
  return date === shiftDate(today, -1) ? 'Yesterday' : format(time, 'EEE d MMM yyyy');
}

/** Formats `timestamp` in local time: "Today, 09:05" or "Mon 12 Oct 2026, 21:35". */
export function formatEntryTime(timestamp: string, today: LocalDate): string {
  const time = parseISO(timestamp);
  return `${formatDay(time, today)}, ${toTimeOfDay(time)}`;
}
