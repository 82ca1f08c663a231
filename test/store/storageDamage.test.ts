import { completeNextQuest, getProfile } from '../support/quests';
import {
  createDoneQuestRecords,
  createProfileRecord,
  createSessionRecord,
  createTaskRecord,
  YESTERDAY,
} from '../support/records';
import {
  appendDiaryEntry,
  captureKillStates,
  createDiaryRecords,
  getRecords,
  getStorageStatus,
  launchFromValues,
  listSetAsideTexts,
  waitForSaveRetry,
} from '../support/storage';
import { createSeededStorage, launchStore, restartStore } from '../support/store';

const TRUNCATED_TEXT = '[{"id":';

function createDamagedStorage(name, text, records = {}) {
  const storage = createSeededStorage(records);
  storage.values.set(`fourleaf.${name}`, text);
  return storage;
}

describe.each([TRUNCATED_TEXT, 'null', '{}', '', '{"version":1,"data":{}}'])(
  'a diary stored as %j',
  text => {
    let app;
    beforeEach(async () => {
      const records = { taskItems: [createTaskRecord()] };
      app = await launchStore({ storage: createDamagedStorage('diaryEntries', text, records) });
    });

    test('starts empty beside the intact records', () => {
      expect(getRecords(app)).toMatchObject({ diaryEntries: [], taskItems: [createTaskRecord()] });
    });

    test('stays set aside when a new entry is saved', async () => {
      appendDiaryEntry(app, 'new-entry');
      app = await restartStore(app);
      expect(getRecords(app).diaryEntries).toHaveLength(1);
      expect(listSetAsideTexts(app)).toEqual([text]);
    });

    test('is reported at the first launch only', async () => {
      expect(getStorageStatus(app).isDamageNoticeVisible).toBe(true);
      expect(getStorageStatus(await restartStore(app)).isDamageNoticeVisible).toBe(false);
    });
  },
);

test.each([
  'dailyQuests',
  'techniqueSessions',
  'articleStates',
  'achievementsEarned',
  'pomodoroTimer',
  'diaryDrafts',
  'taskItems',
  'progressJournal',
])('damaged %s text is set aside and progress is still saved', async name => {
  const app = await launchStore({ storage: createDamagedStorage(name, TRUNCATED_TEXT) });
  completeNextQuest(app);
  const restartedApp = await restartStore(app);
  expect(listSetAsideTexts(restartedApp)).toEqual([TRUNCATED_TEXT]);
  expect(getProfile(restartedApp).currentStreak).toBe(1);
});

test('one bad row among 200 is set aside and 199 stay', async () => {
  const diaryEntries = createDiaryRecords(200);
  diaryEntries[57].intensityBefore = 'high';
  const app = await restartStore(await launchStore({ records: { diaryEntries } }));
  expect(getRecords(app).diaryEntries).toHaveLength(199);
  expect(listSetAsideTexts(app)).toEqual([JSON.stringify([diaryEntries[57]])]);
});

test('a damaged key is not written while its copy fails', async () => {
  const storage = createDamagedStorage('diaryEntries', TRUNCATED_TEXT);
  storage.shouldFail = (operation, key) => operation === 'set' && key.includes('.damaged.');
  appendDiaryEntry(await launchStore({ storage }), 'new-entry');
  await waitForSaveRetry();
  expect(storage.values.get('fourleaf.diaryEntries')).toBe(TRUNCATED_TEXT);
});

test('damaged text survives a kill at each write of the launch', async () => {
  const storage = createDamagedStorage('dailyQuests', TRUNCATED_TEXT);
  for (const values of await captureKillStates({ storage }, () => launchStore({ storage }))) {
    expect(listSetAsideTexts(await launchFromValues(values))).toContain(TRUNCATED_TEXT);
  }
});

test('a journal with one invalid part is set aside whole', async () => {
  const data = { profile: createProfileRecord({ totalXp: 20 }), dailyQuests: { changedRows: 7 } };
  const text = JSON.stringify({ version: 1, data });
  const app = await launchStore({ storage: createDamagedStorage('progressJournal', text) });
  expect(getProfile(app).totalXp).toBe(0);
  expect(listSetAsideTexts(app)).toEqual([text]);
});

describe('beside 10 quests of 20 XP and 2 paid sessions', () => {
  const history = {
    dailyQuests: createDoneQuestRecords(11).filter((_quest, index) => index !== 7),
    techniqueSessions: [5, 5, 0].map((xpAwarded, index) =>
      createSessionRecord({ id: `session-${index}`, xpAwarded }),
    ),
  };
  const rebuiltFields = {
    totalXp: 210,
    currentStreak: 3,
    bestStreak: 7,
    lastActiveDate: YESTERDAY,
    dailyQuestCount: 4,
    focus: 'balanced',
  };

  test.each([TRUNCATED_TEXT, 'null', '{"version":1,"data":{}}'])(
    'a Profile stored as %j is rebuilt from the rows',
    async text => {
      const app = await launchStore({ storage: createDamagedStorage('profile', text, history) });
      expect(getProfile(app)).toMatchObject(rebuiltFields);
    },
  );

  test('a missing Profile is rebuilt from the rows', async () => {
    const storage = createSeededStorage(history);
    storage.values.delete('fourleaf.profile');
    expect(getProfile(await launchStore({ storage }))).toMatchObject(rebuiltFields);
  });

  test('an intact Profile is not rebuilt', async () => {
    const profile = createProfileRecord({ totalXp: 999, bestStreak: 30 });
    const app = await launchStore({ records: { ...history, profile } });
    expect(getProfile(app)).toMatchObject(profile);
  });

  test('an invalid setting takes its default and the rest of the Profile stays', async () => {
    const profile = createProfileRecord({ totalXp: 999, focus: 'mental', volume: 'loud' });
    const app = await launchStore({ records: { ...history, profile } });
    expect(getProfile(app)).toMatchObject({ ...profile, volume: 1 });
  });
});
