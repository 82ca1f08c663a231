import { appActivated, progressReset, sessionFinished, type Rewards } from '../events';
import { celebrationEnded, toastDismissed } from '../feedback/slice';
import { selectSettings } from '../profile/selectors';
import { recordSession } from '../sessions/thunks';
import type { RootState, StartListening } from '../types';
import { runGuide, type GuideRunner } from './runGuide';
import { selectActivePlayback, selectIsPanicHelpActive, selectNeedsScreenAwake } from './selectors';
import { guidePaused, guideResumed, playbackChanged, seekBackRequested } from './slice';

function createChangePredicate(selectValue: (state: RootState) => unknown) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    selectValue(state) !== selectValue(previousState);
}

export function registerPlaybackListeners(startListening: StartListening): void {
  let runner: GuideRunner | null = null;
  /** Saved when the running guide reached completion, and announced when it ends. */
  let pendingRewards: Rewards | null = null;

  // Every way of starting or ending a guide passes through here.
  startListening({
    predicate: createChangePredicate(state => selectActivePlayback(state)?.sessionId),
    effect: async (action, { dispatch, getState, getOriginalState, take, extra }) => {
      const involvesPanicHelp = [getOriginalState(), getState()].some(selectIsPanicHelpActive);
      const finalReport = runner?.stop();
      const rewards = pendingRewards;
      pendingRewards = null;

      const playback = selectActivePlayback(getState());
      runner =
        playback &&
        runGuide(playback, {
          services: extra.services,
          getVolume: () => selectSettings(getState()).volume,
          onChange: change => dispatch(playbackChanged(change)),
          onSessionCompleted(report) {
            pendingRewards = dispatch(recordSession(report));
          },
        });

      if (!finalReport || finalReport.secondsListened === 0 || progressReset.match(action)) {
        return;
      }
      // Panic help can end before the records have loaded.
      if (!getState().storageStatus.isLoaded) {
        await take(appActivated.match);
      }
      dispatch(recordSession(finalReport));
      if (rewards && !involvesPanicHelp) {
        dispatch(sessionFinished({ rewards }));
      }
    },
  });

  startListening({ actionCreator: guidePaused, effect: () => runner?.pause() });
  startListening({ actionCreator: guideResumed, effect: () => runner?.resume() });
  startListening({ actionCreator: seekBackRequested, effect: () => runner?.seekBack() });

  startListening({
    predicate: createChangePredicate(state => selectSettings(state).volume),
    effect: () => runner?.applyVolume(),
  });

  startListening({
    predicate: createChangePredicate(selectNeedsScreenAwake),
    effect: (_action, { getState, extra: { services } }) => {
      if (selectNeedsScreenAwake(getState())) {
        services.screenAwake.activate();
      } else {
        services.screenAwake.deactivate();
      }
    },
  });

  // These also catch feedback raised after Panic help opens, as by a Pomodoro that ended meanwhile.
  startListening({
    predicate: (_action, state) => selectIsPanicHelpActive(state) && state.feedback.toast !== null,
    effect: (_action, { dispatch }) => {
      dispatch(toastDismissed());
    },
  });
  startListening({
    predicate: (_action, state) =>
      selectIsPanicHelpActive(state) && state.feedback.celebratedLevel !== null,
    effect: (_action, { dispatch }) => {
      dispatch(celebrationEnded());
    },
  });
}
