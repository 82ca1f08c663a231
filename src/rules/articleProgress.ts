import type { Article, Topic, UnlockRule } from '../types/content';
import type { LocalDate } from '../types/fields';
import type { ArticleState } from '../types/progress';
import { parseLocalDate, shiftDate } from './dates';
import type { DoneQuestCounts } from './questSets';
import { getUnlockProgress } from './unlocks';

/** An unread article is new on the date of its unlock and on this many following dates. */
const NEW_PERIOD_DAYS = 2;

export const ARTICLE_STATUSES = ['read', 'unread', 'locked'] as const;

export type ArticleStatus = (typeof ARTICLE_STATUSES)[number];

export interface ArticleEntry {
  article: Article;
  status: ArticleStatus;
  isNew: boolean;
  /** The number of done quests that count towards the unlock rule. */
  doneQuestCount: number;
}

/** `open` is the sum of `read` and `unread`. */
export type ArticleCounts = Record<ArticleStatus | 'open' | 'total', number>;

export interface TopicSummary {
  topic: Topic;
  counts: ArticleCounts;
  hasNewArticle: boolean;
  /** Null once every article of the topic is open. */
  nextUnlockRule: UnlockRule | null;
}

/** A state row keeps an article open after an undo. A met rule opens it without a row. */
function getStatus(row: ArticleState | undefined, isRuleMet: boolean): ArticleStatus {
  if (row?.readAt) {
    return 'read';
  }
  return row?.unlockedAt || isRuleMet ? 'unread' : 'locked';
}

export function listArticleEntries(
  articles: Article[],
  articleStates: ArticleState[],
  counts: DoneQuestCounts,
  today: LocalDate,
): ArticleEntry[] {
  const rowsById = new Map(articleStates.map(row => [row.articleId, row]));
  const newPeriodStartMs = parseLocalDate(shiftDate(today, -NEW_PERIOD_DAYS)).getTime();
  return articles.map(article => {
    const row = rowsById.get(article.id);
    const doneQuestCount = getUnlockProgress(article.unlockRule, counts);
    const status = getStatus(row, doneQuestCount >= article.unlockRule.count);
    const isRecent = row?.unlockedAt ? Date.parse(row.unlockedAt) >= newPeriodStartMs : false;
    return { article, status, isNew: isRecent && status === 'unread', doneQuestCount };
  });
}

export function countArticles(entries: ArticleEntry[]): ArticleCounts {
  const counts = { read: 0, unread: 0, locked: 0 };
  for (const { status } of entries) {
    counts[status] += 1;
  }
  return { ...counts, open: counts.read + counts.unread, total: entries.length };
}

/** `entries` must be ordered by unlock count within each topic. */
export function summarizeTopic(entries: ArticleEntry[], topic: Topic): TopicSummary {
  const topicEntries = entries.filter(({ article }) => article.topic === topic);
  const nextLockedEntry = topicEntries.find(({ status }) => status === 'locked');
  return {
    topic,
    counts: countArticles(topicEntries),
    hasNewArticle: topicEntries.some(({ isNew }) => isNew),
    nextUnlockRule: nextLockedEntry?.article.unlockRule ?? null,
  };
}

/** Searches forward from `current` and wraps around. An article of the same topic has priority. */
export function findNextUnread(
  entries: ArticleEntry[],
  current: Article,
): ArticleEntry | undefined {
  const currentIndex = entries.findIndex(({ article }) => article.id === current.id);
  const otherEntries = [...entries.slice(currentIndex + 1), ...entries.slice(0, currentIndex)];
  const unreadEntries = otherEntries.filter(({ status }) => status === 'unread');
  return unreadEntries.find(({ article }) => article.topic === current.topic) ?? unreadEntries[0];
}

export function createReadState(
  articleId: string,
  articleStates: ArticleState[],
  now: Date,
): ArticleState {
  const readAt = now.toISOString();
  const row = articleStates.find(candidate => candidate.articleId === articleId);
  return { articleId, unlockedAt: row?.unlockedAt ?? readAt, readAt };
}
