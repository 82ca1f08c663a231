import { DEFAULT_REMINDER_TIME, getNextReminderTime } from '../../rules/reminders';
import { settingsChanged } from '../events';
import { toastShown } from '../feedback/slice';
import { selectQuestSetDate, selectSettings } from '../profile/selectors';
import { selectPendingQuests } from '../quests/selectors';
import type { AppThunk } from '../types';
import { permissionChecked } from './slice';

const REMINDER_TEXT = 'Today’s quests are waiting, whenever you have a few minutes.';
const SCHEDULE_FAILURE_MESSAGE =
  'Your reminder couldn’t be set. Fourleaf will try again the next time you open it.';
const CANCEL_FAILURE_MESSAGE =
  'Your reminder may still arrive. Fourleaf will try again to stop it the next time you open it.';

/** Prompts for notification permission. Resolves to true if it is granted. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.reminders.requestPermission().catch(() => 'denied' as const);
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
    // A failed read is not a denial. The next activation reads again.
    const permission = await services.reminders.permission().catch(() => null);
    if (permission === null) {
      return;
    }
    dispatch(permissionChecked(permission));
    if (reminderEnabled && permission === 'denied') {
      dispatch(settingsChanged({ reminderEnabled: false }));
    }
  };
}

export function scheduleReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const timeOfDay = selectSettings(state).reminderTime ?? DEFAULT_REMINDER_TIME;
    const hasPendingQuests = selectPendingQuests(state).length > 0;
    const questSet = { date: selectQuestSetDate(state), hasPendingQuests };
    const firstTime = getNextReminderTime(timeOfDay, questSet, new Date());
    try {
      await services.reminders.schedule(firstTime, REMINDER_TEXT);
    } catch {
      dispatch(toastShown({ tone: 'error', message: SCHEDULE_FAILURE_MESSAGE }));
    }
  };
}

/** A failure is shown only if `wasEnabled`, because otherwise there is usually nothing to cancel. */
export function cancelReminder(wasEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.reminders.cancel();
    } catch {
      if (wasEnabled) {
        dispatch(toastShown({ tone: 'error', message: CANCEL_FAILURE_MESSAGE }));
      }
    }
  };
}
