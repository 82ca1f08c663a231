import type { Achievement, AchievementMetric } from '../types/content';
import type { AchievementEarned } from '../types/progress';

type AchievementMetrics = Record<AchievementMetric, number>;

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

export interface AchievementStatus extends Achievement {
  /** Null while the achievement is locked. */
  earnedAt: string | null;
  /** The current value of `rule.metric`. */
  metricValue: number;
  /** From 0 for a new user to 1 at the threshold. */
  progress: number;
}

export function listAchievementStatuses(
  achievements: Achievement[],
  earnedRows: AchievementEarned[],
  metrics: AchievementMetrics,
): AchievementStatus[] {
  const earnedAtById = new Map(earnedRows.map(row => [row.achievementId, row.earnedAt]));
  return achievements.map(achievement => {
    const { metric, threshold } = achievement.rule;
    const metricValue = metrics[metric];
    const initialValue = metric === 'level' ? 1 : 0;
    return {
      ...achievement,
      earnedAt: earnedAtById.get(achievement.id) ?? null,
      metricValue,
      progress: Math.min(1, (metricValue - initialValue) / (threshold - initialValue)),
    };
  });
}

/** Returns `count` achievements: the latest earned, oldest first, then the nearest locked ones. */
export function pickFeaturedAchievements(
  statuses: AchievementStatus[],
  count: number,
): AchievementStatus[] {
  const getEarnedTime = ({ earnedAt }: AchievementStatus) => (earnedAt ? Date.parse(earnedAt) : 0);
  const locked = statuses.filter(status => status.earnedAt === null);
  const isNextOfMetric = ({ rule }: AchievementStatus) =>
    !locked.some(
      other => other.rule.metric === rule.metric && other.rule.threshold < rule.threshold,
    );
  const nearest = locked
    .filter(isNextOfMetric)
    .sort((first, second) => second.progress - first.progress);
  const earnedLimit = nearest.length > 0 ? count - 1 : count;
  const latest = statuses
    .filter(status => status.earnedAt !== null)
    .sort((first, second) => getEarnedTime(first) - getEarnedTime(second))
    .slice(-earnedLimit);
  return [...latest, ...nearest].slice(0, count);
}
