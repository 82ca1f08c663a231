import { DEFAULT_SETTINGS, type Profile, type Settings } from '../types/profile';
import type { Records } from '../types/records';
import { computeStreak, EMPTY_STREAK } from './streak';

export type History = Pick<Records, 'dailyQuests' | 'techniqueSessions'>;

export function createProfile(id: string, now: Date, settings: Partial<Settings> = {}): Profile {
  return {
    id,
    createdAt: now.toISOString(),
    totalXp: 0,
    ...EMPTY_STREAK,
    ...DEFAULT_SETTINGS,
    ...settings,
    swapUsedOn: null,
    questSetDate: null,
    lastSeenDate: null,
    streakSnapshot: null,
  };
}

export function sumAwardedXp({ dailyQuests, techniqueSessions }: History): number {
  const doneQuests = dailyQuests.filter(quest => quest.status === 'done');
  return [...doneQuests, ...techniqueSessions].reduce((sum, row) => sum + row.xpAwarded, 0);
}

/** Replaces a damaged Profile: default settings, with XP and streaks computed from the rows. */
export function rebuildProfile(id: string, now: Date, history: History): Profile {
  const doneQuests = history.dailyQuests.filter(quest => quest.status === 'done');
  return {
    ...createProfile(id, now),
    ...computeStreak(doneQuests.map(quest => quest.date)),
    createdAt: doneQuests[0]?.completedAt ?? now.toISOString(),
    totalXp: sumAwardedXp(history),
  };
}
