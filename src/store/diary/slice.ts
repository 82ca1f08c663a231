import { createReducer } from '@reduxjs/toolkit';
import type { DiaryDraft, DiaryEntry } from '../../types/diary';

export const diaryEntriesReducer = createReducer<DiaryEntry[]>([], () => {});
export const diaryDraftsReducer = createReducer<DiaryDraft[]>([], () => {});
