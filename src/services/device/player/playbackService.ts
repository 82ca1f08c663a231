import type { DevicePlayer } from './audioPlayer';
import type { TrackPlayerLibrary } from './setup';

/** Returns the task that connects lock-screen controls and iOS interruptions to `player`. */
export function createPlaybackService(library: TrackPlayerLibrary, player: DevicePlayer) {
  const { default: trackPlayer, Event } = library;
  let hasStarted = false;

  return async function runPlaybackService(): Promise<void> {
    // Android runs this task again for every start command that its service receives.
    if (hasStarted) {
      return;
    }
    hasStarted = true;

    trackPlayer.addEventListener(Event.RemotePlay, () => player.play());
    trackPlayer.addEventListener(Event.RemotePause, () => player.pause());
    trackPlayer.addEventListener(Event.RemoteStop, () => player.stopFromRemote());
    trackPlayer.addEventListener(Event.RemoteJumpBackward, ({ interval }) =>
      player.jumpBackward(interval),
    );
    trackPlayer.addEventListener(Event.RemoteDuck, ({ paused }) => {
      if (paused) {
        player.pause();
      }
    });
  };
}
