import {
  countDaysBetween,
  getMsUntilMidnight,
  listWeekDates,
  shiftDate,
} from '../../src/rules/dates';

const HOUR_MS = 3_600_000;

afterEach(() => setTimeZone('Europe/Berlin'));

describe.each(['Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2026-09-05', '2026-09-06'],
    ['2026-10-25', '2026-10-26'],
    ['2026-12-31', '2027-01-01'],
    ['2028-02-28', '2028-02-29'],
  ])('%s is one day before %s', (date, nextDate) => {
    expect(shiftDate(date, 1)).toBe(nextDate);
    expect(shiftDate(nextDate, -1)).toBe(date);
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });

  test('a Sunday ends the week that began on Monday', () => {
    const dates = listWeekDates('2026-10-25');
    expect([dates[0], dates.at(-1)]).toEqual(['2026-10-19', '2026-10-25']);
  });
});

test.each([
  ['2026-10-24', 24],
  ['2026-10-25', 25],
  ['2027-03-28', 23],
])('midnight in Berlin follows the start of %s by %i hours', (date, expectedHours) => {
  expect(getMsUntilMidnight(new Date(`${date}T00:00`))).toBe(expectedHours * HOUR_MS);
});
