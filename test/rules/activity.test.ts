import fc from 'fast-check';
import { findFirstActiveDate, listRecentActivity } from '../../src/rules/activity';
import { formatDayLabel } from '../../src/rules/dayLabels';
import { activityRowsArbitrary } from '../support/activityArbitraries';
import { createQuestRecord, TODAY, YESTERDAY } from '../support/records';

test('recent activity is the latest days with all their rows, whatever the row order', () => {
  const property = fc.property(
    activityRowsArbitrary,
    fc.integer({ min: 1, max: 40 }),
    (rows, dayCount) => {
      const doneQuests = rows.dailyQuests.filter(quest => quest.status === 'done');
      const dates = new Set([...doneQuests, ...rows.techniqueSessions].map(row => row.date));
      const expectedDays = [...dates]
        .sort()
        .reverse()
        .slice(0, dayCount)
        .map(date => ({
          date,
          doneQuests: doneQuests.filter(row => row.date === date),
          sessions: rows.techniqueSessions.filter(row => row.date === date),
        }));

      expect(listRecentActivity(rows, dayCount)).toEqual(expectedDays);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('the first active date is the earliest date with a done quest', () => {
  const quests = [
    createQuestRecord({ date: '2026-10-01' }),
    createQuestRecord({ date: '2026-10-09', status: 'done' }),
    createQuestRecord({ date: '2026-10-03', status: 'done' }),
  ];

  expect(findFirstActiveDate(quests)).toBe('2026-10-03');
});

test.each([
  [TODAY, 'Today'],
  [YESTERDAY, 'Yesterday'],
  ['2026-10-12', 'Monday, 12 October'],
  ['2025-12-31', 'Wednesday, 31 December 2025'],
])('%s is labelled "%s"', (date, expectedLabel) => {
  expect(formatDayLabel(date, TODAY)).toBe(expectedLabel);
});
