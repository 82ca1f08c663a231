import { progressReset, recordsLoaded } from '../events';
import { toastShown } from '../feedback/slice';
import { refreshDay } from '../quests/thunks';
import type { AppDispatch, AppThunk, RootState } from '../types';
import type { RecordStore } from './createPersistence';
import { damageDetected, saveFinished } from './slice';

const RESET_FAILURE_MESSAGE = 'Some of your data couldn’t be deleted. Please try again.';

function createRecordStore(dispatch: AppDispatch, getState: () => RootState): RecordStore {
  return {
    getRecords: getState,
    setRecords(records) {
      dispatch(recordsLoaded(records));
      dispatch(refreshDay());
    },
    clearRecords: () => dispatch(progressReset()),
    reportDamage: () => dispatch(damageDetected()),
  };
}

/** Reads all records, and brings the day up to date before any screen renders them. */
export function loadRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) =>
    persistence.load(createRecordStore(dispatch, getState));
}

export function saveRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    dispatch(saveFinished(await persistence.save(createRecordStore(dispatch, getState))));
  };
}

/** Deletes all user data. Listeners of `progressReset` stop audio, timers and notifications. */
export function resetProgress(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    try {
      await persistence.clear(createRecordStore(dispatch, getState));
    } catch {
      await dispatch(loadRecords());
      dispatch(toastShown({ tone: 'error', message: RESET_FAILURE_MESSAGE }));
    }
  };
}
