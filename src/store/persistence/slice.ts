import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { progressReset, recordsLoaded } from '../events';
import type { StorageFailure } from './createPersistence';

interface StorageStatus {
  isLoaded: boolean;
  isDamageNoticeVisible: boolean;
  failure: StorageFailure | null;
}

const initialState: StorageStatus = {
  isLoaded: false,
  isDamageNoticeVisible: false,
  failure: null,
};

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    saveFinished(state, { payload }: PayloadAction<StorageFailure | null>) {
      state.failure = payload;
    },
    damageDetected(state) {
      state.isDamageNoticeVisible = true;
    },
    damageNoticeDismissed(state) {
      state.isDamageNoticeVisible = false;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(recordsLoaded, progressReset), state => {
      state.isLoaded = true;
    });
  },
});

export const { saveFinished, damageDetected, damageNoticeDismissed } = slice.actions;
export const storageStatusReducer = slice.reducer;
