import { isAnyOf } from '@reduxjs/toolkit';
import { appActivated, dayChanged, progressReset } from '../events';
import { selectSettings } from '../profile/selectors';
import { selectPendingQuests } from '../quests/selectors';
import type { RootState, StartListening } from '../types';
import { refreshReminderPermission, syncReminderSchedule } from './thunks';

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
    predicate: (action, state, previousState) =>
      state.storageStatus.isLoaded &&
      (requiresRescheduling(action) ||
        selectScheduleKey(state) !== selectScheduleKey(previousState)),
    effect: (_action, { dispatch }) => dispatch(syncReminderSchedule()),
  });
}
