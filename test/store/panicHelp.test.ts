import { createAppStore } from '../../src/store/createAppStore';
import { celebrationStarted, toastShown } from '../../src/store/feedback/slice';
import { launchApp } from '../../src/store/lifecycle';
import { guideStopped } from '../../src/store/playback/slice';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createTestServices } from '../standIns/services';
import {
  advanceSeconds,
  getPositionSeconds,
  getSessions,
  playGuide,
  WITHOUT_RECORDINGS,
} from '../support/playback';
import { activateAfter, launchRunningTimer, MINUTE_MS } from '../support/pomodoro';
import { createSeededStorage, flushPromises, launchStore } from '../support/store';

const PANIC_HELP = { techniqueId: 'panic-breathing', isPanicHelp: true };
const NO_FEEDBACK = { toast: null, celebratedLevel: null };

describe.each([
  ['with a recording', {}],
  ['without a recording', WITHOUT_RECORDINGS],
])('Panic help %s', (_name, options) => {
  test('restarts its 240-second script at the end', async () => {
    const app = await launchStore(options);
    await playGuide(app, 250, PANIC_HELP);

    expect(getPositionSeconds(app)).toBeCloseTo(10);
  });

  test('saves one session for several loops', async () => {
    const app = await launchStore(options);
    await playGuide(app, 500, PANIC_HELP);
    app.store.dispatch(guideStopped());

    expect(getSessions(app)).toMatchObject([{ secondsListened: 240, xpAwarded: 5 }]);
  });

  test.each([
    [0.9, 0],
    [1, 1],
  ])('closed after %d s saves %d session(s)', async (seconds, sessionCount) => {
    const app = await launchStore(options);
    await playGuide(app, seconds, PANIC_HELP);
    app.store.dispatch(guideStopped());

    expect(getSessions(app)).toHaveLength(sessionCount);
  });
});

test('a completed Panic help session is not announced', async () => {
  const app = await launchStore();
  await playGuide(app, 200, PANIC_HELP);
  app.store.dispatch(guideStopped());

  expect(app.store.getState().feedback).toMatchObject(NO_FEEDBACK);
});

test('a slow recording joins at the position of the circle', async () => {
  const app = await launchStore();
  app.services.player.loadDurationMs = 2000;
  await playGuide(app, 2.5, PANIC_HELP);

  expect(app.services.player.positionSeconds).toBeCloseTo(2.5);
});

test('a recording that never starts is abandoned without delaying the circle', async () => {
  const app = await launchStore();
  app.services.player.neverStarts = true;
  await playGuide(app, 3, PANIC_HELP);

  expect(app.store.getState().playback.audioStatus).toBe('failed');
  expect(getPositionSeconds(app)).toBeCloseTo(3);
});

test('a recording that loads after the timeout stays silent', async () => {
  const app = await launchStore();
  app.services.player.loadDurationMs = 5000;
  await playGuide(app, 6, PANIC_HELP);

  expect(app.services.player.isPlaying).toBe(false);
});

test('a recording that loops after 130 of 240 seconds counts as 130 seconds', async () => {
  const app = await launchStore();
  await playGuide(app, 130, PANIC_HELP);
  await app.services.player.seekTo(0);
  await advanceSeconds(1);
  app.store.dispatch(guideStopped());

  expect(getSessions(app)).toMatchObject([{ secondsListened: 130, xpAwarded: 0 }]);
});

test('Panic help dismisses a toast and a level celebration', async () => {
  const app = await launchStore();
  app.store.dispatch(toastShown({ tone: 'success', message: '+20 XP' }));
  app.store.dispatch(celebrationStarted(2));
  await playGuide(app, 0, PANIC_HELP);

  expect(app.store.getState().feedback).toMatchObject(NO_FEEDBACK);
});

test('a guide that Panic help interrupts keeps its XP without a success vibration', async () => {
  const app = await launchStore();
  await playGuide(app, 100, { techniqueId: 'stop' });
  await playGuide(app, 1, PANIC_HELP);

  expect(getSessions(app)).toMatchObject([{ techniqueId: 'stop', xpAwarded: 5 }]);
  expect(app.services.haptics.trigger).not.toHaveBeenCalled();
});

test('a Pomodoro block that ends during Panic help gives no success vibration', async () => {
  const app = await launchRunningTimer();
  await playGuide(app, 1, PANIC_HELP);
  await activateAfter(app, 25 * MINUTE_MS);

  expect(getSessions(app)).toMatchObject([{ techniqueId: 'pomodoro' }]);
  expect(app.services.haptics.trigger).not.toHaveBeenCalled();
});

test('Panic help saves nothing before onboarding', async () => {
  const app = await launchStore({ storage: createMemoryStorage() });
  await playGuide(app, 200, PANIC_HELP);
  app.store.dispatch(guideStopped());
  await flushPromises();

  expect(await app.storage.keys()).toEqual([]);
});

test('a session that ends before the records load is saved once they have', async () => {
  const app = { store: createAppStore(createTestServices(createSeededStorage())) };
  await playGuide(app, 2, PANIC_HELP);
  app.store.dispatch(guideStopped());
  await app.store.dispatch(launchApp());
  await flushPromises();

  expect(getSessions(app)).toMatchObject([{ secondsListened: 2 }]);
});
