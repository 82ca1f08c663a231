import { createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { AchievementEarned } from '../../types/progress';
import { articleRead, questCompleted, sessionRecorded } from '../events';

export const achievementsEarnedReducer = createReducer<AchievementEarned[]>([], builder => {
  builder.addMatcher(isAnyOf(questCompleted, sessionRecorded, articleRead), (rows, { payload }) => {
    rows.push(...payload.rewards.earnedAchievements);
  });
});
