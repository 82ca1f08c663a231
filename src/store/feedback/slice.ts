import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

export type ToastAction =
  | { type: 'openArticle'; label: string; articleId: string }
  | { type: 'dispatch'; label: string; event: UnknownAction };

export interface Toast {
  tone: 'success' | 'info' | 'error';
  message: string;
  /** Further lines below the message. */
  details?: string[];
  action?: ToastAction;
}

interface FeedbackState {
  toast: Toast | null;
  /** The level whose celebration is on screen. */
  celebratedLevel: number | null;
}

const initialState: FeedbackState = { toast: null, celebratedLevel: null };

const slice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.toast = payload;
    },
    toastDismissed(state) {
      state.toast = null;
    },
    celebrationStarted(state, { payload }: PayloadAction<number>) {
      state.celebratedLevel = payload;
    },
    celebrationEnded(state) {
      state.celebratedLevel = null;
    },
  },
});

export const { toastShown, toastDismissed, celebrationStarted, celebrationEnded } = slice.actions;
export const feedbackReducer = slice.reducer;
