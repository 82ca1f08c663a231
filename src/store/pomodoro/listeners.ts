import { getRemainingMs } from '../../rules/pomodoro';
import { appActivated, progressReset, recordsLoaded } from '../events';
import type { StartListening } from '../types';
import { cancelAlert, cancelStaleAlert, refreshAlert, scheduleAlert } from './alertThunks';
import { selectTimer } from './selectors';
import { alertRetried, timerChanged } from './slice';
import { checkTimer } from './thunks';

const CLOCK_CHECK_INTERVAL_MS = 1000;

function registerClockListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectTimer(state) !== selectTimer(previousState),
    effect: async (_action, { dispatch, getState, cancelActiveListeners, condition }) => {
      cancelActiveListeners();
      const timer = selectTimer(getState());
      while (timer.status === 'running' && selectTimer(getState()) === timer) {
        const remainingMs = getRemainingMs(timer, Date.now());
        // JS timers stop while the device is locked, so activation also ends the wait.
        await condition(appActivated.match, Math.min(remainingMs, CLOCK_CHECK_INTERVAL_MS));
        dispatch(checkTimer(remainingMs));
      }
    },
  });
}

/** `blockEnded` has no listener here: the alert of that block is about to fire and must stay. */
function registerAlertListeners(startListening: StartListening): void {
  startListening({
    actionCreator: timerChanged,
    effect: async ({ payload: timer }, { dispatch, getOriginalState }) => {
      if (timer.status === 'running') {
        await dispatch(scheduleAlert());
      } else if (selectTimer(getOriginalState()).status === 'running') {
        await dispatch(cancelAlert());
      }
    },
  });
  startListening({
    actionCreator: alertRetried,
    effect: (_action, { dispatch }) => dispatch(scheduleAlert()),
  });
  startListening({
    actionCreator: appActivated,
    effect: (_action, { dispatch }) => dispatch(refreshAlert()),
  });
  startListening({
    actionCreator: recordsLoaded,
    effect: async (_action, { dispatch, getState, getOriginalState }) => {
      // `appActivated` follows the read at launch, but not a later one.
      const isReload = getOriginalState().storageStatus.isLoaded;
      if (selectTimer(getState()).status !== 'running') {
        await dispatch(cancelStaleAlert());
      } else if (isReload) {
        await dispatch(refreshAlert());
      }
    },
  });
  startListening({
    actionCreator: progressReset,
    effect: (_action, { dispatch }) => dispatch(cancelAlert()),
  });
}

export function registerPomodoroListeners(startListening: StartListening): void {
  registerClockListener(startListening);
  registerAlertListeners(startListening);
}
