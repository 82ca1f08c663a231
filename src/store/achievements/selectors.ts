import { createSelector } from '@reduxjs/toolkit';
import { ACHIEVEMENTS } from '../../content/achievements';
import { computeAchievementMetrics, listAchievementStatuses } from '../../rules/achievements';
import { selectActivityRows } from '../activity/selectors';
import { selectProfile } from '../profile/selectors';
import type { RootState } from '../types';

const selectAchievementMetrics = createSelector(
  [
    (state: RootState) => selectProfile(state).totalXp,
    (state: RootState) => selectProfile(state).bestStreak,
    selectActivityRows,
    (state: RootState) => state.articleStates,
  ],
  (totalXp, bestStreak, rows, articleStates) =>
    computeAchievementMetrics({ totalXp, bestStreak }, { ...rows, articleStates }),
);

export const selectAchievementStatuses = createSelector(
  [(state: RootState) => state.achievementsEarned, selectAchievementMetrics],
  (earnedRows, metrics) => listAchievementStatuses(ACHIEVEMENTS, earnedRows, metrics),
);
