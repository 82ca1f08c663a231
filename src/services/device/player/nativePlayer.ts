import type { PlatformOSType } from 'react-native';
import type { AudioTrack } from '../../player';
import { setUpPlayer, type TrackPlayerLibrary } from './setup';

export type PlayerStatus = 'paused' | 'buffering' | 'playing' | 'ended' | 'error';
export type NativePlayer = ReturnType<typeof createNativePlayer>;

/**
 * Presents track-player's queue as a single track. Calls must not overlap, and every command
 * except `load` and `unload` requires a loaded track.
 */
export function createNativePlayer(library: TrackPlayerLibrary, platform: PlatformOSType) {
  const { default: trackPlayer, Event, RepeatMode, State } = library;
  let isSetUp = false;
  let hasTrack = false;

  async function unload(): Promise<void> {
    // On Android, `reset` takes 300 ms even if the queue is empty.
    if (hasTrack) {
      await trackPlayer.reset();
      hasTrack = false;
    }
  }

  async function load({ source, title, durationSeconds, isLooping }: AudioTrack): Promise<void> {
    // Setup is deferred to the first track, because on Android it acquires an untimed wake lock.
    if (!isSetUp) {
      await setUpPlayer(library, platform);
      isSetUp = true;
    }
    await unload();
    // On iOS, `RepeatMode.Track` pauses at each repeat and resumes from an uncancellable timer.
    await trackPlayer.setRepeatMode(isLooping ? RepeatMode.Queue : RepeatMode.Off);
    // `add` resolves an asset id although its type omits it. The library's `load` crashes on one.
    const url = source as string;
    await trackPlayer.add({ url, title, artist: 'Fourleaf', duration: durationSeconds });
    hasTrack = true;
    // iOS would apply a seek that the previous track received before it finished loading.
    await trackPlayer.seekTo(0);
  }

  async function readStatus(): Promise<PlayerStatus> {
    const { state } = await trackPlayer.getPlaybackState();
    if (state === State.Error) {
      return 'error';
    }
    if (state === State.Ended) {
      return 'ended';
    }
    // When headphones disconnect, iOS clears `playWhenReady` but can remain in `State.Playing`.
    if (!(await trackPlayer.getPlayWhenReady())) {
      return 'paused';
    }
    return state === State.Playing ? 'playing' : 'buffering';
  }

  return {
    load,
    unload,
    readStatus,
    readPosition: async () => (await trackPlayer.getProgress()).position,
    play: () => trackPlayer.play(),
    pause: () => trackPlayer.pause(),
    seekTo: (positionSeconds: number) => trackPlayer.seekTo(Math.max(0, positionSeconds)),
    setVolume: (volume: number) => trackPlayer.setVolume(volume),

    addStatusListener(listener: () => void): void {
      trackPlayer.addEventListener(Event.PlaybackState, listener);
      trackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, listener);
    },
    addProgressListener(listener: (positionSeconds: number) => void): void {
      trackPlayer.addEventListener(Event.PlaybackProgressUpdated, event =>
        listener(event.position),
      );
    },
  };
}
