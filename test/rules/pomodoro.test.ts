import fc from 'fast-check';
import { getRemainingMs, reduceTimer } from '../../src/rules/pomodoro';
import { parseLengths } from '../../src/rules/pomodoroLengths';
import {
  INITIAL_POMODORO_TIMER,
  POMODORO_PHASES,
  pomodoroTimerSchema,
} from '../../src/types/pomodoro';

const START_MS = Date.UTC(2026, 9, 14, 8);
const DURATION_MS = 25 * 60_000;
const START = { type: 'start', durationMs: DURATION_MS };
const CHECK_CLOCK = { type: 'checkClock', previousRemainingMs: Infinity };

function finishBlocks(blockCount) {
  let timer = INITIAL_POMODORO_TIMER;
  for (let index = 0; index < blockCount; index++) {
    timer = reduceTimer(reduceTimer(timer, START, START_MS), CHECK_CLOCK, START_MS + DURATION_MS);
  }
  return timer;
}

test('every fourth work block is followed by the long break', () => {
  const breakPhases = [1, 3, 5, 7, 9].map(blockCount => finishBlocks(blockCount).phase);

  expect(breakPhases).toEqual([
    'shortBreak',
    'shortBreak',
    'shortBreak',
    'longBreak',
    'shortBreak',
  ]);
});

test('the end of the long break begins a new cycle', () => {
  expect(finishBlocks(8)).toEqual(INITIAL_POMODORO_TIMER);
});

test('skipping the long break begins a new cycle', () => {
  const timer = reduceTimer(finishBlocks(7), { type: 'selectPhase', phase: 'work' }, START_MS);

  expect(timer).toEqual(INITIAL_POMODORO_TIMER);
});

test('reset keeps the phase and the finished blocks', () => {
  const runningTimer = reduceTimer(finishBlocks(3), START, START_MS);

  expect(reduceTimer(runningTimer, { type: 'reset' }, START_MS)).toEqual(finishBlocks(3));
});

test('selecting the current phase leaves a running block alone', () => {
  const timer = reduceTimer(INITIAL_POMODORO_TIMER, START, START_MS);

  expect(reduceTimer(timer, { type: 'selectPhase', phase: 'work' }, START_MS)).toBe(timer);
});

test('the remaining time never exceeds the duration after the clock steps back', () => {
  const timer = reduceTimer(INITIAL_POMODORO_TIMER, START, START_MS);

  expect(getRemainingMs(timer, START_MS - 3_600_000)).toBe(DURATION_MS);
});

test('any commands at any times yield a timer that can be stored', () => {
  const command = fc.constantFrom(
    START,
    CHECK_CLOCK,
    { type: 'pause' },
    { type: 'reset' },
    { type: 'restartCycle' },
    ...POMODORO_PHASES.map(phase => ({ type: 'selectPhase', phase })),
  );
  const offsetMs = fc.integer({ min: -3 * DURATION_MS, max: 3 * DURATION_MS });

  fc.assert(
    fc.property(fc.array(fc.record({ command, offsetMs }), { minLength: 20 }), steps => {
      let timer = INITIAL_POMODORO_TIMER;
      for (const step of steps) {
        timer = reduceTimer(timer, step.command, START_MS + step.offsetMs);
        expect(pomodoroTimerSchema.parse(timer)).toEqual(timer);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([' 30 ', '030', '30 min'])('the typed length "%s" is 30 minutes', text => {
  expect(parseLengths({ work: text })).toEqual({ changes: { pomodoroWorkMin: 30 }, errors: {} });
});

test('lengths of 5 and 60 minutes are accepted', () => {
  const { changes } = parseLengths({ shortBreak: '5', longBreak: '60' });

  expect(changes).toEqual({ pomodoroShortMin: 5, pomodoroLongMin: 60 });
});

test.each(['', '4', '61', '12.5', 'ten'])(
  'the typed length "%s" is refused with the range',
  text => {
    expect(parseLengths({ work: text })).toEqual({
      changes: {},
      errors: { work: 'Enter a whole number from 5 to 60.' },
    });
  },
);
