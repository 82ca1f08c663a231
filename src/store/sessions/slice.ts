import { createAction, createReducer } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { TechniqueSession } from '../../types/progress';
import { sessionRecorded } from '../events';
import { appendStateRows, upsertStateRows } from '../stateRows';

export const sessionExtended = createAction<{ session: TechniqueSession }>('session/extended');

export const techniqueSessionsReducer = createReducer<TechniqueSession[]>([], builder => {
  builder
    .addCase(sessionRecorded, (sessions, { payload }) =>
      appendStateRows(sessions, [payload.session]),
    )
    .addCase(sessionExtended, (sessions, { payload }) =>
      upsertStateRows(sessions, [payload.session], getId),
    );
});
