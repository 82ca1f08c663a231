import { ACHIEVEMENTS } from '../../src/content/achievements';
import { getLevelProgress } from '../../src/rules/levels';
import type { AchievementMetric } from '../../src/types/content';
import type { AchievementEarned } from '../../src/types/progress';
import type { Records } from '../../src/types/records';

type SampleRows = Pick<Records, 'dailyQuests' | 'techniqueSessions' | 'articleStates'>;

/** The timestamp at index n is when level n + 1 was reached. */
function listLevelTimestamps({ dailyQuests, techniqueSessions }: SampleRows): string[] {
  const awards = [
    ...dailyQuests.map(quest => ({ timestamp: quest.completedAt!, xp: quest.xpAwarded })),
    ...techniqueSessions.map(session => ({ timestamp: session.startedAt, xp: session.xpAwarded })),
  ].sort((first, second) => (first.timestamp < second.timestamp ? -1 : 1));
  const timestamps: string[] = [];
  let totalXp = 0;
  for (const { timestamp, xp } of awards) {
    totalXp += xp;
    if (getLevelProgress(totalXp).level > timestamps.length) {
      timestamps.push(timestamp);
    }
  }
  return timestamps;
}

/** Dates each achievement by the row that met its threshold. A sample has no missed day. */
export function createSampleAchievements(rows: SampleRows): AchievementEarned[] {
  const timestampsByMetric: Record<AchievementMetric, (string | null)[]> = {
    quests: rows.dailyQuests.map(quest => quest.completedAt),
    streak: rows.dailyQuests.filter(quest => quest.slot === 0).map(quest => quest.completedAt),
    level: listLevelTimestamps(rows),
    sessions: rows.techniqueSessions.map(session => session.startedAt),
    articlesRead: rows.articleStates.flatMap(row => row.readAt ?? []).sort(),
  };
  return ACHIEVEMENTS.flatMap(({ id, rule }) => {
    const earnedAt = timestampsByMetric[rule.metric][rule.threshold - 1];
    return earnedAt ? [{ achievementId: id, earnedAt }] : [];
  });
}
