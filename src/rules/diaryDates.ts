import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../types/fields';
import { toLocalDate, toTimeOfDay } from './dates';
import { getRelativeDayLabel } from './dayLabels';

/** Formats `timestamp` in local time: "Today, 09:05" or "Mon 12 Oct 2026, 21:35". */
export function formatEntryTime(timestamp: string, today: LocalDate): string {
  const time = parseISO(timestamp);
  const dayLabel = getRelativeDayLabel(toLocalDate(time), today) ?? format(time, 'EEE d MMM yyyy');
  return `${dayLabel}, ${toTimeOfDay(time)}`;
}
