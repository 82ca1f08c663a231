import type { Topic } from '../types/content';
import type { ArticleEntry } from './articleProgress';

export interface ArticleFilters {
  /** Null selects every topic. */
  topic: Topic | null;
  isUnreadOnly: boolean;
}

export function filterEntries(entries: ArticleEntry[], filters: ArticleFilters): ArticleEntry[] {
  return entries
    .filter(({ article }) => filters.topic === null || article.topic === filters.topic)
    .filter(({ status }) => !filters.isUnreadOnly || status === 'unread');
}

function countRemainingQuests({ article, status, doneQuestCount }: ArticleEntry): number {
  return status === 'locked' ? article.unlockRule.count - doneQuestCount : 0;
}

/** Orders new articles first, then the other open ones, then locked ones by remaining quests. */
export function sortByAvailability(entries: ArticleEntry[]): ArticleEntry[] {
  return [...entries].sort(
    (first, second) =>
      Number(second.isNew) - Number(first.isNew) ||
      countRemainingQuests(first) - countRemainingQuests(second),
  );
}

/** Returns the entries of `articleIds`, in that order. */
export function pickEntries(entries: ArticleEntry[], articleIds: string[]): ArticleEntry[] {
  const entriesById = new Map(entries.map(entry => [entry.article.id, entry]));
  return articleIds.flatMap(articleId => entriesById.get(articleId) ?? []);
}
