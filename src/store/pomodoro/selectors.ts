import { getPhaseMinutes } from '../../rules/pomodoroLengths';
import type { PomodoroTimer } from '../../types/pomodoro';
import { selectSettings } from '../profile/selectors';
import type { RootState } from '../types';
import type { AlertStatus } from './slice';

export function selectTimer(state: RootState): PomodoroTimer {
  return state.pomodoroTimer;
}

export function selectAlertStatus(state: RootState): AlertStatus | null {
  return state.pomodoroAlert;
}

/** A started block keeps its duration when the lengths in the settings change. */
export function selectBlockDurationMs(state: RootState): number {
  const timer = selectTimer(state);
  return timer.status === 'idle'
    ? getPhaseMinutes(timer.phase, selectSettings(state)) * 60_000
    : timer.durationMs;
}
