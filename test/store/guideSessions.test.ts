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
import { launchStore, readStoredData } from '../support/store';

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
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 5000);
  jest.setSystemTime(Date.now() + 60_000);
  await advanceSeconds(0.1);
  clockSpy.mockRestore();

  expect(getPositionSeconds(app)).toBeCloseTo(70.1);
});
