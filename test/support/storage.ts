import { recordsLoaded } from '../../src/store/events';
import { SAVE_RETRY_DELAY_MS } from '../../src/store/persistence/listeners';
import { EMPTY_RECORDS } from '../../src/store/persistence/recordFormats';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createDiaryRecord } from './records';
import { flushPromises, launchStore, restartStore } from './store';

/** Returns the persisted part of the state. */
export function getRecords({ store }) {
  const state = store.getState();
  return Object.fromEntries(Object.keys(EMPTY_RECORDS).map(name => [name, state[name]]));
}

/** Replaces `records` in memory in one event, which saves them like any other change. */
export function setRecords({ store }, records) {
  store.dispatch(recordsLoaded(records));
}

export function appendDiaryEntry(app, id) {
  setRecords(app, { diaryEntries: [...getRecords(app).diaryEntries, createDiaryRecord({ id })] });
}

export function createDiaryRecords(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    createDiaryRecord({ id: `entry-${index}`, ...overrides }),
  );
}

export function getStorageStatus({ store }) {
  return store.getState().storageStatus;
}

export function listSetAsideTexts({ storage }) {
  return [...storage.values]
    .filter(([key]) => key.startsWith('fourleaf.damaged.'))
    .map(([, text]) => text);
}

/** Makes `failingOperation` reject for the keys `fourleaf.<name>` of `names`. */
export function failOperation(storage, failingOperation, names) {
  storage.shouldFail = (operation, key) =>
    operation === failingOperation && names.some(name => key === `fourleaf.${name}`);
}

/** Launches on a copy of `values` in which the keys of `names` cannot be read. */
export function launchWithFailedReads(values, names) {
  const storage = createMemoryStorage(values);
  failOperation(storage, 'get', names);
  return launchStore({ storage });
}

export function waitForSaveRetry() {
  return jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);
}

/** Lets pending calls fail, then clears the injected failures and waits for the next save. */
export async function recoverStorage({ storage }) {
  await flushPromises();
  storage.shouldFail = () => false;
  storage.shouldFailAfterWrite = () => false;
  await waitForSaveRetry();
}

export async function recoverAndRestart(app) {
  await recoverStorage(app);
  return restartStore(app);
}

/** Runs `action` and returns what a kill would leave before its first write and after each one. */
export async function captureKillStates({ storage }, action) {
  const killStates = [new Map(storage.values)];
  storage.onWrite = () => killStates.push(new Map(storage.values));
  await action();
  await flushPromises();
  storage.onWrite = () => {};
  return killStates;
}

export function launchFromValues(values) {
  return launchStore({ storage: createMemoryStorage(values) });
}

export function delayNextWrite(storage, delayMs) {
  const setValue = storage.set;
  jest.spyOn(storage, 'set').mockImplementationOnce(async (key, text) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await setValue(key, text);
  });
}
