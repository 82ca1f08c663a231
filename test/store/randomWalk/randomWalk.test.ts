import { isDeepStrictEqual } from 'node:util';
import { createSeededRandom, pickRandomItem } from '../../../src/rules/random';
import { createChunkedStorage } from '../../../src/services/chunkedStorage';
import { createPersistence } from '../../../src/store/persistence/createPersistence';
import { completeOnboarding } from '../../../src/store/profile/thunks';
import { createMemoryStorage } from '../../standIns/memoryStorage';
import { getVisibleQuests, sumRowXp } from '../../support/quests';
import {
  captureKillStates,
  getRecords,
  getStorageStatus,
  recoverStorage,
} from '../../support/storage';
import { cancelTimers, launchStore } from '../../support/store';
import { createRowModel } from './rowModel';
import { createUserActions } from './userActions';

const SEED = 'fourleaf';
const STEP_COUNT = 2000;
const KILL_PROBABILITY = 0.06;
const FAULT_START_PROBABILITY = 0.04;
const FAULT_END_PROBABILITY = 0.08;
const FAULTY_LAUNCH_PROBABILITY = 0.5;

const random = createSeededRandom(SEED);

function injectFaults(storage) {
  const failureRate = pickRandomItem([0.1, 0.3, 0.7], random);
  storage.shouldFail = () => random() < failureRate;
  storage.shouldFailAfterWrite = () => random() < failureRate;
}

async function launchAfterKill(values) {
  cancelTimers();
  const storage = createMemoryStorage(values);
  if (random() < FAULTY_LAUNCH_PROBABILITY) {
    injectFaults(storage);
  }
  const app = await launchStore({ storage });
  // This has an effect only if failed reads led to Onboarding.
  app.store.dispatch(completeOnboarding({}));
  return app;
}

/** Reads `values` as a launch would, without a store that could change them. */
async function readRecords(values) {
  const recordStore = { setRecords: jest.fn(), reportDamage: jest.fn() };
  await createPersistence(createChunkedStorage(createMemoryStorage(values))).load(recordStore);
  expect(recordStore.reportDamage).not.toHaveBeenCalled();
  return recordStore.setRecords.mock.calls[0][0];
}

/** Runs one user action, which a kill or a change of storage health may follow. */
async function runStep(app, model) {
  const killStates = await captureKillStates(app, () => {
    const recordsBefore = getRecords(app);
    pickRandomItem(createUserActions(app, random), random)();
    model.recordChange(recordsBefore, getRecords(app));
  });
  if (random() < KILL_PROBABILITY) {
    model.recordKill();
    return launchAfterKill(pickRandomItem(killStates, random));
  }
  if (random() < FAULT_START_PROBABILITY) {
    injectFaults(app.storage);
  } else if (random() < FAULT_END_PROBABILITY) {
    await recoverStorage(app);
    expect(getStorageStatus(app).failure).toBeNull();
    await expectRecordsToBeStored(app);
  }
  return app;
}

async function expectRecordsToBeStored(app) {
  const records = getRecords(app);
  const storedRecords = await readRecords(app.storage.values);
  const isUnsaved = name => !isDeepStrictEqual(storedRecords[name], records[name]);
  expect(Object.keys(records).filter(isUnsaved)).toEqual([]);
}

test('a random walk with kills, clock steps and storage faults loses no row and no XP', async () => {
  // Ids have a random part, and a Profile's id seeds its quests.
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(`${SEED}:ids`));
  const model = createRowModel();
  const seenFailures = new Set();
  let app = await launchStore();

  for (let step = 0; step < STEP_COUNT; step += 1) {
    app = await runStep(app, model);
    const records = getRecords(app);
    const { failure, isDamageNoticeVisible } = getStorageStatus(app);
    seenFailures.add(failure);
    expect(isDamageNoticeVisible).toBe(false);
    if (failure === null) {
      expect(model.findUnexpectedRows(records)).toEqual([]);
      expect(records.profile).toMatchObject({ id: 'profile-1', totalXp: sumRowXp(records) });
      expect(getVisibleQuests(app).length).toBeGreaterThanOrEqual(3);
      model.recordSave(records);
    }
  }

  // The walk must have reached the states that it exists to test.
  expect(seenFailures).toEqual(new Set([null, 'readFailed', 'writeFailed']));
  expect(app.storage.values.get('fourleaf.diaryEntries')).toMatch(/^chunks:/);
});
