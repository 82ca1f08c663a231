import type { PomodoroPhase } from '../../types/pomodoro';

export const PHASE_LABELS: Record<PomodoroPhase, string> = {
  work: 'Work',
  shortBreak: 'Short break',
  longBreak: 'Long break',
};
