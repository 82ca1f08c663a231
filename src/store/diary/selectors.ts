import { createSelector } from '@reduxjs/toolkit';
import { THINKING_TRAPS } from '../../content/thinkingTraps';
import { convertToDraft, createEmptyDraft } from '../../rules/diaryDrafts';
import { computeAverageIntensities, findRecurringTrap } from '../../rules/diarySummary';
import { compareDescending } from '../../rules/rows';
import type { DiaryDraft, DiaryEntry } from '../../types/diary';
import type { RootState } from '../types';

function selectEntries(state: RootState): DiaryEntry[] {
  return state.diaryEntries;
}

export const selectEntriesNewestFirst = createSelector([selectEntries], entries =>
  [...entries].sort((first, second) => compareDescending(first.createdAt, second.createdAt)),
);

export const selectEntryById = createSelector(
  [selectEntries, (_state: RootState, entryId: string) => entryId],
  (entries, entryId) => entries.find(entry => entry.id === entryId),
);

export const selectDiarySummary = createSelector([selectEntries], entries => ({
  ...computeAverageIntensities(entries),
  entryCount: entries.length,
  recurringTrap: findRecurringTrap(entries, THINKING_TRAPS),
}));

export function selectDraftById(state: RootState, entryId: string): DiaryDraft | undefined {
  return state.diaryDrafts.find(draft => draft.id === entryId);
}

export function selectHasDraft(state: RootState, entryId: string): boolean {
  return selectDraftById(state, entryId) !== undefined;
}

/** The id of the draft whose entry has never been saved. */
export function selectNewDraftId(state: RootState): string | undefined {
  return state.diaryDrafts.find(draft => !selectEntryById(state, draft.id))?.id;
}

/** The form values without any draft: those of the saved entry, or empty ones. */
export function selectSavedValues(state: RootState, entryId: string): DiaryDraft {
  const entry = selectEntryById(state, entryId);
  return entry ? convertToDraft(entry) : createEmptyDraft(entryId);
}
