import { POMODORO_PHASES, type PomodoroPhase } from '../types/pomodoro';
import { MAX_POMODORO_MINUTES, MIN_POMODORO_MINUTES, type Settings } from '../types/profile';
import { parseWholeNumber, validateWholeNumber } from './input';

const SETTING_NAMES = {
  work: 'pomodoroWorkMin',
  shortBreak: 'pomodoroShortMin',
  longBreak: 'pomodoroLongMin',
} as const;

export type PhaseTexts = Partial<Record<PomodoroPhase, string>>;

export function getPhaseMinutes(phase: PomodoroPhase, settings: Settings): number {
  return settings[SETTING_NAMES[phase]];
}

/** Parses typed minutes. Each phase in `texts` yields either a changed setting or an error. */
export function parseLengths(texts: PhaseTexts) {
  const changes: Partial<Settings> = {};
  const errors: PhaseTexts = {};
  for (const phase of POMODORO_PHASES) {
    const text = texts[phase];
    if (text === undefined) {
      continue;
    }
    const minutes = parseWholeNumber(text, MIN_POMODORO_MINUTES, MAX_POMODORO_MINUTES);
    if (minutes === null) {
      errors[phase] = validateWholeNumber(text, MIN_POMODORO_MINUTES, MAX_POMODORO_MINUTES);
    } else {
      changes[SETTING_NAMES[phase]] = minutes;
    }
  }
  return { changes, errors };
}
