import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/notifications';

const slice = createSlice({
  name: 'reminders',
  initialState: { isPermissionBannerVisible: false },
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<NotificationPermission>) {
      state.isPermissionBannerVisible = payload === 'denied';
    },
    permissionBannerDismissed(state) {
      state.isPermissionBannerVisible = false;
    },
  },
});

export const { permissionChecked, permissionBannerDismissed } = slice.actions;
export const remindersReducer = slice.reducer;
