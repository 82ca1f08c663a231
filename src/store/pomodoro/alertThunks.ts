import type { PomodoroPhase } from '../../types/pomodoro';
import { toastShown } from '../feedback/slice';
import type { AppThunk } from '../types';
import { selectAlertStatus, selectTimer } from './selectors';
import { alertStatusChanged, type AlertStatus } from './slice';

const ALERT_TEXTS: Record<PomodoroPhase, string> = {
  work: 'Your work block is done. A break is waiting.',
  shortBreak: 'Your break is over. Start the next block when you’re ready.',
  longBreak: 'Your long break is over. Start a new round when you’re ready.',
};
const CANCEL_FAILURE_MESSAGE = 'The Pomodoro has stopped, but its alert may still sound.';

/** An alert this close to firing is left alone: the system may refuse its replacement. */
const MIN_REFRESH_LEAD_MS = 10_000;

/** Schedules the alert of the running block. Without `mayPrompt` it shows no permission prompt. */
export function scheduleAlert({ mayPrompt = true } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const timer = selectTimer(getState());
    if (timer.status !== 'running') {
      return;
    }
    let status: AlertStatus = 'denied';
    try {
      if (mayPrompt || (await services.reminders.permission()) === 'granted') {
        status = await services.timerAlert.set(new Date(timer.endsAtMs), ALERT_TEXTS[timer.phase]);
      }
    } catch {
      status = 'failed';
    }
    if (selectTimer(getState()) === timer) {
      dispatch(alertStatusChanged(status));
    }
  };
}

/** Picks up a permission change made in the system settings. */
export function refreshAlert(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const timer = selectTimer(getState());
    const status = selectAlertStatus(getState());
    if (timer.status === 'running' && timer.endsAtMs - Date.now() > MIN_REFRESH_LEAD_MS) {
      // Closing Android's permission prompt activates the app, so prompting again would loop.
      await dispatch(scheduleAlert({ mayPrompt: status === 'exact' || status === 'inexact' }));
    }
  };
}

export function cancelAlert(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.timerAlert.cancel();
    } catch {
      dispatch(toastShown({ tone: 'info', message: CANCEL_FAILURE_MESSAGE }));
    }
  };
}
