import { ACHIEVEMENTS } from '../../content/achievements';
import { getArticle } from '../../content/articles';
import { articleRead, questCompleted, sessionFinished, type Rewards } from '../events';
import type { AppThunk, StartListening } from '../types';
import { celebrationStarted, toastShown, type Toast } from './slice';
import { triggerHaptic } from './thunks';

const MAX_LISTED_REWARDS = 2;

function listRewardLines(label: string, titles: string[]): string[] {
  const lines = titles.slice(0, MAX_LISTED_REWARDS).map(title => `${label}: ${title}`);
  const unlistedCount = titles.length - lines.length;
  return unlistedCount > 0 ? [...lines, `and ${unlistedCount} more`] : lines;
}

function createRewardToast(title: string, rewards: Rewards): Toast {
  const articles = rewards.unlockedArticles
    .map(({ articleId }) => getArticle(articleId))
    .sort((first, second) => second.unlockRule.count - first.unlockRule.count);
  const achievements = ACHIEVEMENTS.filter(({ id }) =>
    rewards.earnedAchievements.some(row => row.achievementId === id),
  );
  const articleTitles = articles.map(article => article.title);
  const achievementTitles = achievements.map(achievement => achievement.title);
  const [firstArticle] = articles;
  return {
    tone: 'success',
    message: rewards.xp > 0 ? `+${rewards.xp} XP · ${title}` : title,
    details: [
      ...listRewardLines('New article', articleTitles),
      ...listRewardLines('Achievement', achievementTitles),
    ],
    action: firstArticle && { type: 'openArticle', label: 'Read', articleId: firstArticle.id },
  };
}

function announceRewards(title: string, rewards: Rewards): AppThunk {
  return dispatch => {
    dispatch(toastShown(createRewardToast(title, rewards)));
    dispatch(triggerHaptic('success'));
    if (rewards.reachedLevel !== null) {
      dispatch(celebrationStarted(rewards.reachedLevel));
    }
  };
}

export function registerFeedbackListeners(startListening: StartListening): void {
  startListening({
    actionCreator: questCompleted,
    effect: ({ payload }, { dispatch }) => dispatch(announceRewards('Quest done', payload.rewards)),
  });

  startListening({
    actionCreator: sessionFinished,
    effect: ({ payload }, { dispatch }) =>
      dispatch(announceRewards('Session complete', payload.rewards)),
  });

  startListening({
    actionCreator: articleRead,
    effect: ({ payload }, { dispatch }) => {
      if (payload.rewards.earnedAchievements.length > 0) {
        dispatch(announceRewards('Marked as read', payload.rewards));
      }
    },
  });
}
