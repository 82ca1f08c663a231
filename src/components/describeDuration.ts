import { formatCount } from '../rules/formatting';

/** Formats `totalSeconds` for a screen reader, which may read "4:00" as a time of day. */
export function describeDuration(totalSeconds: number): string {
  const minutesText = formatCount(Math.floor(totalSeconds / 60), 'minute');
  return `${minutesText} ${formatCount(totalSeconds % 60, 'second')}`;
}
