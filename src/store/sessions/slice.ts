import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { TechniqueSession } from '../../types/progress';
import { sessionRecorded } from '../events';
import { upsertDraftRows } from '../upsertDraftRows';

export const sessionExtended = createAction<{ session: TechniqueSession }>('session/extended');

export const techniqueSessionsReducer = createReducer<TechniqueSession[]>([], builder => {
  builder.addMatcher(isAnyOf(sessionRecorded, sessionExtended), (sessions, { payload }) =>
    upsertDraftRows(sessions, [payload.session], getId),
  );
});
