import { createReducer } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { TechniqueSession } from '../../types/progress';
import { sessionRecorded } from '../events';
import { upsertDraftRows } from '../upsertDraftRows';

export const techniqueSessionsReducer = createReducer<TechniqueSession[]>([], builder => {
  builder.addCase(sessionRecorded, (sessions, { payload }) =>
    upsertDraftRows(sessions, [payload.session], getId),
  );
});
