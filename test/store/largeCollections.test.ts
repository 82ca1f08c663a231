import { Buffer } from 'node:buffer';
import { completeNextQuest } from '../support/quests';
import { createDoneQuestRecords } from '../support/records';
import {
  appendDiaryEntry,
  createDiaryRecords,
  getRecords,
  getStorageStatus,
  launchFromValues,
  launchWithFailedReads,
  listSetAsideTexts,
  recoverAndRestart,
  setRecords,
} from '../support/storage';
import { flushPromises, launchStore } from '../support/store';

const ANDROID_READ_LIMIT_BYTES = 2_000_000;

function getByteCount({ storage }, key) {
  return Buffer.byteLength(storage.values.get(key) ?? '');
}

/** Each entry takes about 8 kB. */
async function launchWithLongEntries(entryCount) {
  const app = await launchStore();
  setRecords(app, { diaryEntries: createDiaryRecords(entryCount, { thought: '🌱'.repeat(2000) }) });
  await flushPromises();
  return app;
}

test('a 5 MB diary with emoji survives a store that refuses reads over 2 MB', async () => {
  const app = await launchWithLongEntries(640);
  app.storage.shouldFail = (operation, key) =>
    operation === 'get' && getByteCount(app, key) > ANDROID_READ_LIMIT_BYTES;
  const restartedApp = await launchStore({ storage: app.storage });
  expect(getRecords(restartedApp).diaryEntries).toMatchObject(getRecords(app).diaryEntries);
});

test('a completion beside 14,600 quests writes less than 300 kB', async () => {
  const app = await launchStore({ records: { dailyQuests: createDoneQuestRecords(14_600) } });
  let byteCount = 0;
  app.storage.onWrite = key => {
    byteCount += getByteCount(app, key);
  };
  completeNextQuest(app);
  await flushPromises();
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(300_000);
});

test('a failed read of one chunk loses no entry', async () => {
  const { storage } = await launchWithLongEntries(100);
  const app = await launchWithFailedReads(storage.values, ['diaryEntries#1a']);
  appendDiaryEntry(app, 'new-entry');
  expect(getRecords(await recoverAndRestart(app)).diaryEntries).toHaveLength(101);
});

describe.each([0, 1, 4])('when chunk %i of a diary is missing', chunkIndex => {
  let values;
  beforeEach(async () => {
    ({ values } = (await launchWithLongEntries(100)).storage);
    values.delete(`fourleaf.diaryEntries#${chunkIndex}a`);
  });

  test('the damage is reported', async () => {
    expect(getStorageStatus(await launchFromValues(values)).isDamageNoticeVisible).toBe(true);
  });

  test('the remaining text is set aside', async () => {
    const setAsideText = listSetAsideTexts(await launchFromValues(values)).join('');
    expect(setAsideText.includes(values.get('fourleaf.diaryEntries#2a'))).toBe(true);
  });
});
