import { CORRUPT_SOURCE, MISSING_SOURCE } from './support/fakeTrackPlayer';
import { advanceSeconds, createPlayerFixture, createPlayingFixture, TRACK } from './support/player';

const NEXT_TRACK = { ...TRACK, source: 2, title: 'Body scan' };

describe.each(['android', 'ios'])('setup on %s', platform => {
  test('commands before the first load resolve without setting the player up', async () => {
    const { player, library } = createPlayerFixture(platform);
    await Promise.all([
      player.play(),
      player.pause(),
      player.seekTo(5),
      player.setVolume(0.5),
      player.stop(),
    ]);

    expect(library.default.setupPlayer).not.toHaveBeenCalled();
  });

  test('tracks share one setup', async () => {
    const { player, library } = await createPlayingFixture(platform);
    player.load(NEXT_TRACK);
    await advanceSeconds(1);

    expect(library.default.setupPlayer).toHaveBeenCalledTimes(1);
  });

  test('a native player that is already set up is reused', async () => {
    const { player, library, native } = createPlayerFixture(platform);
    await library.default.setupPlayer({});
    await player.load(TRACK);

    expect(native.queue).toHaveLength(1);
  });

  test('a volume set before the first load applies to that track', async () => {
    const { player, native } = createPlayerFixture(platform);
    await player.setVolume(0.4);
    await player.load(TRACK);

    expect(native.volume).toBe(0.4);
  });
});

describe.each(['android', 'ios'])('playback on %s', platform => {
  test('a loaded track stays paused', async () => {
    const { player, native, statuses } = createPlayerFixture(platform);
    await player.load(TRACK);
    await advanceSeconds(1);

    expect(native.position).toBe(0);
    expect(statuses).toEqual([]);
  });

  test('commands that are not awaited run in call order', async () => {
    const { player, statuses, positions } = createPlayerFixture(platform);
    player.load(TRACK);
    player.seekTo(10);
    player.play();
    await advanceSeconds(1.1);

    expect(statuses).toEqual(['playing']);
    expect(positions).toEqual([10.25, 10.5, 10.75, 11]);
  });

  test('the volume changes during playback', async () => {
    const { player, native } = await createPlayingFixture(platform);
    await player.setVolume(0.2);

    expect(native.volume).toBe(0.2);
  });

  test('a seek while paused emits no progress', async () => {
    const { player, positions } = await createPlayingFixture(platform);
    player.pause();
    await advanceSeconds(1);
    player.seekTo(30);
    await advanceSeconds(1);

    expect(positions).toEqual([]);
  });

  test('a track emits ended once', async () => {
    const { player, statuses } = await createPlayingFixture(platform);
    await advanceSeconds(60);
    player.play();
    await advanceSeconds(5);

    expect(statuses).toEqual(['ended']);
  });

  test('a looping track restarts without a status event', async () => {
    const { statuses, positions } = await createPlayingFixture(platform, {
      ...TRACK,
      isLooping: true,
    });
    await advanceSeconds(61);

    expect(statuses).toEqual([]);
    expect(positions.at(-1)).toBe(2);
  });

  test('stop unloads the track without an event', async () => {
    const { player, native, statuses } = await createPlayingFixture(platform);
    player.stop();
    await advanceSeconds(5);

    expect(native.queue).toEqual([]);
    expect(statuses).toEqual([]);
  });

  test('a removed listener receives no events', async () => {
    const { unsubscribe, positions } = await createPlayingFixture(platform);
    unsubscribe();
    await advanceSeconds(1);

    expect(positions).toEqual([]);
  });
});

describe.each(['android', 'ios'])('replacing a track on %s', platform => {
  test('a load directly after stop keeps the new track', async () => {
    const { player, native } = await createPlayingFixture(platform);
    player.stop();
    player.load(NEXT_TRACK);
    await advanceSeconds(1);

    expect(native.queue).toMatchObject([{ url: 2, title: 'Body scan' }]);
  });

  test('the end of the previous track is not reported for the new one', async () => {
    const { player, native, statuses, positions } = await createPlayingFixture(platform);
    native.eventDelayMs = 100;
    native.position = 59.75;
    await advanceSeconds(0.2);
    expect(native.state).toBe('ended');

    player.load(NEXT_TRACK);
    player.play();
    await advanceSeconds(1);

    expect(statuses).toEqual(['playing']);
    expect(positions[0]).toBe(0.25);
  });

  test('a seek on a track that never finished loading does not move the new one', async () => {
    const { player, native } = createPlayerFixture(platform);
    await player.load(TRACK);
    await player.seekTo(30);
    player.load(NEXT_TRACK);
    await advanceSeconds(1);

    expect(native.position).toBe(0);
  });

  test('a track that is stopped while it loads never plays', async () => {
    const { player, native } = await createPlayingFixture(platform);
    player.load(NEXT_TRACK);
    player.play();
    await Promise.resolve();
    player.stop();
    await advanceSeconds(1);

    expect(native).toMatchObject({ queue: [], playWhenReady: false });
  });
});

describe.each(['android', 'ios'])('unplayable files on %s', platform => {
  test('a rejected file rejects load', async () => {
    const { player } = createPlayerFixture(platform);

    await expect(player.load({ ...TRACK, source: MISSING_SOURCE })).rejects.toThrow(
      'invalid_track_object',
    );
  });

  test('play after a failed load does not start the next track', async () => {
    const { player, native } = createPlayerFixture(platform);
    await Promise.allSettled([player.load({ ...TRACK, source: MISSING_SOURCE }), player.play()]);
    await player.load(TRACK);

    expect(native.playWhenReady).toBe(false);
  });

  test('a corrupt file emits one error', async () => {
    const { player, statuses } = createPlayerFixture(platform);
    player.load({ ...TRACK, source: CORRUPT_SOURCE });
    player.play();
    await advanceSeconds(1);

    expect(statuses).toEqual(['error']);
  });
});

test('a setup that Android refuses in the background is retried by the next load', async () => {
  const { player, native } = createPlayerFixture('android');
  native.isAppInBackground = true;
  await expect(player.load(TRACK)).rejects.toThrow('android_cannot_setup_player_in_background');

  native.isAppInBackground = false;
  await player.load(TRACK);

  expect(native.queue).toHaveLength(1);
});

test('the first track skips the slow Android reset', async () => {
  const { library } = await createPlayingFixture('android');

  expect(library.default.reset).not.toHaveBeenCalled();
});
