import { createMonthCalendar } from '../../src/rules/calendar';
import { createQuestRecord } from '../support/records';

function createDoneQuests(...dates) {
  return dates.map(date => createQuestRecord({ date, status: 'done' }));
}

test('weeks run from Monday to Sunday and are padded at both ends of the month', () => {
  const { weeks } = createMonthCalendar([], '2026-11-01');

  expect(weeks[0].days).toEqual([null, null, null, null, null, null, 1]);
  expect(weeks.at(-1).days).toEqual([30, null, null, null, null, null, null]);
});

test('February of a leap year has 29 days', () => {
  const { weeks } = createMonthCalendar([], '2028-02-01');

  expect(weeks.flatMap(week => week.days).filter(Boolean)).toHaveLength(29);
});

test('only days of the month with a done quest are active', () => {
  const quests = [
    ...createDoneQuests('2026-09-30', '2026-10-31', '2026-10-01', '2026-11-01', '2025-10-09'),
    createQuestRecord({ date: '2026-10-05' }),
  ];

  expect(createMonthCalendar(quests, '2026-10-01').activeDays).toEqual([1, 31]);
});

test('consecutive active days of a week form one run', () => {
  const quests = createDoneQuests('2026-10-04', '2026-10-05', '2026-10-06', '2026-10-08');

  expect(createMonthCalendar(quests, '2026-10-01').weeks[1].activeRuns).toEqual([
    { firstColumn: 0, dayCount: 2 },
    { firstColumn: 3, dayCount: 1 },
  ]);
});
