import fc from 'fast-check';
import { QUEST_TEMPLATES } from '../../src/content/quests';

/** The date `dayOffset` days after 1 October 2026. Offset 24 is the end of daylight saving time. */
export function getDateAtOffset(dayOffset) {
  return new Date(Date.UTC(2026, 9, 1 + dayOffset)).toISOString().slice(0, 10);
}

export const dayOffsetArbitrary = fc.integer({ min: 0, max: 45 });

const dateArbitrary = dayOffsetArbitrary.map(getDateAtOffset);

export const questArbitrary = fc.record({
  date: dateArbitrary,
  templateId: fc.constantFrom('removed-template', ...QUEST_TEMPLATES.map(({ id }) => id)),
  status: fc.constantFrom('done', 'pending', 'swapped'),
  xpAwarded: fc.integer({ min: 12, max: 30 }),
});

const sessionArbitrary = fc.record({ date: dateArbitrary, xpAwarded: fc.constantFrom(0, 5) });

/** Quests and sessions in no date order, as after clock changes. */
export const activityRowsArbitrary = fc.record({
  dailyQuests: fc.array(questArbitrary, { size: 'medium' }),
  techniqueSessions: fc.array(sessionArbitrary, { size: 'medium' }),
});
