import { createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { Profile } from '../../types/profile';
import {
  dayChanged,
  profileCreated,
  questCompleted,
  questSwapped,
  questUndone,
  sessionRecorded,
  settingsChanged,
} from '../events';

const hasProfilePayload = isAnyOf(
  profileCreated,
  dayChanged,
  questCompleted,
  questUndone,
  questSwapped,
  sessionRecorded,
);

export const profileReducer = createReducer<Profile | null>(null, builder => {
  builder
    .addCase(settingsChanged, (profile, { payload }) => profile && { ...profile, ...payload })
    .addMatcher(hasProfilePayload, (_profile, { payload }) => payload.profile);
});
