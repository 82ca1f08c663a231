import { resetProgress } from '../../src/store/persistence/thunks';
import { completeOnboarding } from '../../src/store/profile/thunks';
import { completeNextQuest, getProfile } from '../support/quests';
import { createDiaryRecord, createTaskRecord } from '../support/records';
import {
  createDiaryRecords,
  delayNextWrite,
  failOperation,
  getRecords,
  getStorageStatus,
  launchFromValues,
  launchWithFailedReads,
  recoverStorage,
  setRecords,
  waitForSaveRetry,
} from '../support/storage';
import { createSeededStorage, flushPromises, launchStore, restartStore } from '../support/store';

let app;

function listKeys() {
  return [...app.storage.values.keys()];
}

async function resetAndWait() {
  app.store.dispatch(resetProgress());
  await waitForSaveRetry();
}

beforeEach(async () => {
  const storage = createSeededStorage({
    taskItems: [createTaskRecord()],
    diaryDrafts: [createDiaryRecord({ intensityBefore: '50', intensityAfter: null })],
  });
  storage.values.set('fourleaf.techniqueSessions', '[{"id":');
  app = await launchStore({ storage });
  setRecords(app, { diaryEntries: createDiaryRecords(1000) });
  completeNextQuest(app);
  await flushPromises();
});

describe('a reset', () => {
  test('removes every key, with chunks, drafts, journals and set-aside text', async () => {
    failOperation(app.storage, 'set', ['dailyQuests']);
    completeNextQuest(app);
    await flushPromises();
    for (const keyPart of ['diaryEntries#', 'diaryDrafts', 'progressJournal', 'damaged']) {
      expect(listKeys()).toContainEqual(expect.stringContaining(keyPart));
    }
    await resetAndWait();
    expect(listKeys()).toEqual([]);
  });

  test('removes a chunk that has no pointer', async () => {
    app.storage.values.set('fourleaf.diaryJournal#0a', 'Private text');
    await resetAndWait();
    expect(listKeys()).toEqual([]);
  });

  test('leaves the keys of other libraries', async () => {
    app.storage.values.set('library.setting', 'on');
    await resetAndWait();
    expect(listKeys()).toEqual(['library.setting']);
  });

  test('leaves the state of a fresh install', async () => {
    await resetAndWait();
    const freshApp = await launchFromValues([]);
    expect(getRecords(app)).toEqual(getRecords(freshApp));
    expect(getStorageStatus(app)).toEqual(getStorageStatus(freshApp));
  });

  test('waits for a write in progress', async () => {
    delayNextWrite(app.storage, 500);
    completeNextQuest(app);
    await flushPromises();
    await resetAndWait();
    expect(listKeys()).toEqual([]);
  });

  test('discards a change made while it runs', async () => {
    app.store.dispatch(resetProgress());
    completeNextQuest(app);
    await waitForSaveRetry();
    expect(listKeys()).toEqual([]);
  });

  test('removes a key that cannot be read', async () => {
    app = await launchWithFailedReads(app.storage.values, ['diaryEntries']);
    await resetAndWait();
    await recoverStorage(app);
    expect(listKeys()).toEqual([]);
  });

  test('lets a new Profile be saved', async () => {
    await resetAndWait();
    app.store.dispatch(completeOnboarding({ focus: 'mental' }));
    expect(getProfile(await restartStore(app))).toMatchObject({ focus: 'mental', totalXp: 0 });
  });

  test('succeeds if removals take effect but report failure', async () => {
    app.storage.shouldFailAfterWrite = (_operation, key) => /profile|taskItems/.test(key);
    await resetAndWait();
    expect(listKeys()).toEqual([]);
    expect(app.store.getState().feedback.toast).toBeNull();
  });
});

describe('a reset in which one removal fails', () => {
  beforeEach(async () => {
    failOperation(app.storage, 'remove', ['taskItems']);
    await resetAndWait();
  });

  test('reports the failure', () => {
    expect(app.store.getState().feedback.toast).toMatchObject({
      tone: 'error',
      message: expect.stringContaining('couldn’t be deleted'),
    });
  });

  test('shows what is left instead of returning to onboarding', () => {
    expect(getRecords(app)).toMatchObject({
      profile: { id: 'profile-1' },
      taskItems: [createTaskRecord()],
    });
  });

  test('still removes the diary', () => {
    expect(listKeys().filter(key => key.includes('diary'))).toEqual([]);
  });

  test('can be repeated', async () => {
    await recoverStorage(app);
    await resetAndWait();
    expect(listKeys()).toEqual([]);
  });
});
