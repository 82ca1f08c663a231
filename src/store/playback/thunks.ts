import { getGuide } from '../../content/guides';
import { getInitialAudioStatus } from '../../rules/captions';
import { createId } from '../createId';
import type { AppThunk } from '../types';
import { selectActivePlayback, selectOwnedPlayback } from './selectors';
import { guidePaused, guideResumed, guideStarted, guideStopped, type GuideRequest } from './slice';

/** Replaces the active guide, unless `request.ownerId` started that one. */
export function startGuide(request: GuideRequest): AppThunk {
  return (dispatch, getState, { services }) => {
    if (selectActivePlayback(getState())?.ownerId === request.ownerId) {
      return;
    }
    const guide = getGuide(request.techniqueId, request.minutes);
    dispatch(
      guideStarted({
        ...request,
        sessionId: createId(),
        startedAt: new Date().toISOString(),
        status: 'playing',
        audioStatus: getInitialAudioStatus(guide, services.audioSources),
      }),
    );
  };
}

export function togglePlayback(): AppThunk {
  return (dispatch, getState) => {
    const playback = selectActivePlayback(getState());
    if (playback) {
      dispatch(playback.status === 'playing' ? guidePaused() : guideResumed());
    }
  };
}

export function stopOwnedGuide(ownerId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectOwnedPlayback(getState(), ownerId)) {
      dispatch(guideStopped());
    }
  };
}
