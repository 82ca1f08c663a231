import { toastDismissed } from '../../src/store/feedback/slice';
import { resetProgress } from '../../src/store/persistence/thunks';
import { guideStopped, seekBackRequested } from '../../src/store/playback/slice';
import { stopOwnedGuide, togglePlayback } from '../../src/store/playback/thunks';
import {
  advanceSeconds,
  getPositionSeconds,
  getSessions,
  playGuide,
  WITHOUT_RECORDINGS,
} from '../support/playback';
import { createProfileRecord, TODAY } from '../support/records';
import { launchStore, readStoredData, restartStore } from '../support/store';

/** Moves the clock by `durationMs` without running timers, as on a locked phone, then ticks once. */
async function suspendTimers(durationMs) {
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 5000);
  jest.setSystemTime(Date.now() + durationMs);
  await advanceSeconds(0.1);
  clockSpy.mockRestore();
}

describe.each([
  ['a recorded guide', {}],
  ['a guide of timed captions', WITHOUT_RECORDINGS],
])('%s', (_name, options) => {
  let app;

  beforeEach(async () => {
    app = await launchStore(options);
  });

  test.each([
    [239, 0],
    [240, 5],
  ])('stopped after %d of 300 seconds gives %d XP', async (secondsListened, xpAwarded) => {
    await playGuide(app, secondsListened);
    app.store.dispatch(guideStopped());

    expect(getSessions(app)).toMatchObject([{ secondsListened, xpAwarded }]);
  });

  test('counts replayed seconds once', async () => {
    await playGuide(app, 15);
    for (let replayCount = 0; replayCount < 16; replayCount++) {
      app.store.dispatch(seekBackRequested());
      await advanceSeconds(15);
    }
    app.store.dispatch(guideStopped());

    expect(getSessions(app)).toMatchObject([{ secondsListened: 15 }]);
  });

  test('does not advance while paused', async () => {
    await playGuide(app, 10);
    app.store.dispatch(togglePlayback());
    await advanceSeconds(600);
    app.store.dispatch(togglePlayback());
    await advanceSeconds(2);

    expect(getPositionSeconds(app)).toBeCloseTo(12);
  });

  test('rewinds to 0 from within the first 15 seconds', async () => {
    await playGuide(app, 7);
    app.store.dispatch(seekBackRequested());
    await advanceSeconds(1);

    expect(getPositionSeconds(app)).toBeCloseTo(1);
  });

  test.each([-1, 1])('ignores a clock step of %d hour', async hours => {
    await playGuide(app, 10);
    jest.setSystemTime(Date.now() + hours * 3_600_000);
    await advanceSeconds(2);

    expect(getPositionSeconds(app)).toBeCloseTo(12);
  });

  test('that ends and is then closed stores one session', async () => {
    await playGuide(app, 301);
    app.store.dispatch(guideStopped());

    expect(await readStoredData(app, 'techniqueSessions')).toMatchObject([
      { techniqueId: 'diaphragmatic', secondsListened: 300, completed: true },
    ]);
  });

  test('killed after 240 of 300 seconds keeps its session and XP', async () => {
    await playGuide(app, 240);
    const { store } = await restartStore(app);

    expect(store.getState()).toMatchObject({
      techniqueSessions: [{ secondsListened: 240, completed: true }],
      profile: { totalXp: 5 },
    });
  });

  test('played to its end gives XP once', async () => {
    await playGuide(app, 301);

    expect(app.store.getState().profile.totalXp).toBe(5);
  });

  test('announces nothing before it ends', async () => {
    await playGuide(app, 299);

    expect(app.store.getState().feedback.toast).toBeNull();
    expect(app.services.haptics.trigger).not.toHaveBeenCalled();
  });

  test('announces its XP and achievement when it ends', async () => {
    await playGuide(app, 301);

    expect(app.store.getState().feedback.toast).toMatchObject({
      message: '+5 XP · Session complete',
      details: [expect.stringMatching(/^Achievement/)],
    });
  });

  test('saves nothing when progress is reset', async () => {
    await playGuide(app, 290);
    await app.store.dispatch(resetProgress());
    await advanceSeconds(20);

    expect(app.services.player.isPlaying).toBe(false);
    expect(await app.storage.keys()).toEqual([]);
  });
});

test('only three sessions a day give XP', async () => {
  const app = await launchStore(WITHOUT_RECORDINGS);
  for (let sessionCount = 0; sessionCount < 4; sessionCount++) {
    await playGuide(app, 120, { techniqueId: 'stop' });
  }

  expect(getSessions(app).map(({ xpAwarded }) => xpAwarded)).toEqual([5, 5, 5, 0]);
});

test('a session does not move the streak', async () => {
  const app = await launchStore();
  await playGuide(app, 120, { techniqueId: 'stop' });

  expect(app.store.getState().profile).toMatchObject({ totalXp: 5, currentStreak: 0 });
});

test('completion is judged on the chosen length', async () => {
  const app = await launchStore();
  await playGuide(app, 300, { techniqueId: 'beginner-meditation', minutes: 10 });
  app.store.dispatch(guideStopped());

  expect(getSessions(app)).toMatchObject([{ secondsListened: 300, completed: false }]);
});

test('a second start by the same owner does not restart the guide', async () => {
  const app = await launchStore();
  await playGuide(app, 1);
  await playGuide(app, 1);

  expect(getPositionSeconds(app)).toBeCloseTo(2);
});

test('an owner cannot stop a guide that replaced its own', async () => {
  const app = await launchStore();
  await playGuide(app, 1, { ownerId: 'first' });
  await playGuide(app, 1, { ownerId: 'second' });
  app.store.dispatch(stopOwnedGuide('first'));

  expect(app.services.player.isPlaying).toBe(true);
});

test('timed captions catch up after timers were suspended', async () => {
  const app = await launchStore(WITHOUT_RECORDINGS);
  await playGuide(app, 10);
  await suspendTimers(60_000);

  expect(getPositionSeconds(app)).toBeCloseTo(70.1);
});

test('timed captions that end while locked overnight count for the day they ran', async () => {
  const app = await launchStore(WITHOUT_RECORDINGS);
  await playGuide(app, 10);
  await suspendTimers(24 * 3_600_000);

  expect(getSessions(app)).toMatchObject([{ date: TODAY, completed: true }]);
});

test('a level reached during a guide is celebrated when the guide ends', async () => {
  const app = await launchStore({ records: { profile: createProfileRecord({ totalXp: 95 }) } });
  await playGuide(app, 299);
  expect(app.store.getState().feedback.celebratedLevel).toBeNull();
  await advanceSeconds(2);

  expect(app.store.getState().feedback.celebratedLevel).toBe(2);
});

test('an abandoned guide does not repeat the reward of the previous one', async () => {
  const app = await launchStore();
  await playGuide(app, 301);
  app.store.dispatch(toastDismissed());
  await playGuide(app, 10);
  app.store.dispatch(guideStopped());

  expect(app.store.getState().feedback.toast).toBeNull();
});

test('a reset discards the reward of the running guide', async () => {
  const app = await launchStore();
  await playGuide(app, 290);
  await app.store.dispatch(resetProgress());

  expect(app.store.getState().feedback.toast).toBeNull();
});
