import type { LocalDate } from '../types/fields';
import type { Profile } from '../types/profile';
import type { DailyQuest } from '../types/progress';
import { countDaysBetween, shiftDate } from './dates';
import { hasDoneQuest } from './questSets';
import { isStreakAlive } from './streak';

/** A device further behind the set on screen than this is assumed to have a corrected clock. */
const MAX_DAYS_BEHIND = 14;

/** Returns the earliest date on which a new set replaces the one dated `setDate`. */
export function getNextSetDate(setDate: LocalDate, today: LocalDate): LocalDate {
  const isClockCorrected = countDaysBetween(today, setDate) > MAX_DAYS_BEHIND;
  return shiftDate(isClockCorrected ? today : setDate, 1);
}

function findLatestSetDate(quests: DailyQuest[]): LocalDate | undefined {
  return quests
    .map(quest => quest.date)
    .sort()
    .at(-1);
}

/**
 * A step that reaches an existing later set means that a wrong clock was restored, so the
 * skipped dates are not missed days.
 */
function carryOverLastActiveDate(profile: Profile, quests: DailyQuest[], deviceDate: LocalDate) {
  const carriedDate = hasDoneQuest(quests, deviceDate) ? deviceDate : shiftDate(deviceDate, -1);
  return profile.lastActiveDate !== null && profile.lastActiveDate > carriedDate
    ? profile.lastActiveDate
    : carriedDate;
}

/**
 * Returns `profile` after the device date is observed to be `deviceDate`. The caller generates a
 * set if the resulting `questSetDate` has none.
 */
export function applyDeviceDate(
  profile: Profile,
  quests: DailyQuest[],
  deviceDate: LocalDate,
): Profile & { questSetDate: LocalDate } {
  const setDate = profile.questSetDate ?? findLatestSetDate(quests) ?? deviceDate;
  const lastSeenDate = profile.lastSeenDate ?? setDate;
  const updatedProfile = { ...profile, questSetDate: deviceDate, lastSeenDate: deviceDate };

  if (deviceDate > setDate) {
    const reachesLaterSet = quests.some(({ date }) => date > setDate && date <= deviceDate);
    return reachesLaterSet && isStreakAlive(profile, setDate, lastSeenDate)
      ? { ...updatedProfile, lastActiveDate: carryOverLastActiveDate(profile, quests, deviceDate) }
      : updatedProfile;
  }

  const startsNewSet =
    deviceDate > lastSeenDate &&
    countDaysBetween(lastSeenDate, setDate) > MAX_DAYS_BEHIND &&
    !quests.some(quest => quest.date === deviceDate);
  return startsNewSet ? updatedProfile : { ...updatedProfile, questSetDate: setDate };
}
