import type { LocalDate } from '../types/fields';
import type { Profile, Streak } from '../types/profile';
import type { DailyQuest } from '../types/progress';
import { shiftDate, toLocalDate } from './dates';
import { hasDoneQuest } from './questSets';
import { advanceStreak, pickStreak } from './streak';

/** A quest that was open at midnight can be completed until this hour. */
const GRACE_PERIOD_END_HOUR = 1;

interface QuestContext {
  profile: Profile;
  quests: DailyQuest[];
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

/** Marks the pending `quest` done. Only the first completion of a set changes the streak. */
export function applyCompletion(
  quest: DailyQuest,
  { xp, note, now }: { xp: number; note: string; now: Date },
  { profile, quests }: QuestContext,
): QuestUpdate {
  const streakFields = hasDoneQuest(quests, quest.date)
    ? {}
    : {
        ...advanceStreak(profile, quest.date, toLocalDate(now)),
        streakSnapshot: { date: quest.date, streak: pickStreak(profile) },
      };
  return {
    profile: { ...profile, ...streakFields, totalXp: profile.totalXp + xp },
    quest: {
      ...quest,
      status: 'done',
      completedAt: now.toISOString(),
      note: note.trim() || null,
      xpAwarded: xp,
    },
  };
}

function revertStreak(profile: Profile, date: LocalDate): Streak {
  if (profile.streakSnapshot?.date === date) {
    return profile.streakSnapshot.streak;
  }
  // A rebuilt Profile has no snapshot, and a restored clock can leave one for another date.
  const currentStreak = Math.max(0, profile.currentStreak - 1);
  return {
    currentStreak,
    bestStreak: profile.bestStreak,
    lastActiveDate: currentStreak > 0 ? shiftDate(date, -1) : null,
  };
}

/** Returns null unless `quest` is done and belongs to the set on screen. The note is kept. */
export function applyUndo(quest: DailyQuest, context: QuestContext): QuestUpdate | null {
  const { profile, quests } = context;
  if (quest.status !== 'done' || quest.date !== profile.questSetDate) {
    return null;
  }
  const otherQuests = quests.filter(({ id }) => id !== quest.id);
  const streakFields = hasDoneQuest(otherQuests, quest.date)
    ? {}
    : { ...revertStreak(profile, quest.date), streakSnapshot: null };
  return {
    profile: {
      ...profile,
      ...streakFields,
      totalXp: Math.max(0, profile.totalXp - quest.xpAwarded),
    },
    quest: { ...quest, status: 'pending', completedAt: null, xpAwarded: 0 },
  };
}
