import type { PlatformOSType } from 'react-native';
import { SEEK_BACK_SECONDS } from '../../../rules/playbackPosition';

export type TrackPlayerLibrary = typeof import('react-native-track-player');

const PROGRESS_INTERVAL_SECONDS = 0.25;

/** The native player outlives a JavaScript reload and rejects a second setup. */
function isAlreadyInitializedError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'player_already_initialized';
}

/** Rejects on Android while the app is in the background. Calls must not overlap. */
export async function setUpPlayer(library: TrackPlayerLibrary, platform: PlatformOSType) {
  const { default: trackPlayer, Capability, AppKilledPlaybackBehavior } = library;

  try {
    await trackPlayer.setupPlayer({
      // On iOS, `true` starts playback after a call even if the user had paused.
      autoHandleInterruptions: platform === 'android',
      androidAudioContentType: library.AndroidAudioContentType.Speech,
      iosCategoryMode: library.IOSCategoryMode.SpokenAudio,
    });
  } catch (error) {
    if (!isAlreadyInitializedError(error)) {
      throw error;
    }
  }

  await trackPlayer.updateOptions({
    capabilities: [Capability.Play, Capability.Pause, Capability.JumpBackward, Capability.Stop],
    compactCapabilities: [Capability.Play, Capability.Pause, Capability.JumpBackward],
    backwardJumpInterval: SEEK_BACK_SECONDS,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}
