import { createReducer } from '@reduxjs/toolkit';

export const playbackReducer = createReducer(null, () => {});
