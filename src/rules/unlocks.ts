import type { Article, UnlockRule } from '../types/content';
import type { ArticleState } from '../types/progress';
import { formatCount } from './formatting';
import type { DoneQuestCounts } from './questSets';

/** Returns the number of done quests that count towards `rule`. */
export function getUnlockProgress(rule: UnlockRule, counts: DoneQuestCounts): number {
  return rule.type === 'category' ? counts.byCategory[rule.category] : counts.total;
}

/** Formats what `rule` requires: "10 quests", "3 physical quests". */
export function formatRequirement({ category, count }: UnlockRule): string {
  return formatCount(count, category ? `${category} quest` : 'quest');
}

/** Returns a new state row for each article whose rule `counts` meets for the first time. */
export function findNewUnlocks(
  articles: Article[],
  articleStates: ArticleState[],
  counts: DoneQuestCounts,
  now: Date,
): ArticleState[] {
  const unlockedIds = new Set(
    articleStates.filter(row => row.unlockedAt !== null).map(row => row.articleId),
  );
  return articles
    .filter(({ id, unlockRule }) => unlockRule.type !== 'start' && !unlockedIds.has(id))
    .filter(({ unlockRule }) => getUnlockProgress(unlockRule, counts) >= unlockRule.count)
    .map(({ id }) => ({ articleId: id, unlockedAt: now.toISOString(), readAt: null }));
}
