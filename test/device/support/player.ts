import { createAudioPlayer } from '../../../src/services/device/player/audioPlayer';
import { createNativePlayer } from '../../../src/services/device/player/nativePlayer';
import { createPlaybackService } from '../../../src/services/device/player/playbackService';
import { createFakeTrackPlayer } from './fakeTrackPlayer';

export const TRACK = { source: 1, title: 'Box breathing', durationSeconds: 60, isLooping: false };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** The real adapter over a fake library. `statuses` and `positions` record its events. */
export function createPlayerFixture(platform) {
  const fake = createFakeTrackPlayer(platform);
  const player = createAudioPlayer(createNativePlayer(fake.library, platform));
  const runPlaybackService = createPlaybackService(fake.library, player);
  const statuses = [];
  const positions = [];

  runPlaybackService();
  const unsubscribe = player.subscribe(event =>
    event.type === 'progress' ? positions.push(event.positionSeconds) : statuses.push(event.type),
  );
  return { ...fake, player, runPlaybackService, statuses, positions, unsubscribe };
}

/** A fixture that has played `track` for one second, with no events recorded yet. */
export async function createPlayingFixture(platform, track = TRACK) {
  const fixture = createPlayerFixture(platform);
  fixture.player.load(track);
  fixture.player.play();
  await advanceSeconds(1.1);
  fixture.statuses.length = 0;
  fixture.positions.length = 0;
  return fixture;
}
