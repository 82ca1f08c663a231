import { DEFAULT_SETTINGS, type Profile, type Settings } from '../types/profile';
import type { DailyQuest } from '../types/progress';
import { advanceStreak } from './streak';

// Merge rules for records that changed in memory while their stored value could not be read.

function pickChangedSettings(base: Settings, current: Settings): Partial<Settings> {
  const settingNames = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return Object.fromEntries(
    settingNames.filter(name => current[name] !== base[name]).map(name => [name, current[name]]),
  );
}

/** Applies to `stored` the settings, XP and active day that `current` gained since `base`. */
export function mergeProfiles(
  stored: Profile | null,
  base: Profile | null,
  current: Profile | null,
): Profile | null {
  if (!stored || !current) {
    return stored ?? current;
  }
  const activeDate = current.lastActiveDate;
  const hasNewActiveDate = activeDate !== null && activeDate > (stored.lastActiveDate ?? '');
  const hasSameStreakBase = base?.id === stored.id && base.lastActiveDate === stored.lastActiveDate;
  return {
    ...(hasSameStreakBase ? current : stored),
    ...(!hasSameStreakBase && hasNewActiveDate && advanceStreak(stored, activeDate, activeDate)),
    ...pickChangedSettings(base ?? DEFAULT_SETTINGS, current),
    totalXp: Math.max(0, stored.totalXp + current.totalXp - (base?.totalXp ?? 0)),
    questSetDate: current.questSetDate,
    lastSeenDate: current.lastSeenDate,
  };
}

/**
 * A set generated while the stored quests were unreadable can duplicate a stored set. For each
 * date and slot this keeps the rows that are done or have a note, or else the first row.
 */
export function removeDuplicateSlots(quests: DailyQuest[]): DailyQuest[] {
  const getSlotKey = (quest: DailyQuest) => `${quest.date}:${quest.slot}`;
  const isUntouched = (quest: DailyQuest) => quest.status === 'pending' && quest.note === null;
  const occupiedSlotKeys = new Set(
    quests.filter(quest => quest.status !== 'swapped' && !isUntouched(quest)).map(getSlotKey),
  );
  const keptQuests: DailyQuest[] = [];
  for (const quest of quests) {
    if (!isUntouched(quest)) {
      keptQuests.push(quest);
    } else if (!occupiedSlotKeys.has(getSlotKey(quest))) {
      occupiedSlotKeys.add(getSlotKey(quest));
      keptQuests.push(quest);
    }
  }
  return keptQuests;
}
