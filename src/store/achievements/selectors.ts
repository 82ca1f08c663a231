import { createSelector } from '@reduxjs/toolkit';
import { ACHIEVEMENTS } from '../../content/achievements';
import { listAchievementStatuses } from '../../rules/achievements';
import { selectLevelProgress, selectProfile } from '../profile/selectors';
import { selectDoneQuestCounts } from '../quests/historySelectors';
import type { RootState } from '../types';

const selectCompletedSessionCount = createSelector(
  [(state: RootState) => state.techniqueSessions],
  sessions => sessions.filter(session => session.completed).length,
);

const selectReadArticleCount = createSelector(
  [(state: RootState) => state.articleStates],
  articleStates => articleStates.filter(row => row.readAt !== null).length,
);

export const selectAchievementMetrics = createSelector(
  [
    (state: RootState) => selectDoneQuestCounts(state).total,
    (state: RootState) => selectProfile(state).bestStreak,
    (state: RootState) => selectLevelProgress(state).level,
    selectCompletedSessionCount,
    selectReadArticleCount,
  ],
  (quests, streak, level, sessions, articlesRead) => ({
    quests,
    streak,
    level,
    sessions,
    articlesRead,
  }),
);

export const selectAchievementStatuses = createSelector(
  [(state: RootState) => state.achievementsEarned, selectAchievementMetrics],
  (earnedRows, metrics) => listAchievementStatuses(ACHIEVEMENTS, earnedRows, metrics),
);
