import { completeNextQuest } from '../support/quests';
import {
  appendDiaryEntry,
  createDiaryRecords,
  getRecords,
  getStorageStatus,
  launchWithFailedReads,
  recoverAndRestart,
  recoverStorage,
  waitForSaveRetry,
} from '../support/storage';
import { createSeededStorage, launchStore, readStoredData } from '../support/store';

const DIARY_KEY = 'fourleaf.diaryEntries';

let app;

describe('while a diary of 200 entries cannot be read', () => {
  beforeEach(async () => {
    const { values } = createSeededStorage({ diaryEntries: createDiaryRecords(200) });
    app = await launchWithFailedReads(values, ['diaryEntries']);
  });

  test('its key is not written', async () => {
    const storedText = app.storage.values.get(DIARY_KEY);
    appendDiaryEntry(app, 'new-entry');
    await waitForSaveRetry();
    expect(app.storage.values.get(DIARY_KEY)).toBe(storedText);
  });

  test('a new entry makes 201 once the read succeeds', async () => {
    appendDiaryEntry(app, 'new-entry');
    expect(getRecords(await recoverAndRestart(app)).diaryEntries).toHaveLength(201);
  });

  test('the entries return without user action once the read succeeds', async () => {
    await recoverStorage(app);
    expect(getRecords(app).diaryEntries).toHaveLength(200);
  });

  test('quests are still saved', async () => {
    completeNextQuest(app);
    await waitForSaveRetry();
    expect(await readStoredData(app, 'profile')).toMatchObject({ currentStreak: 1 });
  });

  test('a failing retry reads no other key', async () => {
    const getSpy = jest.spyOn(app.storage, 'get');
    await waitForSaveRetry();
    expect(getSpy.mock.calls).toEqual([[DIARY_KEY]]);
  });
});

describe('a diary from a newer version', () => {
  const storedText = JSON.stringify({ version: 2, data: { pages: [] } });

  beforeEach(async () => {
    const storage = createSeededStorage();
    storage.values.set(DIARY_KEY, storedText);
    app = await launchStore({ storage });
    appendDiaryEntry(app, 'new-entry');
    await waitForSaveRetry();
  });

  test('is never written', () => {
    expect(app.storage.values.get(DIARY_KEY)).toBe(storedText);
  });

  test('leaves new entries in memory', () => {
    expect(getRecords(app).diaryEntries).toHaveLength(1);
  });

  test('is reported as newer, not as damaged', () => {
    expect(getStorageStatus(app)).toMatchObject({
      failure: 'newerVersion',
      isDamageNoticeVisible: false,
    });
  });

  test('is not read again on each retry', async () => {
    const getSpy = jest.spyOn(app.storage, 'get');
    await waitForSaveRetry();
    expect(getSpy).not.toHaveBeenCalled();
  });
});
