import { settingsChanged } from '../../src/store/events';
import { guideStopped } from '../../src/store/playback/slice';
import { togglePlayback } from '../../src/store/playback/thunks';
import { advanceSeconds, getPositionSeconds, getSessions, playGuide } from '../support/playback';
import { launchStore } from '../support/store';

let app;
let player;

beforeEach(async () => {
  app = await launchStore();
  player = app.services.player;
});

function getPlayback() {
  return app.store.getState().playback;
}

test('a recording starts at the volume of the Profile', async () => {
  app.store.dispatch(settingsChanged({ volume: 0.4 }));
  await playGuide(app, 1);

  expect(player).toMatchObject({ isPlaying: true, volume: 0.4 });
});

test('a volume change applies during playback', async () => {
  await playGuide(app, 1);
  app.store.dispatch(settingsChanged({ volume: 0.2 }));

  expect(player.volume).toBe(0.2);
});

test('a pause from the lock screen pauses the guide', async () => {
  await playGuide(app, 5);
  await player.pause();

  expect(getPlayback().status).toBe('paused');
});

test('a stop from the lock screen saves what was heard', async () => {
  await playGuide(app, 5);
  player.emitEvent({ type: 'stopped' });

  expect(getSessions(app)).toMatchObject([{ secondsListened: 5, completed: false }]);
});

test('the position freezes when progress events stop', async () => {
  await playGuide(app, 5);
  player.stopProgress();
  await advanceSeconds(60);

  expect(Math.floor(getPositionSeconds(app))).toBe(5);
});

test('player events alone complete a session while timers are stopped', async () => {
  await playGuide(app, 1);
  player.emitEvent({ type: 'progress', positionSeconds: 299.75 });
  player.emitEvent({ type: 'ended' });

  expect(getSessions(app)).toMatchObject([{ secondsListened: 300, xpAwarded: 5 }]);
});

test('a late event of the previous track does not affect the next guide', async () => {
  await playGuide(app, 1);
  const nextGuide = playGuide(app, 1, { techniqueId: 'stop' });
  player.emitEvent({ type: 'ended' });
  await nextGuide;

  expect(getPlayback()).toMatchObject({ techniqueId: 'stop', status: 'playing' });
});

test.each([
  ['paused', togglePlayback],
  ['stopped', guideStopped],
])('a guide %s while its recording loads stays silent', async (_name, createAction) => {
  const elapsedTime = playGuide(app, 5);
  app.store.dispatch(createAction());
  await elapsedTime;

  expect(player.isPlaying).toBe(false);
});

describe('timed captions take over', () => {
  test('if the recording fails to load', async () => {
    player.failsOnLoad = true;
    await playGuide(app, 2);

    expect(getPlayback().audioStatus).toBe('failed');
    expect(getPositionSeconds(app)).toBeCloseTo(2);
  });

  test('from the beginning if the recording has not started after 3 seconds', async () => {
    player.neverStarts = true;
    await playGuide(app, 5);

    expect(getPlayback().audioStatus).toBe('failed');
    expect(getPositionSeconds(app)).toBeCloseTo(2);
  });

  test('at the position of a playback error', async () => {
    await playGuide(app, 30);
    player.emitEvent({ type: 'error' });
    await advanceSeconds(2);

    expect(player.isPlaying).toBe(false);
    expect(getPositionSeconds(app)).toBeCloseTo(32);
  });

  test('at the end of a truncated recording', async () => {
    await playGuide(app, 30);
    player.emitEvent({ type: 'ended' });
    await advanceSeconds(2);

    expect(getPlayback()).toMatchObject({ status: 'playing', audioStatus: 'failed' });
    expect(getPositionSeconds(app)).toBeCloseTo(32);
  });
});

test('a recording truncated at 30 of 300 seconds counts as 30 seconds', async () => {
  await playGuide(app, 30);
  player.emitEvent({ type: 'ended' });
  app.store.dispatch(guideStopped());

  expect(getSessions(app)).toMatchObject([{ secondsListened: 30, xpAwarded: 0 }]);
});

describe('the screen', () => {
  test('stays awake for a breathing guide until it is paused', async () => {
    await playGuide(app, 1);
    expect(app.services.screenAwake.activate).toHaveBeenCalledTimes(1);

    app.store.dispatch(togglePlayback());
    expect(app.services.screenAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('stays awake for timed captions', async () => {
    app.services.audioSources = {};
    await playGuide(app, 1, { techniqueId: 'body-scan' });

    expect(app.services.screenAwake.activate).toHaveBeenCalledTimes(1);
  });

  test('may lock during a recorded guide without a breathing pattern', async () => {
    await playGuide(app, 1, { techniqueId: 'body-scan' });

    expect(app.services.screenAwake.activate).not.toHaveBeenCalled();
  });
});
