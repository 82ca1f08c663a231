import { appActivated } from './events';
import { loadRecords } from './persistence/thunks';
import { refreshDay } from './quests/thunks';
import type { AppThunk } from './types';

/** Runs on each return to the foreground. */
export function activateApp(): AppThunk {
  return (dispatch, getState) => {
    if (getState().storageStatus.isLoaded) {
      dispatch(refreshDay());
      dispatch(appActivated());
    }
  };
}

export function launchApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadRecords());
    dispatch(appActivated());
  };
}
