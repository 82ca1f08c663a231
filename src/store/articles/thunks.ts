import { createReadState } from '../../rules/articleProgress';
import { getArticleId, upsertRows } from '../../rules/rows';
import { articleRead } from '../events';
import { computeRewards } from '../rewards';
import type { AppThunk } from '../types';
import { selectArticleStatus } from './selectors';

/** Does nothing if the article is locked or already read. */
export function markArticleRead(articleId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectArticleStatus(state, articleId) !== 'unread') {
      return;
    }
    const articleState = createReadState(articleId, state.articleStates, new Date());
    const articleStates = upsertRows(state.articleStates, [articleState], getArticleId);
    dispatch(articleRead({ articleState, rewards: computeRewards(state, { articleStates }) }));
  };
}
