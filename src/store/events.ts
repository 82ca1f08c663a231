import { createAction } from '@reduxjs/toolkit';
import type { QuestUpdate } from '../rules/questCompletion';
import type { SwapResult } from '../rules/questGeneration';
import type { Profile, Settings } from '../types/profile';
import type {
  AchievementEarned,
  ArticleState,
  DailyQuest,
  TechniqueSession,
} from '../types/progress';
import type { Records } from '../types/records';

// Events that more than one slice or listener handles.

export interface Rewards {
  xp: number;
  /** The new level if this event raised it, otherwise null. */
  reachedLevel: number | null;
  unlockedArticles: ArticleState[];
  earnedAchievements: AchievementEarned[];
}

/** Storage supplied records, at launch or after a failed read was retried. */
export const recordsLoaded = createAction<Partial<Records>>('records/loaded');
export const progressReset = createAction('records/reset');

/** The app finished loading or returned to the foreground, and the day is up to date. */
export const appActivated = createAction('app/activated');

export const profileCreated = createAction<{ profile: Profile }>('profile/created');
export const settingsChanged = createAction<Partial<Settings>>('profile/settingsChanged');

export const dayChanged = createAction<{ profile: Profile; newQuests: DailyQuest[] }>(
  'day/changed',
);
export const questCompleted = createAction<QuestUpdate & { rewards: Rewards }>('quest/completed');
export const questUndone = createAction<QuestUpdate>('quest/undone');
export const questSwapped = createAction<SwapResult>('quest/swapped');

export const sessionRecorded = createAction<{
  profile: Profile;
  session: TechniqueSession;
  rewards: Rewards;
}>('session/recorded');
/** A completed session ended, so the rewards that it was recorded with can be announced. */
export const sessionFinished = createAction<{ rewards: Rewards }>('session/finished');

export const articleRead = createAction<{ articleState: ArticleState; rewards: Rewards }>(
  'article/read',
);
