import { createReducer } from '@reduxjs/toolkit';
import { getArticleId } from '../../rules/rows';
import type { ArticleState } from '../../types/progress';
import { articleRead, questCompleted } from '../events';
import { upsertStateRows } from '../stateRows';

export const articleStatesReducer = createReducer<ArticleState[]>([], builder => {
  builder
    .addCase(questCompleted, (rows, { payload }) =>
      upsertStateRows(rows, payload.rewards.unlockedArticles, getArticleId),
    )
    .addCase(articleRead, (rows, { payload }) =>
      upsertStateRows(rows, [payload.articleState], getArticleId),
    );
});
