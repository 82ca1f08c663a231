import { createBlockReport, reduceTimer, type TimerCommand } from '../../rules/pomodoro';
import { sessionFinished } from '../events';
import { toastShown } from '../feedback/slice';
import { triggerHaptic } from '../feedback/thunks';
import { recordSession } from '../sessions/thunks';
import type { AppThunk } from '../types';
import { selectBlockDurationMs, selectTimer } from './selectors';
import { blockEnded, timerChanged } from './slice';

/** A break that ended longer ago, while the app was closed, is not announced. */
const MAX_ANNOUNCEMENT_DELAY_MS = 60_000;

/** Ends the running block if it is due, and corrects its end time if the clock stepped back. */
export function checkTimer(previousRemainingMs = Infinity): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const timer = selectTimer(getState());
    const nextTimer = reduceTimer(timer, { type: 'checkClock', previousRemainingMs }, nowMs);
    if (timer.status !== 'running' || nextTimer === timer) {
      return;
    }
    if (nextTimer.status === 'running') {
      dispatch(timerChanged(nextTimer));
      return;
    }

    if (timer.phase === 'work') {
      const rewards = dispatch(recordSession(createBlockReport(timer)));
      if (rewards) {
        dispatch(sessionFinished({ rewards }));
      }
    } else if (nowMs - timer.endsAtMs <= MAX_ANNOUNCEMENT_DELAY_MS) {
      dispatch(toastShown({ tone: 'info', message: 'Your Pomodoro break is over.' }));
      dispatch(triggerHaptic('success'));
    }
    dispatch(blockEnded(nextTimer));
  };
}

export function runTimerCommand(command: TimerCommand): AppThunk {
  return (dispatch, getState) => {
    // A block that is already due counts before the command can discard it.
    dispatch(checkTimer());
    const timer = selectTimer(getState());
    const nextTimer = reduceTimer(timer, command, Date.now());
    if (nextTimer !== timer) {
      dispatch(timerChanged(nextTimer));
    }
  };
}

export function startTimer(): AppThunk {
  return (dispatch, getState) => {
    // A block that is due ends first, so that the duration is that of the next phase.
    dispatch(checkTimer());
    dispatch(runTimerCommand({ type: 'start', durationMs: selectBlockDurationMs(getState()) }));
  };
}
