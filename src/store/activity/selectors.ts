import { createSelector } from '@reduxjs/toolkit';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { listRecentActivity } from '../../rules/activity';
import { createMonthCalendar, getMonthEnd } from '../../rules/calendar';
import { shiftDate } from '../../rules/dates';
import { createXpChart } from '../../rules/xpChart';
import type { LocalDate } from '../../types/fields';
import { selectQuestSetDate } from '../profile/selectors';
import { selectQuestsBetween } from '../quests/historySelectors';
import type { RootState } from '../types';

function selectDayCount(_state: RootState, dayCount: number): number {
  return dayCount;
}

function selectSessions(state: RootState) {
  return state.techniqueSessions;
}

export const selectRecentActivity = createSelector(
  [(state: RootState) => state.dailyQuests, selectSessions, selectDayCount],
  (dailyQuests, techniqueSessions, dayCount) =>
    listRecentActivity({ dailyQuests, techniqueSessions }, dayCount),
);

const selectChartStart = createSelector([selectQuestSetDate, selectDayCount], (setDate, dayCount) =>
  shiftDate(setDate, 1 - dayCount),
);

function selectChartQuests(state: RootState, dayCount: number) {
  return selectQuestsBetween(state, selectChartStart(state, dayCount), selectQuestSetDate(state));
}

/** Ends on the quest set's date, because new XP is recorded there after the clock steps back. */
export const selectXpChart = createSelector(
  [selectChartQuests, selectSessions, selectQuestSetDate, selectDayCount],
  (dailyQuests, techniqueSessions, setDate, dayCount) =>
    createXpChart({ dailyQuests, techniqueSessions }, QUEST_TEMPLATES_BY_ID, setDate, dayCount),
);

function selectMonthStart(_state: RootState, monthStart: LocalDate): LocalDate {
  return monthStart;
}

const selectMonthEnd = createSelector([selectMonthStart], getMonthEnd);

function selectMonthQuests(state: RootState, monthStart: LocalDate) {
  return selectQuestsBetween(state, monthStart, selectMonthEnd(state, monthStart));
}

export const selectMonthCalendar = createSelector(
  [selectMonthQuests, selectMonthStart],
  createMonthCalendar,
);
