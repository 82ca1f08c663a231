import { createSelector } from '@reduxjs/toolkit';
import { toLocalDate } from '../../rules/dates';
import { getLevelProgress } from '../../rules/levels';
import { isStreakAlive } from '../../rules/streak';
import type { LocalDate } from '../../types/fields';
import { DEFAULT_SETTINGS, type Profile, type Settings } from '../../types/profile';
import type { RootState } from '../types';

export function selectHasProfile(state: RootState): boolean {
  return state.profile !== null;
}

export function selectProfile(state: RootState): Profile {
  if (!state.profile) {
    throw new Error('selectProfile: state.profile is null before onboarding completes');
  }
  return state.profile;
}

/** Returns the defaults before onboarding, where Panic help is already available. */
export function selectSettings(state: RootState): Settings {
  return state.profile ?? DEFAULT_SETTINGS;
}

/** The device date at the last day check. Screens read "today" only through this selector. */
export function selectToday(state: RootState): LocalDate {
  return state.profile?.lastSeenDate ?? toLocalDate(new Date());
}

/** The date of the quest set on screen. It is later than today after the clock steps back. */
export function selectQuestSetDate(state: RootState): LocalDate {
  return state.profile?.questSetDate ?? selectToday(state);
}

export const selectLevelProgress = createSelector(
  [(state: RootState) => selectProfile(state).totalXp],
  getLevelProgress,
);

/** The streak to display: 0 once a day was missed, although the Profile keeps the old count. */
export const selectCurrentStreak = createSelector(
  [selectProfile, selectQuestSetDate, selectToday],
  (profile, setDate, today) => (isStreakAlive(profile, setDate, today) ? profile.currentStreak : 0),
);
