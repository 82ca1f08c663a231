import { INITIAL_POMODORO_TIMER, type PomodoroPhase, type PomodoroTimer } from '../types/pomodoro';
import type { SessionReport } from './sessions';

export const BLOCKS_PER_CYCLE = 4;

type StartedTimer = Exclude<PomodoroTimer, { status: 'idle' }>;
type RunningTimer = Extract<PomodoroTimer, { status: 'running' }>;

export type TimerCommand =
  /** Starts an idle block with `durationMs`. A paused block resumes with its own duration. */
  | { type: 'start'; durationMs: number }
  | { type: 'pause' }
  | { type: 'reset' }
  | { type: 'restartCycle' }
  | { type: 'selectPhase'; phase: PomodoroPhase }
  /** Ends a block that is due. `previousRemainingMs` is the last known remaining time. */
  | { type: 'checkClock'; previousRemainingMs: number };

/** From 0 to `timer.durationMs`, for any `nowMs`. */
export function getRemainingMs(timer: StartedTimer, nowMs: number): number {
  const remainingMs = timer.status === 'paused' ? timer.remainingMs : timer.endsAtMs - nowMs;
  return Math.min(Math.max(remainingMs, 0), timer.durationMs);
}

function createIdleTimer(phase: PomodoroPhase, blockCount: number): PomodoroTimer {
  // A work block after a full cycle begins a new cycle, also if the long break was skipped.
  const completedBlockCount = phase === 'work' ? blockCount % BLOCKS_PER_CYCLE : blockCount;
  return { status: 'idle', phase, completedBlockCount };
}

function pickBlockFields({ phase, completedBlockCount, startedAt, durationMs }: StartedTimer) {
  return { phase, completedBlockCount, startedAt, durationMs };
}

function startBlock(timer: PomodoroTimer, durationMs: number, nowMs: number): PomodoroTimer {
  if (timer.status === 'idle') {
    const startedAt = new Date(nowMs).toISOString();
    return { ...timer, status: 'running', startedAt, durationMs, endsAtMs: nowMs + durationMs };
  }
  return timer.status === 'paused'
    ? { ...pickBlockFields(timer), status: 'running', endsAtMs: nowMs + timer.remainingMs }
    : timer;
}

function pauseBlock(timer: PomodoroTimer, nowMs: number): PomodoroTimer {
  return timer.status === 'running'
    ? { ...pickBlockFields(timer), status: 'paused', remainingMs: getRemainingMs(timer, nowMs) }
    : timer;
}

function finishBlock({ phase, completedBlockCount }: PomodoroTimer): PomodoroTimer {
  if (phase !== 'work') {
    return createIdleTimer('work', phase === 'longBreak' ? 0 : completedBlockCount);
  }
  const blockCount = completedBlockCount + 1;
  return createIdleTimer(blockCount < BLOCKS_PER_CYCLE ? 'shortBreak' : 'longBreak', blockCount);
}

function checkClock(timer: PomodoroTimer, previousRemainingMs: number, nowMs: number) {
  if (timer.status !== 'running') {
    return timer;
  }
  if (nowMs >= timer.endsAtMs) {
    return finishBlock(timer);
  }
  // The remaining time can only grow if the clock stepped back. The end time then moves with it.
  const latestEndMs = nowMs + Math.min(previousRemainingMs, timer.durationMs);
  return timer.endsAtMs > latestEndMs ? { ...timer, endsAtMs: latestEndMs } : timer;
}

/** Returns `timer` itself if `command` does not apply to its status. */
export function reduceTimer(
  timer: PomodoroTimer,
  command: TimerCommand,
  nowMs: number,
): PomodoroTimer {
  switch (command.type) {
    case 'start':
      return startBlock(timer, command.durationMs, nowMs);
    case 'pause':
      return pauseBlock(timer, nowMs);
    case 'reset':
      return createIdleTimer(timer.phase, timer.completedBlockCount);
    case 'restartCycle':
      return INITIAL_POMODORO_TIMER;
    case 'selectPhase':
      return command.phase === timer.phase
        ? timer
        : createIdleTimer(command.phase, timer.completedBlockCount);
    case 'checkClock':
      return checkClock(timer, command.previousRemainingMs, nowMs);
  }
}

/** The id derives from `startedAt`, so a block that is finished twice is recorded once. */
export function createBlockReport({
  startedAt,
  durationMs,
  endsAtMs,
}: RunningTimer): SessionReport {
  const durationSeconds = Math.round(durationMs / 1000);
  return {
    id: `pomodoro-${startedAt}`,
    techniqueId: 'pomodoro',
    startedAt,
    secondsListened: durationSeconds,
    durationSeconds,
    lastActiveAtMs: endsAtMs,
  };
}
