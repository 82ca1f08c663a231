import type { AudioPlayer, AudioTrack, PlayerEvent } from '../../player';
import { createTaskQueue } from '../../taskQueue';
import type { NativePlayer } from './nativePlayer';
import { createTrackReporter, type TrackReporter } from './trackReporter';

/** Adds the commands that only the lock screen sends. */
export interface DevicePlayer extends AudioPlayer {
  jumpBackward(intervalSeconds: number): Promise<void>;
  stopFromRemote(): Promise<void>;
}

interface TrackHandle {
  reporter: TrackReporter;
  pendingSeekCount: number;
}

export function createAudioPlayer(nativePlayer: NativePlayer): DevicePlayer {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<(event: PlayerEvent) => void>();
  /** Changes synchronously in `load` and `stop`, ahead of the queued native calls. */
  let currentTrack: TrackHandle | null = null;
  let volume = 1;

  function emitEvent(event: PlayerEvent): void {
    [...listeners].forEach(listener => listener(event));
  }

  /** Skips `command` if there is no track, or if the track is replaced while `command` waits. */
  function enqueueTrackCommand(command: (track: TrackHandle) => Promise<void>): Promise<void> {
    const track = currentTrack;
    return enqueueTask(async () => {
      if (track && track === currentTrack) {
        await command(track);
      }
    });
  }

  /** Native events name no track and can arrive late, so the status is read back in the queue. */
  function refreshStatus(): void {
    enqueueTrackCommand(async ({ reporter }) => {
      reporter.reportStatus(await nativePlayer.readStatus().catch(() => 'error' as const));
    });
  }

  function load(audioTrack: AudioTrack): Promise<void> {
    const track: TrackHandle = {
      pendingSeekCount: 0,
      reporter: createTrackReporter(event => {
        if (track === currentTrack) {
          emitEvent(event);
        }
      }),
    };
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
    return enqueueTrackCommand(async ({ reporter }) => {
      await nativePlayer.play();
      reporter.recordPlayRequest();
      refreshStatus();
    });
  }

  async function seekTo(positionSeconds: number): Promise<void> {
    const track = currentTrack;
    if (!track) {
      return;
    }
    track.pendingSeekCount += 1;
    try {
      await enqueueTrackCommand(() => nativePlayer.seekTo(positionSeconds));
    } finally {
      track.pendingSeekCount -= 1;
    }
  }

  function stop(): Promise<void> {
    currentTrack = null;
    return enqueueTask(nativePlayer.unload);
  }

  nativePlayer.addStatusListener(refreshStatus);
  nativePlayer.addProgressListener(positionSeconds => {
    // A position sampled before a pending seek is already stale.
    if (currentTrack?.pendingSeekCount === 0) {
      currentTrack.reporter.reportProgress(positionSeconds);
    }
  });

  return {
    load,
    play,
    seekTo,
    stop,
    pause: () => enqueueTrackCommand(nativePlayer.pause),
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
