import { appActivated } from '../events';
import type { StartListening } from '../types';
import { RECORD_GROUPS } from './recordFormats';
import { saveRecords } from './thunks';

export const SAVE_RETRY_DELAY_MS = 3000;

const RECORD_NAMES = RECORD_GROUPS.flatMap(group => group.recordNames);

export function registerPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appActivated.match(action) || RECORD_NAMES.some(name => state[name] !== previousState[name]),
    // The first attempt uses no timer, because Android stops JS timers while the device is locked.
    effect: async (_action, { dispatch, getState, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await dispatch(saveRecords());
      while (getState().storageStatus.failure !== null) {
        await delay(SAVE_RETRY_DELAY_MS);
        await dispatch(saveRecords());
      }
    },
  });
}
