import { DEFAULT_SETTINGS, type Profile, type Settings } from '../types/profile';
import { sumAwardedXp, type ActivityRows } from './activity';
import { isQuestDone } from './questSets';
import { computeStreak, EMPTY_STREAK } from './streak';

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

/** Replaces a damaged Profile: default settings, with XP and streaks computed from the rows. */
export function rebuildProfile(id: string, now: Date, history: ActivityRows): Profile {
  const doneQuests = history.dailyQuests.filter(isQuestDone);
  return {
    ...createProfile(id, now),
    ...computeStreak(doneQuests.map(quest => quest.date)),
    createdAt: doneQuests[0]?.completedAt ?? now.toISOString(),
    totalXp: sumAwardedXp(history),
  };
}
