import { CATEGORIES } from '../types/category';
import type { LocalDate } from '../types/fields';
import { groupActivityByDate, sumDayXp, type ActivityDay, type ActivityRows } from './activity';
import { listDates, shiftDate } from './dates';
import type { TemplatesById } from './questSets';

/** In stacking order, from the bottom of a bar. */
export const XP_SERIES = [...CATEGORIES, 'neutral'] as const;

export type XpSeries = (typeof XP_SERIES)[number];

export interface XpTotals {
  totalXp: number;
  xpBySeries: Record<XpSeries, number>;
}

export interface XpBar extends XpTotals {
  date: LocalDate;
}

/** The neutral series holds sessions, and quests whose template is no longer in the catalogue. */
function sumXpBySeries(days: ActivityDay[], templates: TemplatesById): XpTotals {
  const xpBySeries = { physical: 0, mental: 0, emotional: 0, spiritual: 0, neutral: 0 };
  for (const { doneQuests, sessions } of days) {
    for (const quest of doneQuests) {
      xpBySeries[templates.get(quest.templateId)?.category ?? 'neutral'] += quest.xpAwarded;
    }
    for (const session of sessions) {
      xpBySeries.neutral += session.xpAwarded;
    }
  }
  return { xpBySeries, totalXp: days.reduce((sum, day) => sum + sumDayXp(day), 0) };
}

/** Returns one bar for each of the `dayCount` dates that end on `lastDate`, and their totals. */
export function createXpChart(
  rows: ActivityRows,
  templates: TemplatesById,
  lastDate: LocalDate,
  dayCount: number,
): XpTotals & { bars: XpBar[] } {
  const firstDate = shiftDate(lastDate, 1 - dayCount);
  const days = [...groupActivityByDate(rows, firstDate).values()].filter(
    day => day.date <= lastDate,
  );
  const bars = listDates(firstDate, dayCount).map(date => {
    const matchingDays = days.filter(day => day.date === date);
    return { date, ...sumXpBySeries(matchingDays, templates) };
  });
  return { bars, ...sumXpBySeries(days, templates) };
}
