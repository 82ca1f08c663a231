import { createSelector } from '@reduxjs/toolkit';
import { ARTICLES } from '../../content/articles';
import { filterEntries, sortByAvailability } from '../../rules/articleFilters';
import {
  countArticles,
  findNextUnread,
  listArticleEntries,
  summarizeTopic,
  type ArticleStatus,
} from '../../rules/articleProgress';
import type { Article, Topic } from '../../types/content';
import { selectToday } from '../profile/selectors';
import { selectDoneQuestCounts } from '../quests/historySelectors';
import type { RootState } from '../types';

function selectTopicArgument(_state: RootState, topic: Topic): Topic {
  return topic;
}

export const selectArticleEntries = createSelector(
  [(state: RootState) => state.articleStates, selectDoneQuestCounts, selectToday],
  (articleStates, counts, today) => listArticleEntries(ARTICLES, articleStates, counts, today),
);

export const selectArticleCounts = createSelector([selectArticleEntries], countArticles);

export const selectTopicSummary = createSelector(
  [selectArticleEntries, selectTopicArgument],
  summarizeTopic,
);

export const selectTopicEntries = createSelector(
  [selectArticleEntries, selectTopicArgument],
  (entries, topic) => sortByAvailability(filterEntries(entries, { topic, isUnreadOnly: false })),
);

export const selectNextUnread = createSelector(
  [selectArticleEntries, (_state: RootState, current: Article) => current],
  findNextUnread,
);

export function selectArticleStatus(
  state: RootState,
  articleId: string,
): ArticleStatus | undefined {
  return selectArticleEntries(state).find(({ article }) => article.id === articleId)?.status;
}
