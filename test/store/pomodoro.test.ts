import { getRemainingMs } from '../../src/rules/pomodoro';
import { settingsChanged } from '../../src/store/events';
import { runTimerCommand, startTimer } from '../../src/store/pomodoro/thunks';
import { activateAfter, launchRunningTimer, MINUTE_MS } from '../support/pomodoro';
import { TODAY } from '../support/records';
import { launchStore, restartStore } from '../support/store';

const DAY_MINUTES = 24 * 60;

function getRemainingMinutes({ store }) {
  return getRemainingMs(store.getState().pomodoroTimer, Date.now()) / MINUTE_MS;
}

function advanceMinutes(minutes) {
  return jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
}

function restartAfterMinutes(app, minutes) {
  const launchTimeMs = Date.now() + minutes * MINUTE_MS;
  return restartStore(app, { configureServices: () => jest.setSystemTime(launchTimeMs) });
}

test('a work block ends as one completed session with no screen mounted', async () => {
  const { store } = await launchRunningTimer();
  await advanceMinutes(25);

  expect(store.getState().techniqueSessions).toMatchObject([
    { techniqueId: 'pomodoro', secondsListened: 1500, completed: true, xpAwarded: 5 },
  ]);
});

test('a kill 10 minutes into a block leaves 15 minutes', async () => {
  const app = await restartAfterMinutes(await launchRunningTimer(), 10);

  expect(getRemainingMinutes(app)).toBe(15);
});

test('a launch 5 hours later counts one block and has the break waiting', async () => {
  const { store } = await restartAfterMinutes(await launchRunningTimer(), 300);

  expect(store.getState()).toMatchObject({
    techniqueSessions: [{ completed: true }],
    pomodoroTimer: { status: 'idle', phase: 'shortBreak', completedBlockCount: 1 },
  });
});

test('a block that ended while the device was locked counts on activation', async () => {
  const app = await launchRunningTimer();
  await activateAfter(app, 30 * MINUTE_MS);

  expect(app.store.getState().techniqueSessions).toHaveLength(1);
});

test('a block found finished two days later counts for the day it ended', async () => {
  const { store } = await restartAfterMinutes(await launchRunningTimer(), 2 * DAY_MINUTES);

  expect(store.getState().techniqueSessions).toMatchObject([{ date: TODAY }]);
});

test('a block that ends while the clock is behind counts for the set on screen', async () => {
  const app = await launchStore();
  await activateAfter(app, -3 * DAY_MINUTES * MINUTE_MS);
  app.store.dispatch(startTimer());
  await activateAfter(app, DAY_MINUTES * MINUTE_MS);

  expect(app.store.getState().techniqueSessions).toMatchObject([{ date: TODAY }]);
});

test('a start just after the end of a work block gives the break its own length', async () => {
  const app = await launchRunningTimer();
  jest.setSystemTime(Date.now() + 25 * MINUTE_MS);
  app.store.dispatch(startTimer());

  expect(getRemainingMinutes(app)).toBe(5);
});

test('a block whose session is already stored is not recorded again', async () => {
  const app = await launchRunningTimer();
  const { pomodoroTimer } = app.store.getState();
  await activateAfter(app, 25 * MINUTE_MS);
  const { techniqueSessions } = app.store.getState();
  const { store } = await launchStore({ records: { pomodoroTimer, techniqueSessions } });

  expect(store.getState()).toMatchObject({ techniqueSessions, pomodoroTimer: { status: 'idle' } });
});

test('a second start does not move the end time', async () => {
  const app = await launchRunningTimer();
  await advanceMinutes(1);
  app.store.dispatch(startTimer());

  expect(getRemainingMinutes(app)).toBe(24);
});

test('a paused block resumes with its remaining time after a kill', async () => {
  const app = await launchRunningTimer();
  await advanceMinutes(1);
  app.store.dispatch(runTimerCommand({ type: 'pause' }));
  const restartedApp = await restartAfterMinutes(app, 300);
  restartedApp.store.dispatch(startTimer());

  expect(getRemainingMinutes(restartedApp)).toBe(24);
});

test('a block that is reset records no session', async () => {
  const app = await launchRunningTimer();
  await activateAfter(app, 24 * MINUTE_MS);
  app.store.dispatch(runTimerCommand({ type: 'reset' }));
  await advanceMinutes(2);

  expect(app.store.getState().techniqueSessions).toEqual([]);
});

test('a reset just after the end time still counts the block', async () => {
  const { store } = await launchRunningTimer();
  jest.setSystemTime(Date.now() + 25 * MINUTE_MS);
  store.dispatch(runTimerCommand({ type: 'reset' }));

  expect(store.getState().techniqueSessions).toHaveLength(1);
});

test('a break ends with a toast and no session', async () => {
  const pomodoroTimer = { status: 'idle', phase: 'shortBreak', completedBlockCount: 1 };
  const { store } = await launchRunningTimer({ records: { pomodoroTimer } });
  await advanceMinutes(5);

  expect(store.getState()).toMatchObject({
    techniqueSessions: [],
    feedback: { toast: { message: 'Your Pomodoro break is over.' } },
  });
});

test('a length edited mid-block does not change that block', async () => {
  const app = await launchRunningTimer();
  await activateAfter(app, 10 * MINUTE_MS);
  app.store.dispatch(settingsChanged({ pomodoroWorkMin: 5 }));
  await advanceMinutes(1);

  expect(getRemainingMinutes(app)).toBe(14);
});

test('a clock that steps back keeps the remaining time', async () => {
  const app = await launchRunningTimer();
  await activateAfter(app, 10 * MINUTE_MS);
  await activateAfter(app, -60 * MINUTE_MS);

  expect(getRemainingMinutes(app)).toBe(15);
});

test('a clock that steps back while the app is closed costs at most one block length', async () => {
  const app = await restartAfterMinutes(await launchRunningTimer(), -600);
  await activateAfter(app, 25 * MINUTE_MS);

  expect(app.store.getState().techniqueSessions).toHaveLength(1);
});
