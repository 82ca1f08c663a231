import type { AudioPlayer, AudioTrack, PlayerEvent } from '../../player';
import { createTaskQueue } from '../../taskQueue';
import type { NativePlayer } from './nativePlayer';
import { createTrackReporter, type TrackReporter } from './trackReporter';

/** Adds the commands that only the lock screen sends. */
export interface DevicePlayer extends AudioPlayer {
  jumpBackward(intervalSeconds: number): Promise<void>;
  stopFromRemote(): Promise<void>;
}

export function createAudioPlayer(nativePlayer: NativePlayer): DevicePlayer {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<(event: PlayerEvent) => void>();
  /** Changes synchronously in `load` and `stop`, ahead of the queued native calls. */
  let currentTrack: TrackReporter | null = null;
  let volume = 1;

  function emitEvent(event: PlayerEvent): void {
    [...listeners].forEach(listener => listener(event));
  }

  /** Skips `command` if there is no track, or if the track is replaced while `command` waits. */
  function enqueueTrackCommand(command: (track: TrackReporter) => Promise<void>): Promise<void> {
    const track = currentTrack;
    return enqueueTask(async () => {
      if (track && track === currentTrack) {
        await command(track);
      }
    });
  }

  /** Native events name no track and can arrive late, so the status is read back in the queue. */
  function refreshStatus(): void {
    enqueueTrackCommand(async track => {
      track.reportStatus(await nativePlayer.readStatus().catch(() => 'error' as const));
    });
  }

  function load(audioTrack: AudioTrack): Promise<void> {
    const track = createTrackReporter(event => {
      if (track === currentTrack) {
        emitEvent(event);
      }
    });
    currentTrack = track;
    return enqueueTrackCommand(async () => {
      try {
        await nativePlayer.load(audioTrack);
        await nativePlayer.setVolume(volume);
      } catch (error) {
        // The failure of a replaced track must not be mistaken for a failure of its successor.
        if (track === currentTrack) {
          currentTrack = null;
          throw error;
        }
      }
    });
  }

  function play(): Promise<void> {
    return enqueueTrackCommand(async track => {
      await nativePlayer.play();
      track.recordPlayRequest();
      refreshStatus();
    });
  }

  function stop(): Promise<void> {
    currentTrack = null;
    return enqueueTask(nativePlayer.unload);
  }

  nativePlayer.addStatusListener(refreshStatus);
  nativePlayer.addProgressListener(positionSeconds =>
    currentTrack?.reportProgress(positionSeconds),
  );

  return {
    load,
    play,
    stop,
    pause: () => enqueueTrackCommand(nativePlayer.pause),
    seekTo: positionSeconds => enqueueTrackCommand(() => nativePlayer.seekTo(positionSeconds)),
    setVolume(nextVolume) {
      volume = nextVolume;
      return enqueueTrackCommand(() => nativePlayer.setVolume(volume));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    jumpBackward(intervalSeconds) {
      return enqueueTrackCommand(async () => {
        await nativePlayer.seekTo((await nativePlayer.readPosition()) - intervalSeconds);
      });
    },
    async stopFromRemote() {
      if (currentTrack) {
        const stopResult = stop();
        emitEvent({ type: 'stopped' });
        await stopResult;
      }
    },
  };
}
