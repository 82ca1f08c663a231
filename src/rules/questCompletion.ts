import type { LocalDate } from '../types/fields';
import type { Profile } from '../types/profile';
import type { DailyQuest } from '../types/progress';
import { shiftDate, toLocalDate } from './dates';
import { hasDoneQuest } from './questSets';
import { advanceStreak, pickStreak } from './streak';

/** A quest that was open at midnight can be completed until this hour. */
const GRACE_PERIOD_END_HOUR = 1;

interface QuestContext {
  profile: Profile;
  /** The rows that share the date of the quest being changed. */
  setRows: DailyQuest[];
}

export interface QuestUpdate {
  profile: Profile;
  quest: DailyQuest;
}

export function isQuestExpired(quest: DailyQuest, profile: Profile, now: Date): boolean {
  const isInGracePeriod =
    now.getHours() < GRACE_PERIOD_END_HOUR && quest.date === shiftDate(toLocalDate(now), -1);
  return quest.date !== profile.questSetDate && !isInGracePeriod;
}

/** Returns `profile` after the first completion in the set dated `date`. */
export function addActiveDate(profile: Profile, date: LocalDate, deviceDate: LocalDate): Profile {
  // Only the set on screen can move the last active date back, which follows a corrected clock.
  const hasLaterActiveDate = profile.lastActiveDate !== null && profile.lastActiveDate > date;
  if (hasLaterActiveDate && date !== profile.questSetDate) {
    return profile;
  }
  return {
    ...profile,
    ...advanceStreak(profile, date, deviceDate),
    streakSnapshot: { date, streak: pickStreak(profile) },
  };
}

/** Returns `profile` after the last done quest of the set dated `date` was undone. */
export function removeActiveDate(profile: Profile, date: LocalDate): Profile {
  if (profile.streakSnapshot?.date === date) {
    return { ...profile, ...profile.streakSnapshot.streak, streakSnapshot: null };
  }
  // A rebuilt Profile has no snapshot, and a restored clock can leave one for another date.
  const currentStreak = Math.max(0, profile.currentStreak - 1);
  const lastActiveDate = currentStreak > 0 ? shiftDate(date, -1) : null;
  return { ...profile, currentStreak, lastActiveDate, streakSnapshot: null };
}

/** Marks the pending `quest` done. Only the first completion of a set changes the streak. */
export function applyCompletion(
  quest: DailyQuest,
  { xp, note, now }: { xp: number; note: string; now: Date },
  { profile, setRows }: QuestContext,
): QuestUpdate {
  const updatedProfile = hasDoneQuest(setRows, quest.date)
    ? profile
    : addActiveDate(profile, quest.date, toLocalDate(now));
  return {
    profile: { ...updatedProfile, totalXp: profile.totalXp + xp },
    quest: {
      ...quest,
      status: 'done',
      completedAt: now.toISOString(),
      note: note.trim() || null,
      xpAwarded: xp,
    },
  };
}

/** Returns null unless `quest` is done and belongs to the set on screen. The note is kept. */
export function applyUndo(quest: DailyQuest, context: QuestContext): QuestUpdate | null {
  const { profile, setRows } = context;
  if (quest.status !== 'done' || quest.date !== profile.questSetDate) {
    return null;
  }
  const otherQuests = setRows.filter(({ id }) => id !== quest.id);
  const updatedProfile = hasDoneQuest(otherQuests, quest.date)
    ? profile
    : removeActiveDate(profile, quest.date);
  return {
    profile: { ...updatedProfile, totalXp: Math.max(0, profile.totalXp - quest.xpAwarded) },
    quest: { ...quest, status: 'pending', completedAt: null, xpAwarded: 0 },
  };
}
