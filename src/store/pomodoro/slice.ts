import { createReducer } from '@reduxjs/toolkit';
import type { TimerAlertResult } from '../../services/notifications';
import { INITIAL_POMODORO_TIMER } from '../../types/pomodoro';

export const pomodoroTimerReducer = createReducer(INITIAL_POMODORO_TIMER, () => {});
export const pomodoroAlertReducer = createReducer<TimerAlertResult | null>(null, () => {});
