import { activateApp } from '../../src/store/lifecycle';
import { startTimer } from '../../src/store/pomodoro/thunks';
import { flushPromises, launchStore } from './store';

export const MINUTE_MS = 60_000;

/** Launches the store and starts a work block of 25 minutes. Takes the options of `launchStore`. */
export async function launchRunningTimer(options = {}) {
  const app = await launchStore(options);
  app.store.dispatch(startTimer());
  await flushPromises();
  return app;
}

/** Moves the clock by `offsetMs` without running timers, then activates the app. */
export async function activateAfter({ store }, offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
  store.dispatch(activateApp());
  await flushPromises();
}
