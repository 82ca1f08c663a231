import { getAppStore } from '../../src/store/getAppStore';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createTestServices } from '../standIns/services';
import { createProfileRecord, NOW, serializeRecords } from './records';

// Importing this module puts every test of the importing file on a fake clock that starts at NOW.
beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Resolves after pending promises, such as storage writes, have settled. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** `jest.clearAllTimers` alone would also rewind the fake clock. */
export function cancelTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Storage that holds a default Profile and `records`. */
export function createSeededStorage(records = {}) {
  return createMemoryStorage(serializeRecords({ profile: createProfileRecord(), ...records }));
}

/** Launches the store without UI. `configureServices(services)` runs before the launch. */
export async function launchStore({
  records = {},
  storage = createSeededStorage(records),
  configureServices = _services => {},
} = {}) {
  const services = createTestServices(storage);
  configureServices(services);
  const store = getAppStore(services);
  await flushPromises();
  return { store, services, storage };
}

/** Simulates a kill and a cold start: a new store on a copy of what `app` has written. */
export async function restartStore(app, options = {}) {
  await flushPromises();
  cancelTimers();
  return launchStore({ storage: createMemoryStorage(app.storage.values), ...options });
}

export async function readStoredData({ services }, recordName) {
  return JSON.parse(await services.storage.get(`fourleaf.${recordName}`))?.data;
}
