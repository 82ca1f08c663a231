import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { TimerAlertResult } from '../../services/notifications';
import { INITIAL_POMODORO_TIMER, type PomodoroTimer } from '../../types/pomodoro';

/** `failed`: the call that schedules the alert rejected. */
export type AlertStatus = TimerAlertResult | 'failed';

/** The user or a clock correction changed the timer. */
export const timerChanged = createAction<PomodoroTimer>('pomodoro/timerChanged');
/** A block reached its end time. The payload is the next, idle block. */
export const blockEnded = createAction<PomodoroTimer>('pomodoro/blockEnded');
export const alertRetried = createAction('pomodoro/alertRetried');
export const alertStatusChanged = createAction<AlertStatus>('pomodoro/alertStatusChanged');

const hasTimerPayload = isAnyOf(timerChanged, blockEnded);

export const pomodoroTimerReducer = createReducer(INITIAL_POMODORO_TIMER, builder => {
  builder.addMatcher(hasTimerPayload, (_timer, { payload }) => payload);
});

/** The status of the running block's alert. Null if no block runs or the status is not known yet. */
export const pomodoroAlertReducer = createReducer<AlertStatus | null>(null, builder => {
  builder
    .addCase(alertStatusChanged, (_status, { payload }) => payload)
    .addMatcher(hasTimerPayload, () => null);
});
