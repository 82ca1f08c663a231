import { DEFAULT_SETTINGS, type Profile, type Settings } from '../types/profile';
import type { DailyQuest } from '../types/progress';
import { sumAwardedXp, type ActivityRows } from './activity';
import { toLocalDate } from './dates';
import { applyDeviceDate } from './dayTransition';
import { addActiveDate, removeActiveDate } from './questCompletion';
import { hasDoneQuest, isQuestDone } from './questSets';

/** The three versions of a Profile that was in use while a stored key could not be read. */
interface ProfileVersions {
  stored: Profile;
  /** The in-memory Profile at launch: `stored`, a rebuilt substitute, or null. */
  base: Profile | null;
  current: Profile;
}

function pickChangedSettings(base: Settings, current: Settings): Partial<Settings> {
  const settingNames = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return Object.fromEntries(
    settingNames.filter(name => current[name] !== base[name]).map(name => [name, current[name]]),
  );
}

/** Replays on `stored` the undo and the completions by which `mergedQuests` differ. */
function replayActiveDates(
  stored: Profile,
  storedQuests: DailyQuest[],
  mergedQuests: DailyQuest[],
) {
  const { lastActiveDate } = stored;
  const wasUndone =
    lastActiveDate !== null &&
    hasDoneQuest(storedQuests, lastActiveDate) &&
    !hasDoneQuest(mergedQuests, lastActiveDate);
  let profile = wasUndone ? removeActiveDate(stored, lastActiveDate) : stored;

  const activeDates = new Set(storedQuests.filter(isQuestDone).map(quest => quest.date));
  for (const { date, completedAt } of mergedQuests) {
    if (completedAt !== null && !activeDates.has(date)) {
      const deviceDate = toLocalDate(new Date(completedAt));
      profile = addActiveDate(applyDeviceDate(profile, storedQuests, deviceDate), date, deviceDate);
      activeDates.add(date);
    }
  }
  return profile;
}

/**
 * XP and streaks are derived from the difference between the two histories. Those of `current`
 * are ignored, because they were computed from incomplete records.
 */
export function mergeProfiles(
  { stored, base, current }: ProfileVersions,
  storedHistory: ActivityRows,
  mergedHistory: ActivityRows,
): Profile {
  const gainedXp = sumAwardedXp(mergedHistory) - sumAwardedXp(storedHistory);
  const profile = {
    ...replayActiveDates(stored, storedHistory.dailyQuests, mergedHistory.dailyQuests),
    ...pickChangedSettings(base ?? DEFAULT_SETTINGS, current),
    totalXp: Math.max(0, stored.totalXp + gainedXp),
    swapUsedOn: current.swapUsedOn ?? stored.swapUsedOn,
  };
  // Only stored sets are passed: a set generated in memory would look like a restored clock.
  return current.lastSeenDate === null
    ? profile
    : applyDeviceDate(profile, storedHistory.dailyQuests, current.lastSeenDate);
}
