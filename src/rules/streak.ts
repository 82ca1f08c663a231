import type { LocalDate } from '../types/fields';
import type { Streak } from '../types/profile';
import { shiftDate } from './dates';

export const EMPTY_STREAK: Streak = { currentStreak: 0, bestStreak: 0, lastActiveDate: null };

export function pickStreak({ currentStreak, bestStreak, lastActiveDate }: Streak): Streak {
  return { currentStreak, bestStreak, lastActiveDate };
}

/** Compares with the earlier of the two dates, so a backward clock step cannot end a streak. */
export function isStreakAlive(streak: Streak, setDate: LocalDate, deviceDate: LocalDate): boolean {
  const referenceDate = deviceDate < setDate ? deviceDate : setDate;
  return streak.lastActiveDate !== null && streak.lastActiveDate >= shiftDate(referenceDate, -1);
}

/** Returns the streak after the first completion in the quest set dated `setDate`. */
export function advanceStreak(streak: Streak, setDate: LocalDate, deviceDate: LocalDate): Streak {
  if (streak.lastActiveDate === setDate) {
    return pickStreak(streak);
  }
  const currentStreak = isStreakAlive(streak, setDate, deviceDate) ? streak.currentStreak + 1 : 1;
  return {
    currentStreak,
    bestStreak: Math.max(streak.bestStreak, currentStreak),
    lastActiveDate: setDate,
  };
}

export function computeStreak(activeDates: LocalDate[]): Streak {
  return [...new Set(activeDates)]
    .sort()
    .reduce((streak, date) => advanceStreak(streak, date, date), EMPTY_STREAK);
}
