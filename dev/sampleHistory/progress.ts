import { ARTICLES } from '../../src/content/articles';
import { QUEST_TEMPLATES } from '../../src/content/quests';
import { TECHNIQUES } from '../../src/content/techniques';
import { rebuildProfile } from '../../src/rules/profile';
import { createSeededRandom, pickRandomItem } from '../../src/rules/random';
import { CATEGORIES } from '../../src/types/category';
import {
  SESSION_XP,
  type ArticleState,
  type DailyQuest,
  type TechniqueSession,
} from '../../src/types/progress';
import { createSampleAchievements } from './achievements';
import { createTimeline, getCyclicItem } from './timeline';

const NOTE_INTERVAL = 6;
const NOTES = [
  'Harder to start than to do.',
  'My shoulders were up by my ears and I hadn’t noticed.',
  'Did this on the bus. Want to come back to it.',
];

function createSampleQuests(dayCount: number, seed: string): DailyQuest[] {
  const random = createSeededRandom(`quests${seed}`);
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

function createSampleSessions(
  sessionCount: number,
  dayCount: number,
  seed: string,
): TechniqueSession[] {
  const random = createSeededRandom(`sessions${seed}`);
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

/** Each article opens with the quest that meets its rule, and three in four are read at once. */
function createSampleArticleStates(quests: DailyQuest[]): ArticleState[] {
  return ARTICLES.flatMap(({ id, unlockRule: { type, count, category } }, index) => {
    const questIndex = category
      ? (count - 1) * CATEGORIES.length + CATEGORIES.indexOf(category)
      : count - 1;
    const unlockedAt = type === 'start' ? null : quests[questIndex]?.completedAt;
    return unlockedAt
      ? [{ articleId: id, unlockedAt, readAt: index % 4 === 3 ? null : unlockedAt }]
      : [];
  });
}

export function createSampleProgress(dayCount: number, sessionCount: number, seed: string) {
  const dailyQuests = createSampleQuests(dayCount, seed);
  const techniqueSessions = createSampleSessions(sessionCount, dayCount, seed);
  const endTime = new Date(dailyQuests.at(-1)!.completedAt!);
  const profile = rebuildProfile('sample', endTime, { dailyQuests, techniqueSessions });
  const articleStates = createSampleArticleStates(dailyQuests);
  const rows = { dailyQuests, techniqueSessions, articleStates };
  return { profile, ...rows, achievementsEarned: createSampleAchievements(rows) };
}
