import type { PomodoroPhase } from '../../types/pomodoro';
import { toastShown } from '../feedback/slice';
import type { AppThunk } from '../types';
import { selectTimer } from './selectors';
import { alertStatusChanged } from './slice';

const ALERT_TEXTS: Record<PomodoroPhase, string> = {
  work: 'Your work block is done. A break is waiting.',
  shortBreak: 'Your break is over. Start the next block when you’re ready.',
  longBreak: 'Your long break is over. Start a new round when you’re ready.',
};
const CANCEL_FAILURE_MESSAGE = 'The Pomodoro has stopped, but its alert may still sound.';

/** An alert this close to firing is left alone: its replacement could miss the end time. */
const MIN_REFRESH_LEAD_MS = 10_000;

/** Schedules the alert of the running block. */
export function scheduleAlert({ canPrompt = true } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const timer = selectTimer(getState());
    if (timer.status !== 'running') {
      return;
    }
    const status = await services.timerAlert
      .set(new Date(timer.endsAtMs), ALERT_TEXTS[timer.phase], { canPrompt })
      .catch(() => 'failed' as const);
    // The block can be paused or reset while the permission prompt is open.
    if (selectTimer(getState()) === timer) {
      dispatch(alertStatusChanged(status));
    }
  };
}

/** Restores an alert that a force stop removed, and picks up changed system permissions. */
export function refreshAlert(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const timer = selectTimer(getState());
    if (timer.status === 'running' && timer.endsAtMs - Date.now() > MIN_REFRESH_LEAD_MS) {
      // A launch can go straight to Panic help, which no prompt may cover.
      await dispatch(scheduleAlert({ canPrompt: false }));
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

/** Cancels an alert that outlived its stored timer. */
export function cancelStaleAlert(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    // A failure is not shown, because usually no alert exists. The next launch retries.
    await services.timerAlert.cancel().catch(() => {});
  };
}
