import storedValues from '../fixtures/storedDataFormat1.json';
import { completeNextQuest } from '../support/quests';
import { createDiaryRecord, createSessionRecord, YESTERDAY } from '../support/records';
import { getRecords, getStorageStatus, launchFromValues } from '../support/storage';
import { launchStore, restartStore } from '../support/store';

// The fixture and the literal texts below are what installed versions hold. If a test here fails,
// add a default or a migration instead of editing them.

const EXPECTED_RECORDS = Object.fromEntries(
  Object.entries(storedValues).map(([key, text]) => [
    key.replace('fourleaf.', ''),
    JSON.parse(text).data,
  ]),
);

function launchFromFixture(extraValues = {}) {
  return launchFromValues(Object.entries({ ...storedValues, ...extraValues }));
}

describe('stored data of format 1', () => {
  test('opens with every field of every record', async () => {
    expect(getRecords(await launchFromFixture())).toMatchObject(EXPECTED_RECORDS);
  });

  test('opens without a banner', async () => {
    expect(getStorageStatus(await launchFromFixture())).toMatchObject({
      failure: null,
      isDamageNoticeVisible: false,
    });
  });

  test('can be changed and saved', async () => {
    const app = await launchFromFixture();
    completeNextQuest(app);
    expect(getRecords(await restartStore(app))).toEqual(getRecords(app));
  });

  test('opens from chunks, ignoring a slot that the pointer does not name', async () => {
    const text = storedValues['fourleaf.dailyQuests'];
    const app = await launchFromFixture({
      'fourleaf.dailyQuests': 'chunks:ab',
      'fourleaf.dailyQuests#0a': text.slice(0, 500),
      'fourleaf.dailyQuests#1a': 'stale text',
      'fourleaf.dailyQuests#1b': text.slice(500),
    });
    expect(getRecords(app)).toMatchObject(EXPECTED_RECORDS);
  });

  test('opens with the journal of an interrupted save applied', async () => {
    const changedTask = { ...EXPECTED_RECORDS.taskItems[0], column: 'done', done: true };
    const data = { taskItems: { changedRows: [changedTask], removedIds: ['task-2'] } };
    const app = await launchFromFixture({
      'fourleaf.taskJournal': JSON.stringify({ version: 1, data }),
    });
    expect(getRecords(app).taskItems).toMatchObject([changedTask]);
  });

  test('opens without its optional fields', async () => {
    const app = await launchStore({
      records: { techniqueSessions: [createSessionRecord()], diaryEntries: [createDiaryRecord()] },
    });
    expect(getRecords(app)).toMatchObject({
      profile: { appearance: 'system', vibrationEnabled: true },
      techniqueSessions: [{ date: YESTERDAY, xpAwarded: 5 }],
      diaryEntries: [{ thinkingTraps: [] }],
    });
  });
});
