import { isAnyOf } from '@reduxjs/toolkit';
import { appActivated, dayChanged, progressReset } from '../events';
import { selectSettings } from '../profile/selectors';
import { selectPendingQuests } from '../quests/selectors';
import type { RootState, StartListening } from '../types';
import { cancelReminder, refreshReminderPermission, scheduleReminder } from './thunks';

const requiresRescheduling = isAnyOf(appActivated, dayChanged, progressReset);

/** Changes whenever an input of the reminder schedule changes. */
function selectScheduleKey(state: RootState): string {
  const { reminderEnabled, reminderTime } = selectSettings(state);
  return reminderEnabled ? `${reminderTime}:${selectPendingQuests(state).length > 0}` : 'disabled';
}

export function registerReminderListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appActivated,
    effect: (_action, { dispatch }) => dispatch(refreshReminderPermission()),
  });

  startListening({
    // The read at launch is skipped, because `appActivated` follows it.
    predicate: (action, state, previousState) =>
      previousState.storageStatus.isLoaded &&
      (requiresRescheduling(action) ||
        selectScheduleKey(state) !== selectScheduleKey(previousState)),
    effect: async (_action, { dispatch, getState, getOriginalState }) => {
      const wasEnabled = selectSettings(getOriginalState()).reminderEnabled;
      const isEnabled = selectSettings(getState()).reminderEnabled;
      await dispatch(isEnabled ? scheduleReminder() : cancelReminder(wasEnabled));
    },
  });
}
