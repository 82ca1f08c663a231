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

function selectChartQuests(state: RootState, dayCount: number) {
  const setDate = selectQuestSetDate(state);
  return selectQuestsBetween(state, shiftDate(setDate, 1 - dayCount), setDate);
}

/** Ends on the quest set's date, because new XP is recorded there after the clock steps back. */
export const selectXpChart = createSelector(
  [selectChartQuests, selectSessions, selectQuestSetDate, selectDayCount],
  (dailyQuests, techniqueSessions, setDate, dayCount) =>
    createXpChart({ dailyQuests, techniqueSessions }, QUEST_TEMPLATES_BY_ID, setDate, dayCount),
);

function selectMonthQuests(state: RootState, monthStart: LocalDate) {
  return selectQuestsBetween(state, monthStart, getMonthEnd(monthStart));
}

export const selectMonthCalendar = createSelector(
  [selectMonthQuests, (_state: RootState, monthStart: LocalDate) => monthStart],
  createMonthCalendar,
);
