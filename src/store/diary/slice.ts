import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { DiaryDraft, DiaryEntry } from '../../types/diary';
import { removeStateRows, upsertStateRows } from '../stateRows';

export const entrySaved = createAction<DiaryEntry>('diary/entrySaved');
export const entryDeleted = createAction<{ id: string }>('diary/entryDeleted');
export const draftChanged = createAction<DiaryDraft>('diary/draftChanged');
export const draftDiscarded = createAction<{ id: string }>('diary/draftDiscarded');

export const diaryEntriesReducer = createReducer<DiaryEntry[]>([], builder => {
  builder
    .addCase(entrySaved, (entries, { payload }) => upsertStateRows(entries, [payload], getId))
    .addCase(entryDeleted, (entries, { payload }) => removeStateRows(entries, [payload.id]));
});

export const diaryDraftsReducer = createReducer<DiaryDraft[]>([], builder => {
  builder
    .addCase(draftChanged, (drafts, { payload }) => upsertStateRows(drafts, [payload], getId))
    .addMatcher(isAnyOf(entrySaved, entryDeleted, draftDiscarded), (drafts, { payload }) =>
      removeStateRows(drafts, [payload.id]),
    );
});
