import { createSelector } from '@reduxjs/toolkit';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { findFirstActiveDate, listRecentActivity } from '../../rules/activity';
import { createMonthCalendar } from '../../rules/calendar';
import { createXpChart } from '../../rules/xpChart';
import type { LocalDate } from '../../types/fields';
import { selectQuestSetDate } from '../profile/selectors';
import { selectDailyQuests } from '../quests/selectors';
import type { RootState } from '../types';

function selectDayCount(_state: RootState, dayCount: number): number {
  return dayCount;
}

export const selectActivityRows = createSelector(
  [selectDailyQuests, (state: RootState) => state.techniqueSessions],
  (dailyQuests, techniqueSessions) => ({ dailyQuests, techniqueSessions }),
);

export const selectRecentActivity = createSelector(
  [selectActivityRows, selectDayCount],
  listRecentActivity,
);

export const selectFirstActiveDate = createSelector([selectDailyQuests], findFirstActiveDate);

/** Ends on the quest set's date, because new XP is recorded there after the clock steps back. */
export const selectXpChart = createSelector(
  [selectActivityRows, selectQuestSetDate, selectDayCount],
  (rows, setDate, dayCount) => createXpChart(rows, QUEST_TEMPLATES_BY_ID, setDate, dayCount),
);

export const selectMonthCalendar = createSelector(
  [selectDailyQuests, (_state: RootState, monthStart: LocalDate) => monthStart],
  createMonthCalendar,
);
