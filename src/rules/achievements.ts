import type { Achievement, AchievementMetric } from '../types/content';
import type { Profile } from '../types/profile';
import type { AchievementEarned } from '../types/progress';
import type { Records } from '../types/records';
import { getLevelProgress } from './levels';

export type AchievementMetrics = Record<AchievementMetric, number>;

export function computeAchievementMetrics(
  profile: Profile,
  rows: Pick<Records, 'dailyQuests' | 'techniqueSessions' | 'articleStates'>,
): AchievementMetrics {
  return {
    quests: rows.dailyQuests.filter(quest => quest.status === 'done').length,
    streak: profile.bestStreak,
    level: getLevelProgress(profile.totalXp).level,
    sessions: rows.techniqueSessions.filter(session => session.completed).length,
    articlesRead: rows.articleStates.filter(row => row.readAt !== null).length,
  };
}

/** Returns a new row for each achievement whose threshold `metrics` meets for the first time. */
export function findNewAchievements(
  achievements: Achievement[],
  earnedRows: AchievementEarned[],
  metrics: AchievementMetrics,
  now: Date,
): AchievementEarned[] {
  const earnedIds = new Set(earnedRows.map(row => row.achievementId));
  return achievements
    .filter(({ id, rule }) => !earnedIds.has(id) && metrics[rule.metric] >= rule.threshold)
    .map(({ id }) => ({ achievementId: id, earnedAt: now.toISOString() }));
}
