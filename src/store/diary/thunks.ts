import { areDraftsEqual, convertToEntry } from '../../rules/diaryDrafts';
import type { DiaryDraft } from '../../types/diary';
import { createId } from '../createId';
import { toastShown } from '../feedback/slice';
import type { AppThunk } from '../types';
import {
  selectDraftById,
  selectEntryById,
  selectHasDraft,
  selectNewDraftId,
  selectSavedValues,
} from './selectors';
import { draftChanged, draftDiscarded, entrySaved } from './slice';

/** Returns the values that the form opens with. Without `entryId` they belong to a new entry. */
export function getInitialValues(entryId?: string): AppThunk<DiaryDraft> {
  return (_dispatch, getState) => {
    const state = getState();
    const id = entryId ?? selectNewDraftId(state) ?? createId();
    return selectDraftById(state, id) ?? selectSavedValues(state, id);
  };
}

/** Keeps `draft` for as long as it differs from the saved values. */
export function updateDraft(draft: DiaryDraft): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!areDraftsEqual(draft, selectSavedValues(state, draft.id))) {
      dispatch(draftChanged(draft));
    } else if (selectHasDraft(state, draft.id)) {
      dispatch(draftDiscarded({ id: draft.id }));
    }
  };
}

/** Returns the values that the form reverts to. */
export function discardDraft(entryId: string): AppThunk<DiaryDraft> {
  return (dispatch, getState) => {
    dispatch(draftDiscarded({ id: entryId }));
    return selectSavedValues(getState(), entryId);
  };
}

/** Creates or updates the entry `draft.id`. Does nothing if `draft` is invalid. */
export function saveEntry(draft: DiaryDraft): AppThunk {
  return (dispatch, getState) => {
    const createdAt = selectEntryById(getState(), draft.id)?.createdAt ?? new Date().toISOString();
    const entry = convertToEntry(draft, createdAt);
    if (entry) {
      dispatch(entrySaved(entry));
      dispatch(toastShown({ tone: 'success', message: 'Saved to your thought diary' }));
    }
  };
}
