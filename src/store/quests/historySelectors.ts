import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { findFirstActiveDate } from '../../rules/activity';
import { addDoneQuests, listQuestsBetween, NO_DONE_QUESTS } from '../../rules/questSets';
import { countCommonRows } from '../../rules/rows';
import type { LocalDate } from '../../types/fields';
import type { DailyQuest } from '../../types/progress';
import type { RootState } from '../types';

// Actions change rows near the end of `dailyQuests`. Each selector here memoises its result for
// the older rows, so that an action recomputes it for the latest rows only.

/** The latest rows are between one and two blocks of this size, or all rows of a short history. */
const BLOCK_ROW_COUNT = 50;

function countOlderRows(quests: DailyQuest[]): number {
  return Math.max(0, Math.floor(quests.length / BLOCK_ROW_COUNT) - 1) * BLOCK_ROW_COUNT;
}

function haveSameOlderRows(first: DailyQuest[], second: DailyQuest[]): boolean {
  const rowCount = countOlderRows(first);
  return rowCount === countOlderRows(second) && countCommonRows(first, second) >= rowCount;
}

function selectAllQuests(state: RootState): DailyQuest[] {
  return state.dailyQuests;
}

/** Returns the previous array for as long as its rows are unchanged. */
const sliceOlderRows = lruMemoize(
  (quests: DailyQuest[]) => quests.slice(0, countOlderRows(quests)),
  haveSameOlderRows,
);

const selectOlderQuests = createSelector([selectAllQuests], sliceOlderRows);

const selectLatestQuests = createSelector([selectAllQuests], quests =>
  quests.slice(countOlderRows(quests)),
);

function selectFirstDate(_state: RootState, firstDate: LocalDate): LocalDate {
  return firstDate;
}

function selectLastDate(_state: RootState, _firstDate: LocalDate, lastDate: LocalDate): LocalDate {
  return lastDate;
}

const selectOlderQuestsBetween = createSelector(
  [selectOlderQuests, selectFirstDate, selectLastDate],
  listQuestsBetween,
);

/** The rows dated from `firstDate` to `lastDate` inclusive, in row order. */
export const selectQuestsBetween = createSelector(
  [selectOlderQuestsBetween, selectLatestQuests, selectFirstDate, selectLastDate],
  (olderMatches, latestQuests, firstDate, lastDate) => [
    ...olderMatches,
    ...listQuestsBetween(latestQuests, firstDate, lastDate),
  ],
);

const selectOlderDoneCounts = createSelector([selectOlderQuests], quests =>
  addDoneQuests(NO_DONE_QUESTS, quests, QUEST_TEMPLATES_BY_ID),
);

export const selectDoneQuestCounts = createSelector(
  [selectOlderDoneCounts, selectLatestQuests],
  (olderCounts, latestQuests) => addDoneQuests(olderCounts, latestQuests, QUEST_TEMPLATES_BY_ID),
);

const selectOlderFirstActiveDate = createSelector([selectOlderQuests], findFirstActiveDate);

/** After a clock change, the latest rows can hold the earliest date. */
export const selectFirstActiveDate = createSelector(
  [selectOlderFirstActiveDate, selectLatestQuests],
  (olderDate, latestQuests) => {
    const dates = [olderDate, findFirstActiveDate(latestQuests)].filter(date => date !== null);
    return dates.sort()[0] ?? null;
  },
);
