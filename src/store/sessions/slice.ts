import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { TechniqueSession } from '../../types/progress';
import { sessionRecorded } from '../events';
import { upsertStateRows } from '../stateRows';

export const sessionExtended = createAction<{ session: TechniqueSession }>('session/extended');

export const techniqueSessionsReducer = createReducer<TechniqueSession[]>([], builder => {
  builder.addMatcher(isAnyOf(sessionRecorded, sessionExtended), (sessions, { payload }) =>
    upsertStateRows(sessions, [payload.session], getId),
  );
});
