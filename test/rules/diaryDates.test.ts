import { formatEntryTime } from '../../src/rules/diaryDates';

test.each([
  ['2026-10-13T22:30:00.000Z', 'Today, 00:30'],
  ['2026-10-13T21:30:00.000Z', 'Yesterday, 23:30'],
  ['2025-12-31T09:05:00.000Z', 'Wed 31 Dec 2025, 10:05'],
])('%s is shown in local time as "%s"', (timestamp, expected) => {
  expect(formatEntryTime(timestamp, '2026-10-14')).toBe(expected);
});
