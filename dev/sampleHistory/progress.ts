import { ACHIEVEMENTS } from '../../src/content/achievements';
import { ARTICLES } from '../../src/content/articles';
import { QUEST_TEMPLATES, QUEST_TEMPLATES_BY_ID } from '../../src/content/quests';
import { TECHNIQUES } from '../../src/content/techniques';
import { computeAchievementMetrics, findNewAchievements } from '../../src/rules/achievements';
import { rebuildProfile } from '../../src/rules/profile';
import { countDoneQuests } from '../../src/rules/questSets';
import { createSeededRandom, pickRandomItem } from '../../src/rules/random';
import { findNewUnlocks } from '../../src/rules/unlocks';
import { CATEGORIES } from '../../src/types/category';
import { SESSION_XP, type DailyQuest, type TechniqueSession } from '../../src/types/progress';
import { createTimeline, getCyclicItem } from './timeline';

const NOTE_INTERVAL = 6;
const NOTES = [
  'Harder to start than to do.',
  'My shoulders were up by my ears and I hadn’t noticed.',
  'Did this on the bus. Want to come back to it.',
];

function createSampleQuests(dayCount: number): DailyQuest[] {
  const random = createSeededRandom('quests');
  const templatesBySlot = CATEGORIES.map(category =>
    QUEST_TEMPLATES.filter(template => template.category === category),
  );
  return createTimeline(dayCount * CATEGORIES.length, dayCount).map((entry, index) => {
    const template = pickRandomItem(getCyclicItem(templatesBySlot, index), random);
    return {
      id: entry.id,
      date: entry.date,
      templateId: template.id,
      slot: index % CATEGORIES.length,
      status: 'done',
      completedAt: entry.timestamp,
      note: index % NOTE_INTERVAL === 0 ? pickRandomItem(NOTES, random) : null,
      xpAwarded: template.xp,
    };
  });
}

function createSampleSessions(sessionCount: number, dayCount: number): TechniqueSession[] {
  const random = createSeededRandom('sessions');
  return createTimeline(sessionCount, dayCount).map(({ id, date, timestamp }) => {
    const technique = pickRandomItem(TECHNIQUES, random);
    return {
      id,
      date,
      techniqueId: technique.id,
      startedAt: timestamp,
      secondsListened: technique.minutes * 60,
      completed: true,
      xpAwarded: SESSION_XP,
    };
  });
}

export function createSampleProgress(dayCount: number, sessionCount: number) {
  const dailyQuests = createSampleQuests(dayCount);
  const techniqueSessions = createSampleSessions(sessionCount, dayCount);
  const endTime = new Date(dailyQuests.at(-1)!.completedAt!);
  const profile = rebuildProfile('sample', endTime, { dailyQuests, techniqueSessions });
  const doneCounts = countDoneQuests(dailyQuests, QUEST_TEMPLATES_BY_ID);
  const articleStates = findNewUnlocks(ARTICLES, [], doneCounts, endTime).map((row, index) => ({
    ...row,
    readAt: index % 4 === 3 ? null : row.unlockedAt,
  }));
  const rows = { dailyQuests, techniqueSessions, articleStates };
  const metrics = computeAchievementMetrics(profile, rows);
  const achievementsEarned = findNewAchievements(ACHIEVEMENTS, [], metrics, endTime);
  return { profile, ...rows, achievementsEarned };
}
