import { createDoneQuestRecords, createQuestRecord, NOW } from './records';

/** The article that opens at ten quests. */
export const TENTH_QUEST_ARTICLE = {
  id: 'low-mood-or-depression',
  title: 'Low mood or depression: what is the difference?',
};

/** The state row of an unread article that was unlocked at NOW. */
export function createArticleRecord(articleId, overrides = {}) {
  return { articleId, unlockedAt: NOW.toISOString(), readAt: null, ...overrides };
}

export function createReadRecords(articleIds) {
  return articleIds.map(articleId => createArticleRecord(articleId, { readAt: NOW.toISOString() }));
}

/** Nine done physical quests and a pending one. The articles that the nine opened are read. */
export function createNineQuestRecords() {
  return {
    dailyQuests: [...createDoneQuestRecords(9), createQuestRecord()],
    articleStates: createReadRecords([
      'anxiety-in-the-body',
      'how-long-habits-take',
      'how-much-sleep',
      'what-stress-is-for',
      'finding-your-values',
      'where-time-goes',
    ]),
  };
}
