import { createReducer } from '@reduxjs/toolkit';
import { getArticleId } from '../../rules/rows';
import type { ArticleState } from '../../types/progress';
import { articleRead, questCompleted } from '../events';
import { upsertDraftRows } from '../upsertDraftRows';

export const articleStatesReducer = createReducer<ArticleState[]>([], builder => {
  builder
    .addCase(questCompleted, (rows, { payload }) =>
      upsertDraftRows(rows, payload.rewards.unlockedArticles, getArticleId),
    )
    .addCase(articleRead, (rows, { payload }) =>
      upsertDraftRows(rows, [payload.articleState], getArticleId),
    );
});
