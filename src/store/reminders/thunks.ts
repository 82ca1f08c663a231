import { DEFAULT_REMINDER_TIME, getNextReminderTime } from '../../rules/reminders';
import { settingsChanged } from '../events';
import { toastShown } from '../feedback/slice';
import { selectSettings } from '../profile/selectors';
import { selectPendingQuests } from '../quests/selectors';
import type { AppThunk } from '../types';
import { permissionChecked } from './slice';

const REMINDER_TEXT = 'Today’s quests are waiting, whenever you have a few minutes.';
const SCHEDULE_FAILURE_MESSAGE =
  'Your reminder couldn’t be set. Fourleaf will try again the next time you open it.';

/** Prompts for notification permission. Resolves to true if it is granted. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.reminders.requestPermission();
    dispatch(permissionChecked(permission));
    return permission === 'granted';
  };
}

/** Picks up a permission change made in the system settings. Never prompts. */
export function refreshReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { reminderEnabled } = selectSettings(getState());
    if (!reminderEnabled && !getState().reminders.isPermissionBannerVisible) {
      return;
    }
    const permission = await services.reminders.permission();
    dispatch(permissionChecked(permission));
    if (reminderEnabled && permission === 'denied') {
      dispatch(settingsChanged({ reminderEnabled: false }));
    }
  };
}

export function syncReminderSchedule(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { reminderEnabled, reminderTime } = selectSettings(getState());
    if (!reminderEnabled) {
      await services.reminders.cancel();
      return;
    }
    const hasPendingQuests = selectPendingQuests(getState()).length > 0;
    const timeOfDay = reminderTime ?? DEFAULT_REMINDER_TIME;
    const firstTime = getNextReminderTime(timeOfDay, hasPendingQuests, new Date());
    try {
      await services.reminders.schedule(firstTime, REMINDER_TEXT);
    } catch {
      dispatch(toastShown({ tone: 'error', message: SCHEDULE_FAILURE_MESSAGE }));
    }
  };
}
