import { ACHIEVEMENTS } from '../content/achievements';
import { findNewAchievements } from '../rules/achievements';
import { getLevelProgress } from '../rules/levels';
import type { ArticleState } from '../types/progress';
import type { Records } from '../types/records';
import { selectAchievementMetrics } from './achievements/selectors';
import type { Rewards } from './events';
import { selectProfile } from './profile/selectors';
import type { RootState } from './types';

/** Returns what the user gains when `changes` replace the corresponding records of `state`. */
export function computeRewards(
  state: RootState,
  changes: Partial<Records>,
  unlockedArticles: ArticleState[] = [],
): Rewards {
  const nextState = { ...state, ...changes };
  const previousXp = selectProfile(state).totalXp;
  const profile = selectProfile(nextState);
  const metrics = selectAchievementMetrics(nextState);
  return {
    xp: profile.totalXp - previousXp,
    reachedLevel: metrics.level > getLevelProgress(previousXp).level ? metrics.level : null,
    unlockedArticles,
    earnedAchievements: findNewAchievements(
      ACHIEVEMENTS,
      state.achievementsEarned,
      metrics,
      new Date(),
    ),
  };
}
