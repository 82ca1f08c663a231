import type { AchievementStatus } from '../../rules/achievements';

/** Formats how many of `statuses` are earned: "9 of 38". */
export function formatEarnedCount(statuses: AchievementStatus[]): string {
  return `${statuses.filter(status => status.earnedAt !== null).length} of ${statuses.length}`;
}
