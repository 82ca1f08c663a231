import { resetProgress } from '../../src/store/persistence/thunks';
import { runTimerCommand, startTimer } from '../../src/store/pomodoro/thunks';
import { activateAfter, launchRunningTimer, MINUTE_MS } from '../support/pomodoro';
import { createDiaryRecord, NOW } from '../support/records';
import { failOperation, launchWithFailedReads, recoverStorage } from '../support/storage';
import { flushPromises, launchStore } from '../support/store';

const END_TIME = new Date(NOW.getTime() + 25 * MINUTE_MS);

test('the alert is set for the end time and holds no text of the user', async () => {
  const { services } = await launchRunningTimer({
    records: { diaryEntries: [createDiaryRecord()] },
  });

  expect(services.timerAlert.scheduled).toEqual({
    time: END_TIME,
    text: 'Your work block is done. A break is waiting.',
  });
});

test('starting twice sets one alert', async () => {
  const { store, services } = await launchRunningTimer();
  store.dispatch(startTimer());
  await flushPromises();

  expect(services.timerAlert.set).toHaveBeenCalledTimes(1);
});

test.each([
  ['pausing', runTimerCommand({ type: 'pause' })],
  ['resetting the block', runTimerCommand({ type: 'reset' })],
  ['switching to a break', runTimerCommand({ type: 'selectPhase', phase: 'shortBreak' })],
  ['resetting all progress', resetProgress()],
])('%s cancels the alert', async (_name, thunk) => {
  const { store, services } = await launchRunningTimer();
  store.dispatch(thunk);
  await flushPromises();

  expect(services.timerAlert.scheduled).toBeNull();
});

test('a failed reset that removed the timer cancels the alert', async () => {
  const { store, services, storage } = await launchRunningTimer();
  failOperation(storage, 'remove', ['dailyQuests']);
  await store.dispatch(resetProgress());
  await flushPromises();

  expect(services.timerAlert.scheduled).toBeNull();
});

test('a launch without a running block cancels an alert left by an earlier launch', async () => {
  const { services } = await launchStore({
    configureServices: ({ timerAlert }) => timerAlert.set(END_TIME, 'Stale alert'),
  });

  expect(services.timerAlert.scheduled).toBeNull();
});

test('a running block that is read on a retry gets its alert', async () => {
  const { storage } = await launchRunningTimer();
  const app = await launchWithFailedReads(storage.values, ['pomodoroTimer']);
  await recoverStorage(app);

  expect(app.services.timerAlert.scheduled).toMatchObject({ time: END_TIME });
});

test('the natural end of a block does not cancel its alert', async () => {
  const { services } = await launchRunningTimer();
  await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

  expect(services.timerAlert.scheduled).toMatchObject({ time: END_TIME });
});

test('activation just before the end does not replace the alert', async () => {
  const app = await launchRunningTimer();
  await activateAfter(app, 25 * MINUTE_MS - 2000);

  expect(app.services.timerAlert.set).toHaveBeenCalledTimes(1);
});

test('the alert moves with a clock that steps back', async () => {
  const app = await launchRunningTimer();
  await activateAfter(app, -60 * MINUTE_MS);

  expect(app.services.timerAlert.scheduled.time).toEqual(new Date(Date.now() + 25 * MINUTE_MS));
});

test('a denial that arrives after a pause reports no alert status', async () => {
  const denyAfterPrompt = () => new Promise(resolve => setTimeout(resolve, 5000, 'denied'));
  const { store } = await launchRunningTimer({
    configureServices: ({ timerAlert }) => timerAlert.set.mockImplementation(denyAfterPrompt),
  });
  store.dispatch(runTimerCommand({ type: 'pause' }));
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.getState().pomodoroAlert).toBeNull();
});

test('permission granted in the system settings sets the alert on activation', async () => {
  const app = await launchRunningTimer({
    configureServices: ({ timerAlert }) => (timerAlert.result = 'denied'),
  });
  app.services.timerAlert.result = 'exact';
  await activateAfter(app, MINUTE_MS);

  expect(app.services.timerAlert.scheduled.time).toEqual(END_TIME);
});

test('a block still ends if setting its alert rejects', async () => {
  const app = await launchRunningTimer({
    configureServices: ({ timerAlert }) => timerAlert.set.mockRejectedValue(new Error('Injected')),
  });
  await activateAfter(app, 25 * MINUTE_MS);

  expect(app.store.getState().techniqueSessions).toHaveLength(1);
});

test('a rejected cancellation warns that the alert may still sound', async () => {
  const { store, services } = await launchRunningTimer();
  services.timerAlert.cancel.mockRejectedValue(new Error('Injected'));
  store.dispatch(runTimerCommand({ type: 'pause' }));
  await flushPromises();

  expect(store.getState().feedback.toast.message).toContain('alert may still sound');
});
