import { getTechnique } from '../../content/techniques';
import { isCaptionMode } from '../../rules/captions';
import type { RootState } from '../types';
import type { Playback } from './slice';

/** The guide that is playing or paused. */
export function selectActivePlayback({ playback }: RootState): Playback | null {
  return playback?.status === 'finished' ? null : playback;
}

export function selectIsPanicHelpActive(state: RootState): boolean {
  return selectActivePlayback(state)?.isPanicHelp ?? false;
}

/** The guide that `ownerId` started, also once it has finished. */
export function selectOwnedPlayback({ playback }: RootState, ownerId: string): Playback | null {
  return playback?.ownerId === ownerId ? playback : null;
}

/** True while the user follows captions or the breathing circle. */
export function selectNeedsScreenAwake({ playback }: RootState): boolean {
  return (
    playback?.status === 'playing' &&
    (isCaptionMode(playback.audioStatus) || getTechnique(playback.techniqueId).pattern !== null)
  );
}
