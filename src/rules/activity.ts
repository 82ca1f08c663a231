import type { LocalDate } from '../types/fields';
import type { DailyQuest, TechniqueSession } from '../types/progress';
import type { Records } from '../types/records';
import { isQuestDone } from './questSets';
import { compareDescending } from './rows';

export type ActivityRows = Pick<Records, 'dailyQuests' | 'techniqueSessions'>;

export interface ActivityDay {
  date: LocalDate;
  doneQuests: DailyQuest[];
  sessions: TechniqueSession[];
}

/** Sorts before every valid date. */
const NO_LOWER_BOUND = '';

/** Groups the done quests and the sessions dated `firstDate` or later. Idle dates have no entry. */
export function groupActivityByDate(rows: ActivityRows, firstDate: LocalDate) {
  const daysByDate = new Map<LocalDate, ActivityDay>();
  function getOrCreateDay(date: LocalDate): ActivityDay {
    const day = daysByDate.get(date) ?? { date, doneQuests: [], sessions: [] };
    daysByDate.set(date, day);
    return day;
  }
  for (const quest of rows.dailyQuests) {
    if (quest.date >= firstDate && isQuestDone(quest)) {
      getOrCreateDay(quest.date).doneQuests.push(quest);
    }
  }
  for (const session of rows.techniqueSessions) {
    if (session.date >= firstDate) {
      getOrCreateDay(session.date).sessions.push(session);
    }
  }
  return daysByDate;
}

/**
 * Returns a date on or after which counted rows have at least `dayCount` distinct dates. Rows are
 * in date order except after a clock change, so a scan from the end gives a tight bound.
 */
function findLowerBound<Row extends { date: LocalDate }>(
  rows: Row[],
  dayCount: number,
  isCounted: (row: Row) => boolean = () => true,
): LocalDate {
  const dates = new Set<LocalDate>();
  for (let index = rows.length - 1; index >= 0 && dates.size < dayCount; index--) {
    const row = rows[index];
    if (row && isCounted(row)) {
      dates.add(row.date);
    }
  }
  const [earliestDate = NO_LOWER_BOUND] = [...dates].sort();
  return dates.size < dayCount ? NO_LOWER_BOUND : earliestDate;
}

/** Returns the latest `dayCount` days with activity, newest first. Older rows are not grouped. */
export function listRecentActivity(rows: ActivityRows, dayCount: number): ActivityDay[] {
  const questBound = findLowerBound(rows.dailyQuests, dayCount, isQuestDone);
  const sessionBound = findLowerBound(rows.techniqueSessions, dayCount);
  const firstDate = questBound > sessionBound ? questBound : sessionBound;
  return [...groupActivityByDate(rows, firstDate).values()]
    .sort((first, second) => compareDescending(first.date, second.date))
    .slice(0, dayCount);
}

export function sumAwardedXp({ dailyQuests, techniqueSessions }: ActivityRows): number {
  const rows = [...dailyQuests.filter(isQuestDone), ...techniqueSessions];
  return rows.reduce((sum, row) => sum + row.xpAwarded, 0);
}

export function sumDayXp({ doneQuests, sessions }: ActivityDay): number {
  return sumAwardedXp({ dailyQuests: doneQuests, techniqueSessions: sessions });
}

/** Returns the earliest date with a done quest, or null if no quest is done. */
export function findFirstActiveDate(quests: DailyQuest[]): LocalDate | null {
  let firstDate: LocalDate | null = null;
  for (const quest of quests) {
    if ((firstDate === null || quest.date < firstDate) && isQuestDone(quest)) {
      firstDate = quest.date;
    }
  }
  return firstDate;
}
